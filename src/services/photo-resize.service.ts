import { LIMITS } from '@gingham/contract';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

/** Re-encodes any image as a JPEG within the long-edge limit, which also drops its GPS tags. */
export async function resizeToJpeg(imageUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker's dimensions can ignore rotation, so the size is read from the decoded image.
    original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > LIMITS.photoLongEdgePx) {
      const longEdge = width >= height ? 'width' : 'height';
      resized = await context.resize({ [longEdge]: LIMITS.photoLongEdgePx }).renderAsync();
    }
    const { uri } = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: LIMITS.photoJpegQuality,
    });
    return uri;
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}
