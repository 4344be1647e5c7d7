import { Controller, Get, HttpCode, HttpStatus } from '@nestjs/common';
import { Pool } from 'pg';

import { Anonymous } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly pool: Pool) {}

  @Get()
  @Anonymous()
  @HttpCode(HttpStatus.NO_CONTENT)
  checkLiveness(): void {}

  @Get('ready')
  @Anonymous()
  @HttpCode(HttpStatus.NO_CONTENT)
  async checkReadiness(): Promise<void> {
    try {
      await this.pool.query('SELECT 1');
    } catch (cause) {
      throw new ApiError('service_unavailable', { cause });
    }
  }
}
