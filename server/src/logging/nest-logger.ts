import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';

import { describeError } from './describe-error.ts';

/** Routes Nest's `Logger` to pino. Nest's start-up narration goes to the debug level. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (entry: unknown) => logger.debug(entry),
    warn: (entry: unknown) => logger.warn(entry),
    error: (entry: unknown) =>
      logger.error(entry instanceof Error ? { error: describeError(entry) } : entry),
  };
}
