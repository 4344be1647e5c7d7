import {
  type Photo,
  type PhotoQuery,
  photoQuerySchema,
  photoSchema,
  type PhotoUpload,
  photoUploadSchema,
} from '@gingham/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiOkResponse,
  ApiProduces,
} from '@nestjs/swagger';
import type { Response } from 'express';

import type { UserRow } from '../database/schema/users.ts';
import { CurrentUser, Public, type Viewer } from '../http/access.decorators.ts';
import { createValidationError } from '../http/api-error.ts';
import { IdParam } from '../http/id-param.decorator.ts';
import { PhotosService } from './photos.service.ts';
import { RawUploadInterceptor } from './raw-upload.interceptor.ts';
import { sendPhotoFile } from './send-photo-file.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Post('spots/:id/photos')
  @UseInterceptors(RawUploadInterceptor, FileInterceptor('file'))
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: BINARY_SCHEMA, id: { type: 'string', format: 'uuid' } },
    },
  })
  @ApiCreatedResponse({ standardSchema: photoSchema })
  @ApiOkResponse({ standardSchema: photoSchema, description: 'The owner repeated an id' })
  async addPhoto(
    @CurrentUser() user: UserRow,
    @IdParam('id') spotId: string,
    @Body({ schema: photoUploadSchema }) { id: photoId }: PhotoUpload,
    @UploadedFile() file: Express.Multer.File | undefined,
    @Res({ passthrough: true }) response: Response,
  ): Promise<Photo> {
    if (!file) throw createValidationError({ file: 'is required' });
    const { photo, isNew } = await this.photos.addPhoto(user, spotId, file.path, photoId);
    response.status(isNew ? HttpStatus.CREATED : HttpStatus.OK);
    return photo;
  }

  @Get('photos/:id')
  @Public()
  @ApiProduces('image/jpeg')
  @ApiOkResponse({ schema: BINARY_SCHEMA })
  async sendPhoto(
    @CurrentUser() viewer: Viewer,
    @IdParam('id') photoId: string,
    @Query({ schema: photoQuerySchema }) { size }: PhotoQuery,
    @Res() response: Response,
  ): Promise<void> {
    await sendPhotoFile(response, await this.photos.getPhotoPath(photoId, size, viewer));
  }

  @Delete('photos/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePhoto(@CurrentUser() user: UserRow, @IdParam('id') photoId: string): Promise<void> {
    return this.photos.deletePhoto(user, photoId);
  }
}
