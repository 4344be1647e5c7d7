import { API_ERRORS, apiErrorBodySchema, type ApiErrorCode } from '@gingham/contract';
import { AxiosError } from 'axios';

export type RequestErrorCode = ApiErrorCode | 'timeout' | 'network';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`Request failed with code ${code}`);
  }
}

/** For a response from a proxy or a newer server, whose body has no code that this app knows. */
function getCodeForStatus(status: number): RequestErrorCode {
  if (status === API_ERRORS.payload_too_large.statusCode) return 'payload_too_large';
  if (status === API_ERRORS.rate_limited.statusCode) return 'rate_limited';
  return status > API_ERRORS.internal_error.statusCode ? 'service_unavailable' : 'internal_error';
}

export function toRequestError({ response, code }: AxiosError): RequestError {
  if (!response) return new RequestError(code === AxiosError.ECONNABORTED ? 'timeout' : 'network');
  return new RequestError(
    apiErrorBodySchema.safeParse(response.data).data?.code ?? getCodeForStatus(response.status),
    Number(response.headers['retry-after']) || undefined,
  );
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** The HTTP status behind an error, or 0 if there was no response. */
function getStatusCode(error: unknown): number {
  if (!(error instanceof RequestError)) return 0;
  return error.code === 'timeout' || error.code === 'network'
    ? 0
    : API_ERRORS[error.code].statusCode;
}

/** True for a 4xx response, after which the server has certainly changed nothing. */
export function isClientError(error: unknown): boolean {
  const statusCode = getStatusCode(error);
  return statusCode >= 400 && statusCode < 500;
}

/** True when the server refused the action itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  return [401, 403, 404, 409].includes(getStatusCode(error));
}
