import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { phonePlatform } from '@/platform/phone/phone-platform';
import { setPlatform } from '@/platform/platform';
import { pickImageUris, recoverPickedImageUris } from '@/services/photo-picker.service';

import { pressDialogButton } from '../support/dialogs';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);
const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///photo.heic' }] };
const PERMISSION_ERROR_CODE = Platform.select({
  ios: 'ERR_MISSING_CAMERA_PERMISSION',
  android: 'ERR_USER_REJECTED_PERMISSIONS',
});

setPlatform(phonePlatform);

function createNativeError(code: string) {
  return Object.assign(new Error('Native call rejected'), { code });
}

test('the camera opens once its permission is granted', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  picker.launchCameraAsync.mockResolvedValueOnce(PICKER_RESULT);
  expect(await pickImageUris('camera', 5)).toEqual(['file:///photo.heic']);
});

test('a refused camera is explained, with a link to Settings', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const [dialog] = await Promise.all([
    pressDialogButton('Open Settings'),
    pickImageUris('camera', 5),
  ]);
  expect(dialog.title).toBe('Camera access is off');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the library opens for the free slots, without a permission request', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce(PICKER_RESULT);
  await pickImageUris('library', 2);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
  );
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a permission error from the library is explained, with a link to Settings', async () => {
  picker.launchImageLibraryAsync.mockRejectedValueOnce(createNativeError(PERMISSION_ERROR_CODE));
  const [dialog] = await Promise.all([
    pressDialogButton('Open Settings'),
    pickImageUris('library', 5),
  ]);
  expect(dialog.title).toBe('Photo access is off');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('another picker error is not mistaken for a refusal', async () => {
  const error = createNativeError('ERR_FAILED_TO_READ_IMAGE');
  picker.launchImageLibraryAsync.mockRejectedValueOnce(error);
  await expect(pickImageUris('library', 5)).rejects.toBe(error);
});

test('a cancelled picker returns no images', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickImageUris('library', 5)).toEqual([]);
});

test('a photo taken while the app was destroyed is recovered', async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);
  expect(await recoverPickedImageUris()).toEqual(['file:///photo.heic']);
});
