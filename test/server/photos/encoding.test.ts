import { readFile } from 'node:fs/promises';

import { LIMITS } from '@gingham/contract';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { assertBoundedMemory } from '../../../server/src/photos/assert-bounded-memory.ts';
import { startBackend } from '../../support/backend.ts';
import { createImage, createOwnedSpot } from '../../support/factories.ts';
import { listMediaFiles } from '../../support/media-files.ts';
import { SMALL_JPEG, uploadPhoto } from '../../support/uploads.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

async function uploadToNewSpot(file: Buffer) {
  const { owner, spot } = await createOwnedSpot(backend);
  return uploadPhoto(backend.request(owner), spot.id, file);
}

async function downloadImage(photoId: string, size = 'full') {
  const response = await backend.request().get(`/photos/${photoId}`).query({ size }).expect(200);
  return sharp(response.body);
}

/** Rounds each RGB channel to 0 or 1, which removes JPEG noise. */
async function readRoundedPixel(image, left: number, top: number) {
  const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

/** A JPEG decoder ignores the bytes after the end-of-image marker. */
function createPaddedJpeg(byteCount: number) {
  return Buffer.concat([SMALL_JPEG], byteCount);
}

function truncateFile(file: Buffer) {
  return file.subarray(0, Math.floor(file.length * 0.7));
}

describe('a sideways 12-megapixel photo with GPS tags', async () => {
  const redHalf = await createImage({ width: 2000, height: 3000, background: 'red' })
    .jpeg()
    .toBuffer();
  // Orientation 6 is a clockwise quarter turn, so the red left half belongs at the top.
  const original = await sharp(redHalf)
    .extend({ right: 2000, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 10/1' } })
    .jpeg()
    .toBuffer();
  const { body: photo } = await uploadToNewSpot(original);

  test('is stored upright', async () => {
    const image = await downloadImage(photo.id);

    expect(await readRoundedPixel(image, 600, 100)).toEqual([1, 0, 0]);
    expect(await readRoundedPixel(image, 600, 1500)).toEqual([0, 0, 1]);
  });

  test('is reported with a long edge of 1600 px', () => {
    expect(photo).toMatchObject({ width: 1200, height: 1600 });
  });

  test.each([
    { size: 'full', width: 1200, height: 1600 },
    { size: 'thumb', width: 300, height: 400 },
  ])('is a JPEG of $width by $height px at size $size', async ({ size, width, height }) => {
    const image = await downloadImage(photo.id, size);

    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width, height });
  });

  test.each(['full', 'thumb'])('has no metadata at size %s', async (size) => {
    const listMetadataKinds = (metadata) =>
      ['exif', 'icc', 'iptc', 'xmp', 'orientation'].filter((kind) => kind in metadata);
    const image = await downloadImage(photo.id, size);

    expect(listMetadataKinds(await sharp(original).metadata())).toContain('exif');
    expect(listMetadataKinds(await image.metadata())).toEqual([]);
  });
});

test('a small photo is not enlarged', async () => {
  const response = await uploadToNewSpot(SMALL_JPEG);

  expect(response.body).toMatchObject({ width: 80, height: 60 });
});

test.each(['png', 'webp'] as const)('transparency in a %s file becomes white', async (format) => {
  const transparentImage = createImage({ background: 'black' }).ensureAlpha(0).toFormat(format);

  const { body: photo } = await uploadToNewSpot(await transparentImage.toBuffer());

  expect(await readRoundedPixel(await downloadImage(photo.id), 10, 10)).toEqual([1, 1, 1]);
});

test('a file of exactly 10 MB is accepted', async () => {
  const response = await uploadToNewSpot(createPaddedJpeg(10 * 1024 * 1024));

  expect(response.status).toBe(201);
});

test('a file one byte over 10 MB gets 413 and is not kept', async () => {
  const response = await uploadToNewSpot(createPaddedJpeg(LIMITS.photoBytes + 1));

  expect(response.body).toMatchObject({ statusCode: 413, code: 'payload_too_large' });
  expect(await listMediaFiles(backend, 'uploads')).toEqual([]);
});

const createLargeImage = () => createImage({ width: 800, height: 600 });

test.each(
  Object.entries({
    'a text file named .jpg': () => Buffer.from('This is not an image.'),
    'an empty file': () => Buffer.alloc(0),
    'an SVG': () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'a HEIC': () => readFile(new URL('solid-green.heic', import.meta.url)),
    'an AVIF': () => createImage().avif().toBuffer(),
    'a GIF': () => createImage().gif().toBuffer(),
    'a TIFF': () => createImage().tiff().toBuffer(),
    'a truncated JPEG': async () => truncateFile(await createLargeImage().jpeg().toBuffer()),
    'a truncated PNG': async () => truncateFile(await createLargeImage().png().toBuffer()),
    'a truncated WebP': async () => truncateFile(await createLargeImage().webp().toBuffer()),
    'a PNG wider than 16,384 px': () => createImage({ width: 16_385, height: 1 }).png().toBuffer(),
    'a JPEG of over 50 megapixels': () =>
      createImage({ width: 10_000, height: 5001 }).jpeg({ optimiseCoding: false }).toBuffer(),
  }),
)('%s gets 415 and is not kept', async (_description, createFile) => {
  const response = await uploadToNewSpot(await createFile());

  expect(response.body).toMatchObject({ statusCode: 415, code: 'unsupported_image' });
  expect(await listMediaFiles(backend, 'uploads')).toEqual([]);
});

describe('at 50 megapixels', () => {
  /** Encoding at that size would be slow, so this scales the metadata of a small image. */
  async function checkMemory(image) {
    const metadata = await sharp(await image.toBuffer()).metadata();
    assertBoundedMemory({ ...metadata, width: 10_000, height: 5000 });
  }

  test('a progressive RGB JPEG is within the memory limit', async () => {
    await expect(checkMemory(createImage().jpeg({ progressive: true }))).resolves.toBeUndefined();
  });

  test.each([
    ['a progressive CMYK JPEG', createImage().toColourspace('cmyk').jpeg({ progressive: true })],
    [
      'an interlaced 16-bit RGBA PNG',
      createImage().ensureAlpha().toColourspace('rgb16').png({ progressive: true }),
    ],
  ])('%s exceeds the memory limit', async (_description, image) => {
    await expect(checkMemory(image)).rejects.toThrow('Decoding needs more than');
  });
});
