import type {FakeAccount} from './FakeAccount';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: Record<string, unknown>;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface HandlerRequest extends FakeRequest {
  /** The bearer token's account. Undefined under `/auth`. */
  account: FakeAccount;
  params: Record<string, string>;
}

/** `next` calls the handler that this one replaced. A null result is a network error. */
export type Handler = (
  request: HandlerRequest,
  next: () => Promise<FakeResponse | null>,
) => FakeResponse | null | Promise<FakeResponse | null>;

export function createErrorResponse(
  status: number,
  code: string,
  fieldErrors: Record<string, string> = {},
): FakeResponse {
  return {
    status,
    body: {
      code,
      message: code,
      fieldErrors: Object.entries(fieldErrors).map(([field, fieldCode]) => ({
        field,
        code: fieldCode,
        message: fieldCode,
      })),
    },
  };
}
