import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { phonePlatform } from '@/platform/phone/phone-platform';
import { setPlatform } from '@/platform/platform';
import { uploadPhoto } from '@/services/photos.service';
import { shareGpx, shareSpot } from '@/services/share.service';

import { stubApi } from '../support/api-stub';
import { buildSpot, createId } from '../support/builders';
import { pressDialogButton } from '../support/dialogs';
import { createTemporaryImage } from '../support/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { photoFileStore } = phonePlatform;
setPlatform(phonePlatform);

async function savePhoto(temporaryFile = createTemporaryImage()) {
  const id = createId();
  const byteSize = await photoFileStore.savePhoto(id, temporaryFile.uri);
  return { id, byteSize, file: new File(photoFileStore.getPhotoUri(id)) };
}

function getSharedFile() {
  return new File(jest.mocked(Sharing.shareAsync).mock.lastCall[0]);
}

describe('the photo file store', () => {
  test('moves a photo out of the cache directory, which the system may purge', async () => {
    const temporaryFile = createTemporaryImage();
    const { file } = await savePhoto(temporaryFile);
    expect(file.uri).toContain('/document/');
    expect([temporaryFile.exists, file.exists]).toEqual([false, true]);
  });

  test('returns the size of a saved photo', async () => {
    expect((await savePhoto(createTemporaryImage(1234))).byteSize).toBe(1234);
  });

  test('deletes all but the retained photos', async () => {
    const retained = await savePhoto();
    const discarded = await savePhoto();
    photoFileStore.deletePhotosExcept([retained.id]);
    expect([retained.file.exists, discarded.file.exists]).toEqual([true, false]);
  });

  test('deletes a temporary file, but no file outside the cache directory', async () => {
    const temporaryFile = createTemporaryImage();
    const { file } = await savePhoto();
    photoFileStore.deleteTemporaryFile(temporaryFile.uri);
    photoFileStore.deleteTemporaryFile(file.uri);
    expect([temporaryFile.exists, file.exists]).toEqual([false, true]);
  });

  test('uploads a photo as a file part with the type that Android requires', async () => {
    const { id, file } = await savePhoto();
    const handleUpload = jest.fn(() => ({ status: 201 }));
    stubApi({ 'POST /spots/spot-id/photos': handleUpload });
    await uploadPhoto('spot-id', id, { signal: new AbortController().signal, onProgress() {} });
    expect(handleUpload.mock.lastCall[0].data.getParts()).toMatchObject([
      { fieldName: 'id', string: id },
      { fieldName: 'file', uri: file.uri, name: `${id}.jpg`, type: 'image/jpeg' },
    ]);
  });
});

describe('sharing', () => {
  const spot = buildSpot({ name: 'Sunset bench' });

  test('puts the link in the message, because Android drops the url field', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await Promise.all([shareSpot(spot), pressDialogButton('Share a link')]);
    expect(share).toHaveBeenCalledWith({
      message: `Sunset bench\nhttps://gingham.example.com/s/${spot.id}`,
    });
  });

  test('sends GPX as a local file with its type', async () => {
    await Promise.all([shareSpot(spot), pressDialogButton('Share a GPX file')]);
    expect(Sharing.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*\/gingham-spot\.gpx$/),
      { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
    );
  });

  test('overwrites an earlier export of the same name', async () => {
    await shareGpx([spot], 'favourites');
    await shareGpx([buildSpot({ name: 'Oak table' })], 'favourites');
    expect((await getSharedFile().text()).match(/<name>.*/g)).toEqual(['<name>Oak table</name>']);
  });

  test('keeps an export for the receiving app until shared files are deleted', async () => {
    await shareGpx([spot], 'my-spots');
    expect(getSharedFile().exists).toBe(true);
    phonePlatform.deleteSharedFiles();
    expect(getSharedFile().exists).toBe(false);
  });
});
