import type { PhotoSize } from '@gingham/contract';
import { Image, type ImageContentFit } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatAuthorization } from '@/services/http-client';
import { getPhotoUrl } from '@/services/photos.service';
import { useSessionStore } from '@/stores/session.store';

interface SpotPhotoProps {
  photoId: string;
  size: PhotoSize;
  /** Omit it for a decorative photo. */
  label?: string;
  contentFit?: ImageContentFit;
}

/** Fills its parent, which stays visible until the photo has loaded. */
export const SpotPhoto = memo(function SpotPhoto({
  photoId,
  size,
  label = '',
  contentFit = 'cover',
}: SpotPhotoProps): ReactNode {
  // The token lets owners and moderators see the photos of a hidden spot.
  const token = useSessionStore((state) => state.token);
  const headers = token ? { Authorization: formatAuthorization(token) } : undefined;
  return (
    <Image
      source={{ uri: getPhotoUrl(photoId, size), headers }}
      recyclingKey={photoId}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
});
