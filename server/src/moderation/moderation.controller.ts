import {
  type QueuePage,
  queuePageSchema,
  type QueueQuery,
  queueQuerySchema,
  type Spot,
  spotSchema,
} from '@gingham/contract';
import { Controller, Delete, Get, HttpCode, HttpStatus, Post, Put, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import type { UserRow } from '../database/schema/users.ts';
import { CurrentUser, ModeratorOnly } from '../http/access.decorators.ts';
import { IdParam } from '../http/id-param.decorator.ts';
import { QueueService } from './queue.service.ts';
import { ReviewsService } from './reviews.service.ts';
import { SuspensionsService } from './suspensions.service.ts';

@Controller()
export class ModerationController {
  constructor(
    private readonly queue: QueueService,
    private readonly reviews: ReviewsService,
    private readonly suspensions: SuspensionsService,
  ) {}

  @Get('moderation/queue')
  @ModeratorOnly()
  @ApiOkResponse({ standardSchema: queuePageSchema })
  listQueue(
    @CurrentUser() moderator: UserRow,
    @Query({ schema: queueQuerySchema }) query: QueueQuery,
  ): Promise<QueuePage> {
    return this.queue.listQueue(moderator, query);
  }

  @Post('spots/:id/hide')
  @ModeratorOnly()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: spotSchema })
  hideSpot(@CurrentUser() moderator: UserRow, @IdParam('id') spotId: string): Promise<Spot> {
    return this.reviews.reviewSpot(moderator, spotId, 'hide');
  }

  @Post('spots/:id/restore')
  @ModeratorOnly()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: spotSchema })
  restoreSpot(@CurrentUser() moderator: UserRow, @IdParam('id') spotId: string): Promise<Spot> {
    return this.reviews.reviewSpot(moderator, spotId, 'restore');
  }

  @Post('spots/:id/dismiss')
  @ModeratorOnly()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: spotSchema })
  dismissReports(@CurrentUser() moderator: UserRow, @IdParam('id') spotId: string): Promise<Spot> {
    return this.reviews.reviewSpot(moderator, spotId, 'dismiss');
  }

  @Put('moderation/suspensions/:userId')
  @ModeratorOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  suspendUser(@CurrentUser() moderator: UserRow, @IdParam('userId') userId: string): Promise<void> {
    return this.suspensions.suspendUser(moderator.id, userId);
  }

  @Delete('moderation/suspensions/:userId')
  @ModeratorOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  liftSuspension(
    @CurrentUser() moderator: UserRow,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.suspensions.liftSuspension(moderator.id, userId);
  }
}
