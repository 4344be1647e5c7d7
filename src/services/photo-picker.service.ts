import * as ImagePicker from 'expo-image-picker';

import { i18n } from '@/i18n/i18n';

import { offerSettings } from './dialog.service';

type PhotoSource = 'camera' | 'library';

/** The native modules derive these codes from exception names such as UserRejectedPermissions. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

/** Resolves to null if access is refused. The library opens a system picker and needs no request. */
async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult | null> {
  try {
    if (source === 'library') {
      return await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
      });
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }) : null;
  } catch (error) {
    if (isPermissionError(error)) return null;
    throw error;
  }
}

/** `maxCount` must be positive: the picker reads 0 as unlimited. */
export async function pickImageUris(source: PhotoSource, maxCount: number): Promise<string[]> {
  const result = await launchPicker(source, maxCount);
  if (result === null) {
    await offerSettings({
      title: i18n.t(`photos.denied.${source}`),
      message: i18n.t('photos.denied.message'),
    });
  }
  return result?.assets?.map(({ uri }) => uri) ?? [];
}

/** Android may destroy the app while the camera is open. This returns that result, once. */
export async function recoverPickedImageUris(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result && result.assets ? result.assets.map(({ uri }) => uri) : [];
}
