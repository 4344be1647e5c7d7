import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';

import { AuthModule } from '../auth/auth.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { SweepService } from './sweep.service.ts';

@Module({
  imports: [ScheduleModule.forRoot(), AuthModule, MediaModule, RateLimitsModule],
  providers: [SweepService],
})
export class MaintenanceModule {}
