import { Module } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';

import { MediaModule } from '../media/media.module.ts';
import { UploadStorage } from '../media/upload-storage.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { PhotosController } from './photos.controller.ts';
import { PhotosService } from './photos.service.ts';
import { createUploadOptions } from './upload-options.ts';

@Module({
  imports: [
    MediaModule,
    RateLimitsModule,
    MulterModule.registerAsync({
      imports: [MediaModule],
      inject: [UploadStorage],
      useFactory: createUploadOptions,
    }),
  ],
  controllers: [PhotosController],
  providers: [PhotosService],
})
export class PhotosModule {}
