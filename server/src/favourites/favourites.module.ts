import { Module } from '@nestjs/common';

import { FavouritesController } from './favourites.controller.ts';
import { FavouritesService } from './favourites.service.ts';

@Module({ controllers: [FavouritesController], providers: [FavouritesService] })
export class FavouritesModule {}
