import { Controller, Get, HttpCode, HttpStatus, Logger } from '@nestjs/common';
import { Pool } from 'pg';

import { getRequiredSchemaVersion, readSchemaVersion } from '../database/migrate.ts';
import { Anonymous } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';

@Controller('health')
export class HealthController {
  private readonly logger = new Logger(HealthController.name);
  private readonly requiredSchemaVersion = getRequiredSchemaVersion();

  constructor(private readonly pool: Pool) {}

  @Get()
  @Anonymous()
  @HttpCode(HttpStatus.NO_CONTENT)
  checkLiveness(): void {}

  @Get('ready')
  @Anonymous()
  @HttpCode(HttpStatus.NO_CONTENT)
  async checkReadiness(): Promise<void> {
    const schemaVersion = await readSchemaVersion(this.pool).catch((cause: unknown) => {
      throw new ApiError('service_unavailable', { cause });
    });
    // A newer schema is accepted, so that old servers stay ready during a rolling upgrade.
    if (schemaVersion < this.requiredSchemaVersion) {
      const message = 'The database has pending migrations; run the migrate command';
      this.logger.warn(message);
      throw new ApiError('service_unavailable', { message });
    }
  }
}
