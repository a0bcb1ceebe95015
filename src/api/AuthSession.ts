import {jwtDecode} from 'jwt-decode';
import type {Tokens, TokenStore} from '../services/TokenStore';
import {AppError, toAppError} from './errors';

interface Account {
  readonly userId: string;
  /** Aborted when the session ends, so that no late result reaches another account. */
  readonly abortController: AbortController;
  tokens: Tokens;
  pendingRefresh: Promise<void> | null;
}

interface AuthSessionOptions {
  tokenStore: TokenStore;
  exchangeRefreshToken: (refreshToken: string) => Promise<Tokens>;
  /** Called when the server refuses the refresh token. */
  onExpired: () => void;
}

/** Holds the tokens of the signed-in account and rotates them. */
export class AuthSession {
  account: Account | null = null;

  constructor(private readonly options: AuthSessionOptions) {}

  /** The user id comes from the token, so a queue is never sent with another account's token. */
  openAccount(tokens: Tokens): Account {
    this.closeAccount();
    this.account = {
      userId: jwtDecode<{sub: string}>(tokens.accessToken).sub,
      abortController: new AbortController(),
      tokens,
      pendingRefresh: null,
    };
    return this.account;
  }

  closeAccount(): void {
    this.account?.abortController.abort();
    this.account = null;
  }

  /** Replaces `refusedAccessToken`. Concurrent callers share one request. */
  async refreshTokens(refusedAccessToken: string): Promise<void> {
    const {account} = this;
    if (account?.tokens.accessToken !== refusedAccessToken) {
      return;
    }
    account.pendingRefresh ??= this.rotateTokens(account).finally(() => {
      account.pendingRefresh = null;
    });
    await account.pendingRefresh;
  }

  private async rotateTokens(account: Account): Promise<void> {
    const {tokenStore, exchangeRefreshToken, onExpired} = this.options;
    try {
      const tokens = await exchangeRefreshToken(account.tokens.refreshToken);
      // Saved before use: using the successor revokes the stored refresh token.
      await tokenStore.saveTokens(tokens);
      account.tokens = tokens;
      // A sign-out during the save has cleared the token store too early.
      if (this.account === null) {
        await tokenStore.clearTokens();
      }
    } catch (error) {
      const {code, status, cause} = toAppError(error);
      if (status === 401) {
        onExpired();
        throw new AppError('session_expired');
      }
      // The status is omitted, or the caller would take it as the answer to its own request.
      throw new AppError(code, {cause});
    }
  }
}
