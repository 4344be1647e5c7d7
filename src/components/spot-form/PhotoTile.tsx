import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotPhoto } from '@/components/spot/SpotPhoto';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getPlatform } from '@/platform/platform';
import type { DraftPhoto } from '@/types/draft.types';

interface PhotoTileProps {
  photo: DraftPhoto;
  label: string;
  /** From 0 to 1 while this photo is uploading. */
  uploadFraction: number | undefined;
  isSaving: boolean;
  onRetry: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  label,
  uploadFraction,
  isSaving,
  onRetry,
  onRemove,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const hasFailed = photo.uploadState === 'failed' && uploadFraction === undefined;
  const isUploaded = photo.isLocal && photo.uploadState === 'uploaded';
  const percent = Math.round((uploadFraction ?? 0) * 100);

  return (
    <View className="min-h-40 grow justify-end overflow-hidden rounded-lg bg-surface">
      {photo.isLocal ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={getPlatform().photoFileStore.getPhotoUri(photo.id)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SpotPhoto photoId={photo.id} size="thumb" label={label} />
      )}
      {hasFailed && (
        <View className="grow items-center justify-center gap-2 bg-scrim px-2 pb-3 pt-12">
          <Text variant="label" className="text-center text-on-inverse">
            {t('photos.failed')}
          </Text>
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t('common.retry')}
            isDisabled={isSaving}
            onPress={onRetry}
          />
        </View>
      )}
      {isUploaded && (
        <View className="items-start p-2">
          <Badge icon="checkmark" label={t('photos.uploaded')} />
        </View>
      )}
      {uploadFraction !== undefined && !isUploaded && (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="m-3 h-2 overflow-hidden rounded-full bg-background"
        >
          <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
      )}
      {!isSaving && (
        <IconButton
          variant="floating"
          icon="close"
          label={t('photos.remove', { photo: label })}
          onPress={onRemove}
          className="absolute right-1.5 top-1.5"
        />
      )}
    </View>
  );
}
