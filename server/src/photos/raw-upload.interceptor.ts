import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import { lastValueFrom, type Observable, of } from 'rxjs';

import { ApiError, createValidationError } from '../http/api-error.ts';
import { UploadStorage } from '../media/upload-storage.ts';
import { isSystemError } from '../system-error.ts';

/** Wraps the multipart parser, and removes the raw upload whatever the outcome of the request. */
@Injectable()
export class RawUploadInterceptor implements NestInterceptor {
  constructor(private readonly uploads: UploadStorage) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    try {
      await this.uploads.createDirectory();
      return of(await lastValueFrom(next.handle()));
    } catch (error) {
      if (request.readableAborted) throw createValidationError({ file: 'is incomplete' });
      if (isSystemError(error)) throw new ApiError('service_unavailable', { cause: error });
      throw error;
    } finally {
      if (request.file) await this.uploads.removeUpload(request.file.path);
    }
  }
}
