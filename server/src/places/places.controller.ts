import { type Place, placeListSchema, type PlaceQuery, placeQuerySchema } from '@gingham/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { Anonymous } from '../http/access.decorators.ts';
import { PlacesService } from './places.service.ts';

@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @Anonymous()
  @ApiOkResponse({ standardSchema: placeListSchema })
  findPlaces(@Query({ schema: placeQuerySchema }) { q }: PlaceQuery): Promise<Place[]> {
    return this.places.findPlaces(q);
  }
}
