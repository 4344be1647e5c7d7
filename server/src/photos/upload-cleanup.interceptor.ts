import { rm } from 'node:fs/promises';

import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import { lastValueFrom, type Observable, of } from 'rxjs';

/** Removes the raw upload, which may carry GPS tags, whatever the outcome of the request. */
@Injectable()
export class UploadCleanupInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    try {
      return of(await lastValueFrom(next.handle()));
    } finally {
      const { file } = context.switchToHttp().getRequest<Request>();
      if (file) await rm(file.path, { force: true });
    }
  }
}
