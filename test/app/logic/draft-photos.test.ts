import { LIMITS } from '@gingham/contract';

import { phonePlatform } from '@/platform/phone/phone-platform';
import { setPlatform } from '@/platform/platform';
import { addDraftPhotos } from '@/services/draft-photos.service';
import { createBlankDraft, findDraft } from '@/services/drafts.service';
import { resizeToJpeg } from '@/services/photo-resize.service';
import { useToastStore } from '@/stores/toast.store';

import { createId } from '../support/builders';
import { createTemporaryImage } from '../support/files';

jest.mock('@/services/photo-resize.service', () => ({ resizeToJpeg: jest.fn() }));

setPlatform(phonePlatform);

async function addPickedImages({ count = 1, resizedByteSize = 100 } = {}) {
  jest
    .mocked(resizeToJpeg)
    .mockImplementation(async () => createTemporaryImage(resizedByteSize).uri);
  const { spotId } = createBlankDraft(createId(), { lat: 48, lng: 11 });
  const pickedFiles = Array.from({ length: count }, () => createTemporaryImage());
  const imageUris = pickedFiles.map(({ uri }) => uri);
  await addDraftPhotos(spotId, imageUris);
  return { pickedFiles, photos: findDraft(spotId).photos };
}

test('images beyond the fifth are left out, with a message', async () => {
  const { photos } = await addPickedImages({ count: 6 });
  expect(photos).toHaveLength(5);
  expect(useToastStore.getState().toast.message).toBe('A spot can have up to 5 photos.');
});

test('a photo over 10 MB after resizing is rejected, with a message', async () => {
  const { photos } = await addPickedImages({ resizedByteSize: LIMITS.photoBytes + 1 });
  expect(photos).toEqual([]);
  expect(useToastStore.getState().toast.message).toBe('That photo is larger than 10 MB.');
});

test("the picker's copies, which still have their GPS tags, are deleted", async () => {
  const { pickedFiles } = await addPickedImages({ count: 6 });
  expect(pickedFiles.filter((file) => file.exists)).toEqual([]);
});
