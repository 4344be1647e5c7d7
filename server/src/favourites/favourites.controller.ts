import { type FavouriteList, favouriteListSchema } from '@gingham/contract';
import { Controller, Delete, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import type { UserRow } from '../database/schema/users.ts';
import { CurrentUser } from '../http/access.decorators.ts';
import { IdParam } from '../http/id-param.decorator.ts';
import { FavouritesService } from './favourites.service.ts';

@Controller('favourites')
export class FavouritesController {
  constructor(private readonly favourites: FavouritesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: favouriteListSchema })
  listFavourites(@CurrentUser() user: UserRow): Promise<FavouriteList> {
    return this.favourites.listFavourites(user);
  }

  @Put(':spotId')
  @HttpCode(HttpStatus.NO_CONTENT)
  addFavourite(@CurrentUser() user: UserRow, @IdParam('spotId') spotId: string): Promise<void> {
    return this.favourites.addFavourite(user, spotId);
  }

  @Delete(':spotId')
  @HttpCode(HttpStatus.NO_CONTENT)
  removeFavourite(@CurrentUser() user: UserRow, @IdParam('spotId') spotId: string): Promise<void> {
    return this.favourites.removeFavourite(user, spotId);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  clearFavourites(@CurrentUser() user: UserRow): Promise<void> {
    return this.favourites.clearFavourites(user);
  }
}
