import { buildSpotPageUrl, type Spot } from '@gingham/contract';

import { APP_CONFIG } from '@/constants/app-config';
import { i18n } from '@/i18n/i18n';
import { getPlatform } from '@/platform/platform';
import { buildGpx } from '@/utils/gpx';
import { getSpotTitle } from '@/utils/spot-title';

import { askChoice } from './dialog.service';

/** File names are fixed, so that no text from a user becomes part of a path. */
export type GpxFileName = 'spot' | 'favourites' | 'my-spots';

export function shareGpx(spots: Spot[], fileName: GpxFileName): Promise<void> {
  return getPlatform().shareFile({
    fileName: `gingham-${fileName}.gpx`,
    content: buildGpx(spots, APP_CONFIG.apiUrl, i18n.t),
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
  });
}

export async function shareSpot(spot: Spot): Promise<void> {
  const format = await askChoice({ title: i18n.t('share.title') }, [
    { value: 'link', label: i18n.t('share.link'), icon: 'link' },
    { value: 'gpx', label: i18n.t('share.gpx'), icon: 'document-outline', variant: 'secondary' },
  ]);
  if (format === 'gpx') await shareGpx([spot], 'spot');
  if (format === 'link') {
    const url = buildSpotPageUrl(APP_CONFIG.apiUrl, spot.id);
    await getPlatform().shareText(`${getSpotTitle(spot, i18n.t)}\n${url}`);
  }
}
