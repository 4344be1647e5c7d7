import { File, Paths } from 'expo-file-system';

import { createId } from './builders';

/** A file in jest-expo's in-memory cache directory, like those that the image picker returns. */
export function createTemporaryImage(byteSize = 100): File {
  const file = new File(Paths.cache, `${createId()}.jpg`);
  file.create();
  file.write(new Uint8Array(byteSize));
  return file;
}
