import { Module } from '@nestjs/common';

import { MessagingModule } from '../messaging/messaging.module.ts';
import { ModeratorNotifier } from './moderator-notifier.ts';
import { ReportsController } from './reports.controller.ts';
import { ReportsService } from './reports.service.ts';

@Module({
  imports: [MessagingModule],
  controllers: [ReportsController],
  providers: [ModeratorNotifier, ReportsService],
})
export class ReportsModule {}
