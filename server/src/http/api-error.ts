import { API_ERRORS, type ApiErrorBody, type ApiErrorCode } from '@gingham/contract';

interface ApiErrorOptions extends ErrorOptions {
  message?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly body: ApiErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, options: ApiErrorOptions = {}) {
    const { statusCode, message } = API_ERRORS[code];
    super(options.message ?? message, { cause: options.cause });
    this.body = { statusCode, code, message: this.message, fields: options.fields };
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** `fields` maps the name of each invalid input to what is wrong with it. */
export function createValidationError(fields: Record<string, string>): ApiError {
  const problems = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new ApiError('invalid_input', { message: problems.join('; '), fields });
}
