import { StandardSchemaValidationPipe } from '@nestjs/common';

import { createValidationError } from './api-error.ts';

/** An issue about unknown keys quotes them, so its length depends on the request. */
const MAX_ISSUE_LENGTH = 200;

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const fields: Record<string, string> = {};
      for (const { path, message } of issues) {
        const field = typeof path?.[0] === 'string' ? path[0] : 'request';
        fields[field] ??= message.slice(0, MAX_ISSUE_LENGTH);
      }
      return createValidationError(fields);
    },
  });
}
