import {v4 as createUuid} from 'uuid';
import type {Tokens} from '../../../src/services/TokenStore';
import {addAccountHandlers} from './accountHandlers';
import {FakeAccount} from './FakeAccount';
import type {AccountOptions} from './FakeAccount';
import {addLibraryHandlers} from './libraryHandlers';
import {serversByHost} from './network';
import type {FakeWebSocket} from './network';
import {addTodayHandlers} from './todayHandlers';
import {createErrorResponse} from './types';
import type {FakeRequest, FakeResponse, Handler} from './types';

export {RESET_CODE} from './accountHandlers';
export {createEntitlement, FakeAccount} from './FakeAccount';
export {createErrorResponse};

interface Route {
  method: string;
  pattern: RegExp;
  handler: Handler;
}

/** An in-memory server that axios and `WebSocket` reach at `url`. */
export class FakeApi {
  readonly url = `https://${createUuid()}.test`;
  isReachable = true;
  /** The requests that reached the server. */
  readonly requests: FakeRequest[] = [];
  readonly accounts = new Set<FakeAccount>();
  /** The valid tokens. Clear a map to expire them. */
  readonly accessTokens = new Map<string, FakeAccount>();
  readonly refreshTokens = new Map<string, FakeAccount>();
  private routes: Route[] = [];

  constructor() {
    addAccountHandlers(this);
    addLibraryHandlers(this);
    addTodayHandlers(this);
    serversByHost.set(new URL(this.url).host, this);
  }

  close() {
    serversByHost.delete(new URL(this.url).host);
  }

  createAccount(options: AccountOptions = {}): FakeAccount {
    const account = new FakeAccount(options);
    this.accounts.add(account);
    return account;
  }

  issueTokens(account: FakeAccount): Tokens {
    const claims = JSON.stringify({sub: account.profile.id, jti: createUuid()});
    const tokens = {
      accessToken: `header.${Buffer.from(claims).toString(
        'base64url',
      )}.signature`,
      refreshToken: createUuid(),
    };
    this.accessTokens.set(tokens.accessToken, account);
    this.refreshTokens.set(tokens.refreshToken, account);
    return tokens;
  }

  /** Handles `path`, such as `/tips/{id}`, before earlier handlers. Returns a function that removes it. */
  addHandler(method: string, path: string, handler: Handler): () => void {
    const pattern = new RegExp(
      `^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
    );
    const route = {method, pattern, handler};
    this.routes.unshift(route);
    return () => {
      this.routes = this.routes.filter(otherRoute => otherRoute !== route);
    };
  }

  async handleRequest(request: FakeRequest): Promise<FakeResponse | null> {
    if (!this.isReachable) {
      return null;
    }
    this.requests.push(request);
    const account = this.findAccount(
      request.headers.authorization?.replace('Bearer ', ''),
    );
    if (!account && !request.path.startsWith('/auth/')) {
      return createErrorResponse(401, 'invalid_token');
    }
    const callRoute = async ([
      route,
      ...otherRoutes
    ]: Route[]): Promise<FakeResponse | null> => {
      if (!route) {
        return createErrorResponse(404, 'not_found');
      }
      const params = {...route.pattern.exec(request.path)?.groups};
      return route.handler({...request, params, account: account!}, () =>
        callRoute(otherRoutes),
      );
    };
    return callRoute(
      this.routes.filter(
        ({method, pattern}) =>
          method === request.method && pattern.test(request.path),
      ),
    );
  }

  handleConnection(socket: FakeWebSocket) {
    if (!this.isReachable) {
      socket.close(1006);
      return;
    }
    socket.send = data => {
      const account = this.findAccount(JSON.parse(data).accessToken);
      if (account) {
        account.sockets.push(socket);
        socket.emitMessage('ready');
      } else {
        socket.close(4401);
      }
    };
    socket.onopen?.();
  }

  private findAccount(accessToken: string): FakeAccount | undefined {
    const account = this.accessTokens.get(accessToken);
    return account && this.accounts.has(account) ? account : undefined;
  }
}
