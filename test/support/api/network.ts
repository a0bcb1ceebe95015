// Routes axios requests and WebSocket connections to fake servers by host.
import axios, {AxiosError} from 'axios';
import type {InternalAxiosRequestConfig} from 'axios';
import type {FakeRequest, FakeResponse} from './types';

interface FakeServer {
  handleRequest(request: FakeRequest): Promise<FakeResponse | null>;
  handleConnection(socket: FakeWebSocket): void;
}

export const serversByHost = new Map<string, FakeServer>();

export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: ((event: {code: number}) => void) | null = null;
  /** Replaced by the server. */
  send: (data: string) => void = () => {};
  isClosed = false;

  constructor(url: string) {
    Promise.resolve().then(() =>
      serversByHost.get(new URL(url).host)?.handleConnection(this),
    );
  }

  emitMessage(type: 'ready' | 'changed') {
    this.onmessage?.({data: JSON.stringify({type})});
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({code});
  }
}

async function sendRequest(config: InternalAxiosRequestConfig) {
  const url = new URL(config.url!);
  const headers = Object.entries(config.headers.toJSON(true)).map(
    ([name, value]) => [name.toLowerCase(), value],
  );
  const result = await serversByHost.get(url.host)?.handleRequest({
    method: config.method!.toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(headers),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  });
  if (!result) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const {status, body = ''} = result;
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  const response = {
    status,
    statusText: '',
    headers: result.headers ?? {},
    data,
    config,
  };
  if (status >= 400) {
    throw new AxiosError(
      `Status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
  return response;
}

axios.defaults.adapter = sendRequest;
Object.assign(globalThis, {WebSocket: FakeWebSocket});
