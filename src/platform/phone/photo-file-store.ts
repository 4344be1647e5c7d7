import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFileStore } from '../platform';

// The system may purge the cache directory, where the image manipulator writes. Paths are derived
// from ids and not stored, because an iOS update changes the path of the document directory.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

export const photoFileStore: PhotoFileStore = {
  async savePhoto(photoId, temporaryUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getPhotoFile(photoId));
    return getPhotoFile(photoId).size;
  },

  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,

  appendPhoto(formData, fieldName, photoId) {
    const { uri, name } = getPhotoFile(photoId);
    // React Native streams a part of this shape from disk; the DOM typings know only Blob.
    formData.append(fieldName, { uri, name, type: 'image/jpeg' } as unknown as Blob);
  },

  deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },

  deletePhotosExcept(photoIds) {
    const directory = getPhotoDirectory();
    if (!directory.exists) return;
    const retainedNames = photoIds.map((photoId) => getPhotoFile(photoId).name);
    for (const entry of directory.list()) {
      if (!retainedNames.includes(entry.name)) entry.delete();
    }
  },
};
