import { Module } from '@nestjs/common';

import { MediaModule } from '../media/media.module.ts';
import { MapService } from './map.service.ts';
import { SpotReadsService } from './spot-reads.service.ts';
import { SpotWritesService } from './spot-writes.service.ts';
import { SpotsController } from './spots.controller.ts';

@Module({
  imports: [MediaModule],
  controllers: [SpotsController],
  providers: [MapService, SpotReadsService, SpotWritesService],
  exports: [SpotReadsService],
})
export class SpotsModule {}
