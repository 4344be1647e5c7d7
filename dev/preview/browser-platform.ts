import type { Platform, SharedFile } from '@/platform/platform';
import { showToast } from '@/services/toast.service';

import { browserPhotoStore } from './browser-photo-store';
import { LeafletMapMarker } from './map/LeafletMapMarker';
import { LeafletMapView } from './map/LeafletMapView';

const TOKEN_KEY = 'preview.token';

async function downloadFile({ fileName, content, mimeType }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  showToast({ tone: 'success', message: 'Copied. A phone opens its share sheet here.' });
}

export const browserPlatform: Platform = {
  MapView: LeafletMapView,
  MapMarker: LeafletMapMarker,
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  photoFileStore: browserPhotoStore,
  shareText: copyText,
  shareFile: downloadFile,
  deleteSharedFiles: () => {},
  openSettings: async () =>
    showToast({
      tone: 'success',
      message: 'A phone opens its Settings here. Use the site settings.',
    }),
};
