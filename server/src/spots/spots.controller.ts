import {
  type AroundList,
  aroundListSchema,
  type CreateSpot,
  createSpotSchema,
  type PageQuery,
  pageQuerySchema,
  type Spot,
  spotListSchema,
  type SpotPage,
  spotPageSchema,
  type SpotQuery,
  spotQuerySchema,
  spotSchema,
  type UpdateSpot,
  updateSpotSchema,
} from '@gingham/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Put,
  Query,
  Res,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';

import type { UserRow } from '../database/schema/users.ts';
import { CurrentUser, Public, type Viewer } from '../http/access.decorators.ts';
import { IdParam } from '../http/id-param.decorator.ts';
import { MapService } from './map.service.ts';
import { SpotReadsService } from './spot-reads.service.ts';
import { SpotWritesService } from './spot-writes.service.ts';

@Controller()
export class SpotsController {
  constructor(
    private readonly map: MapService,
    private readonly reads: SpotReadsService,
    private readonly writes: SpotWritesService,
  ) {}

  @Get('spots')
  @Public()
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ standardSchema: spotListSchema })
  findSpots(
    @CurrentUser() viewer: Viewer,
    @Query({ schema: spotQuerySchema }) query: SpotQuery,
  ): Promise<string> {
    return this.map.findSpotsAsJson(query, viewer);
  }

  @Get('spots/:id')
  @Public()
  @ApiOkResponse({ standardSchema: spotSchema })
  getSpot(@CurrentUser() viewer: Viewer, @IdParam('id') spotId: string): Promise<Spot> {
    return this.reads.getSpot(spotId, viewer);
  }

  @Get('spots/:id/around')
  @Public()
  @ApiOkResponse({ standardSchema: aroundListSchema })
  listAmenitiesAround(
    @CurrentUser() viewer: Viewer,
    @IdParam('id') spotId: string,
  ): Promise<AroundList> {
    return this.reads.listAmenitiesAround(spotId, viewer);
  }

  @Get('me/spots')
  @ApiOkResponse({ standardSchema: spotPageSchema })
  listOwnSpots(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<SpotPage> {
    return this.reads.listOwnSpots(user, cursor);
  }

  @Post('spots')
  @ApiCreatedResponse({ standardSchema: spotSchema })
  @ApiOkResponse({ standardSchema: spotSchema, description: 'The owner repeated an id' })
  async createSpot(
    @CurrentUser() user: UserRow,
    @Body({ schema: createSpotSchema }) fields: CreateSpot,
    @Res({ passthrough: true }) response: Response,
  ): Promise<Spot> {
    const { spot, isNew } = await this.writes.createSpot(user, fields);
    response.status(isNew ? HttpStatus.CREATED : HttpStatus.OK);
    return spot;
  }

  @Patch('spots/:id')
  @ApiOkResponse({ standardSchema: spotSchema })
  updateSpot(
    @CurrentUser() user: UserRow,
    @IdParam('id') spotId: string,
    @Body({ schema: updateSpotSchema }) changes: UpdateSpot,
  ): Promise<Spot> {
    return this.writes.updateSpot(user, spotId, changes);
  }

  @Delete('spots/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteSpot(@CurrentUser() user: UserRow, @IdParam('id') spotId: string): Promise<void> {
    return this.writes.deleteSpot(user, spotId);
  }

  @Put('spots/:id/confirmation')
  @ApiOkResponse({ standardSchema: spotSchema })
  confirmSpot(@CurrentUser() user: UserRow, @IdParam('id') spotId: string): Promise<Spot> {
    return this.writes.confirmSpot(user, spotId);
  }
}
