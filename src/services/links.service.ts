import type { Coordinates } from '@gingham/contract';
import { Linking, Platform } from 'react-native';

import { APP_CONFIG } from '@/constants/app-config';
import { i18n } from '@/i18n/i18n';
import { listDirectionsUrls } from '@/utils/directions-urls';

import { showToast } from './toast.service';

/** Opens the first URL that an app handles. `canOpenURL` would deny schemes that are undeclared. */
export async function openExternalUrl(...urls: string[]): Promise<void> {
  for (const url of urls) {
    try {
      await Linking.openURL(url);
      return;
    } catch {
      continue;
    }
  }
  showToast({ tone: 'error', message: i18n.t('errors.noAppForLink') });
}

export function openWalkingDirections(destination: Coordinates): Promise<void> {
  return openExternalUrl(...listDirectionsUrls(destination, Platform));
}

export function openLegalPage(page: 'terms' | 'privacy'): Promise<void> {
  return openExternalUrl(`${APP_CONFIG.apiUrl}/${page}`);
}
