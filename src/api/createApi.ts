import axios, {isAxiosError} from 'axios';
import type {AxiosResponse} from 'axios';
import type {Services} from '../services/Services';
import {AuthSession} from './AuthSession';
import {toAppError} from './errors';
import {refreshTokens} from './generated';
import {createClient} from './generated/client';
import type {Client} from './generated/client';

const REQUEST_TIMEOUT_MS = 15_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The access token that the request was sent with. */
    accessToken?: string;
    /** Set when a 401 must not cause a token refresh. */
    skipTokenRefresh?: boolean;
  }
}

export interface Api {
  /** Every operation called with this client rejects with an `AppError`. */
  client: Client;
  authSession: AuthSession;
}

export function createApi(
  {config, tokenStore}: Services,
  onExpired: () => void,
): Api {
  const instance = axios.create({timeout: REQUEST_TIMEOUT_MS});
  const client = createClient({
    axios: instance,
    baseURL: config.apiUrl,
    throwOnError: true,
  });
  const authSession = new AuthSession({
    tokenStore,
    onExpired,
    exchangeRefreshToken: async refreshToken => {
      const {data} = await refreshTokens({
        client,
        body: {refreshToken},
        skipTokenRefresh: true,
      });
      return data;
    },
  });

  async function retryUnauthorizedRequest(
    error: unknown,
  ): Promise<AxiosResponse> {
    const request =
      isAxiosError(error) && error.response?.status === 401
        ? error.config
        : undefined;
    if (request?.accessToken === undefined || request.skipTokenRefresh) {
      throw toAppError(error);
    }
    await authSession.refreshTokens(request.accessToken);
    return instance.request({...request, skipTokenRefresh: true});
  }

  instance.interceptors.request.use(request => {
    const {account} = authSession;
    if (account) {
      request.accessToken = account.tokens.accessToken;
      request.headers.setAuthorization(`Bearer ${request.accessToken}`);
      request.signal ??= account.abortController.signal;
    }
    return request;
  });
  instance.interceptors.response.use(undefined, retryUnauthorizedRequest);

  return {client, authSession};
}
