import { LIMITS, type PhotoSize } from '@gingham/contract';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';

import { ApiError } from '../http/api-error.ts';
import { assertBoundedMemory } from './assert-bounded-memory.ts';

const MAX_INPUT_PIXELS = 50_000_000;
const THUMBNAIL_LONG_EDGE_PX = 400;
const JPEG_OPTIONS = { quality: LIMITS.photoJpegQuality * 100 };

// Decoding a large image takes up to 300 MB, so large images are decoded one at a time.
// The app resizes its photos first, and their own queue keeps them from waiting behind large ones.
const MAX_SMALL_IMAGE_PIXELS = LIMITS.photoLongEdgePx ** 2;
const limitSmallDecodes = pLimit(2);
const limitLargeDecodes = pLimit(1);

// Every other decoder, SVG included, stays out of an upload's reach.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

interface EncodedPhoto {
  width: number;
  height: number;
  jpegBySize: Record<PhotoSize, Buffer>;
}

function fitLongEdge(edgePx: number): ResizeOptions {
  return { width: edgePx, height: edgePx, fit: 'inside', withoutEnlargement: true };
}

async function transcodeImage(filePath: string): Promise<EncodedPhoto> {
  // sharp writes no metadata unless asked to, which drops EXIF and its GPS tags.
  const { data: full, info } = await sharp(filePath, { limitInputPixels: MAX_INPUT_PIXELS })
    .autoOrient()
    .resize(fitLongEdge(LIMITS.photoLongEdgePx))
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true });
  const thumb = await sharp(full)
    .resize(fitLongEdge(THUMBNAIL_LONG_EDGE_PX))
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
  return { width: info.width, height: info.height, jpegBySize: { full, thumb } };
}

/** Re-encodes an untrusted upload as an upright JPEG and a thumbnail, without metadata. */
export async function encodePhoto(filePath: string): Promise<EncodedPhoto> {
  try {
    const metadata = await sharp(filePath).metadata();
    assertBoundedMemory(metadata);
    const isSmall = metadata.width * metadata.height <= MAX_SMALL_IMAGE_PIXELS;
    const limitDecodes = isSmall ? limitSmallDecodes : limitLargeDecodes;
    return await limitDecodes(transcodeImage, filePath);
  } catch (cause) {
    throw new ApiError('unsupported_image', { cause });
  }
}
