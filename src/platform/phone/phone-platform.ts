import { Linking, Platform as OperatingSystem } from 'react-native';

import { APP_CONFIG } from '@/constants/app-config';

import type { Platform } from '../platform';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GoogleMapView } from './GoogleMapView';
import { MissingKeyMapView } from './MissingKeyMapView';
import { photoFileStore } from './photo-file-store';
import { deleteSharedFiles, shareFile, shareText } from './share';
import { tokenStore } from './token-store';

// Android crashes when a Google map mounts without an API key.
const hasMapKey = OperatingSystem.select(APP_CONFIG.hasMapKey);

export const phonePlatform: Platform = {
  MapView: hasMapKey ? GoogleMapView : MissingKeyMapView,
  MapMarker: GoogleMapMarker,
  tokenStore,
  photoFileStore,
  shareText,
  shareFile,
  deleteSharedFiles,
  openSettings: () => Linking.openSettings(),
};
