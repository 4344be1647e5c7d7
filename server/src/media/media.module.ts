import { Module } from '@nestjs/common';

import { MediaStorage } from './media-storage.ts';
import { UploadStorage } from './upload-storage.ts';

@Module({ providers: [MediaStorage, UploadStorage], exports: [MediaStorage, UploadStorage] })
export class MediaModule {}
