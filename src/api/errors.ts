import {isAxiosError, isCancel} from 'axios';
import type {AxiosResponse} from 'axios';
import type {ErrorResponse} from './generated';

const GATEWAY_STATUSES = [502, 503, 504];

interface AppErrorOptions {
  status?: number;
  fieldErrors?: Record<string, string>;
  cause?: unknown;
}

/** A failure that the app can explain to the user. `code` is a key of the `errors` catalogue. */
export class AppError extends Error {
  readonly code: string;
  /** HTTP status, or null if the failure was not a response. */
  readonly status: number | null;
  /** Error code by field name. */
  readonly fieldErrors: Record<string, string>;

  constructor(
    code: string,
    {status, fieldErrors, cause}: AppErrorOptions = {},
  ) {
    super(`Operation failed with code ${code}`, {cause});
    this.name = 'AppError';
    this.code = code;
    this.status = status ?? null;
    this.fieldErrors = fieldErrors ?? {};
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body;
}

function parseErrorResponse({status, data}: AxiosResponse<unknown>): AppError {
  if (!isErrorResponse(data)) {
    const code = GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'unknown';
    return new AppError(code, {status});
  }
  // An error on a list item, such as `interests.2`, belongs to the list's field.
  const fieldErrors = Object.fromEntries(
    (data.fieldErrors ?? []).map(({field, code}) => [
      field.split('.')[0],
      code,
    ]),
  );
  return new AppError(data.code, {status, fieldErrors});
}

/** Axios errors are not kept as `cause`, because they hold the token and the request body. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (isCancel(error)) {
    return new AppError('cancelled');
  }
  if (!isAxiosError(error)) {
    return new AppError('unknown', {cause: error});
  }
  return error.response
    ? parseErrorResponse(error.response)
    : new AppError('unreachable');
}
