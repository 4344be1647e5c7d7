import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { ModerationController } from './moderation.controller.ts';
import { QueueService } from './queue.service.ts';
import { ReviewsService } from './reviews.service.ts';
import { SuspensionsService } from './suspensions.service.ts';

@Module({
  imports: [AccountsModule],
  controllers: [ModerationController],
  providers: [QueueService, ReviewsService, SuspensionsService],
})
export class ModerationModule {}
