import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';

import { describeError } from './describe-error.ts';

/** Routes Nest's `Logger` to pino. Nest's own start-up messages, plain strings, are debug level. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (entry: unknown) => (typeof entry === 'string' ? logger.debug(entry) : logger.info(entry)),
    warn: (entry: unknown) => logger.warn(entry),
    error: (entry: unknown) =>
      logger.error(entry instanceof Error ? { error: describeError(entry) } : entry),
  };
}
