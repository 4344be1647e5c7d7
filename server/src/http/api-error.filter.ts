import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type { Request, Response } from 'express';

import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/database-errors.ts';
import { describeError } from '../logging/describe-error.ts';
import { ApiError } from './api-error.ts';

/** Reads the status of Nest's exceptions and of the http-errors that Express middleware raises. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'statusCode' in error ? Number(error.statusCode) : HttpStatus.INTERNAL_SERVER_ERROR;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) return new ApiError('service_unavailable');
  // Only users are hard-deleted, so the referenced account was deleted during the request.
  if (isForeignKeyViolation(error)) return new ApiError('not_found');
  if (!(error instanceof Error)) return new ApiError('internal_error');

  const status = getHttpStatus(error);
  if (status === HttpStatus.NOT_FOUND) return new ApiError('not_found');
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) return new ApiError('payload_too_large');
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
    return new ApiError('invalid_input', { message: error.message });
  }
  return new ApiError('internal_error');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const apiError = toApiError(error);

    if (apiError.body.statusCode >= HttpStatus.INTERNAL_SERVER_ERROR) {
      request.log.error({ error: describeError(error) }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(Math.max(1, Math.ceil(apiError.retryAfterSeconds))));
    }
    response.status(apiError.body.statusCode).set('Cache-Control', 'no-store');
    this.sendBody(apiError, response);
  }

  protected sendBody(error: ApiError, response: Response): void {
    response.type('json').json(error.body);
  }
}
