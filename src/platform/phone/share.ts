import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile } from '../platform';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Android drops the `url` field, so a link has to be part of `message`. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The file outlives the call, because the receiving app may read it later. */
export async function shareFile({ fileName, content, mimeType, uti }: SharedFile): Promise<void> {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, UTI: uti });
}

export function deleteSharedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
