import { ImageManipulator } from 'expo-image-manipulator';

import { resizeToJpeg } from '@/services/photo-resize.service';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number, height: number) {
  const createImageRef = (uri) => ({
    saveAsync: jest.fn(async () => ({ uri })),
    release: jest.fn(),
  });
  const original = { ...createImageRef('file:///original.jpg'), width, height };
  const resized = createImageRef('file:///resized.jpg');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, original, resized };
}

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [1601, 1601, { width: 1600 }],
])('a %i × %i image is resized by its long edge only', async (width, height, expectedSize) => {
  const { context } = mockImage(width, height);
  expect(await resizeToJpeg('file:///photo.heic')).toBe('file:///resized.jpg');
  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
});

test('a small image is not enlarged, but is still encoded as JPEG at quality 0.8', async () => {
  const { context, original } = mockImage(800, 600);
  await resizeToJpeg('file:///photo.heic');
  expect(context.resize).not.toHaveBeenCalled();
  expect(original.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('native memory is released even when saving fails', async () => {
  const { context, original, resized } = mockImage(4032, 3024);
  resized.saveAsync.mockRejectedValue(new Error('Disk full'));
  await expect(resizeToJpeg('file:///photo.heic')).rejects.toThrow('Disk full');
  for (const { release } of [context, original, resized]) expect(release).toHaveBeenCalledTimes(1);
});
