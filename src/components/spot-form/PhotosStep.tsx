import { LIMITS } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoPicker } from '@/hooks/usePhotoPicker';
import { removeDraftPhoto } from '@/services/draft-photos.service';
import type { UploadProgress } from '@/services/draft-publishing.service';
import type { SpotDraft } from '@/types/draft.types';

import { PhotoTile } from './PhotoTile';

interface PhotosStepProps {
  draft: SpotDraft;
  picker: PhotoPicker;
  uploadProgress: UploadProgress | null;
  isSaving: boolean;
  onRetry: () => void;
}

export function PhotosStep({
  draft,
  picker,
  uploadProgress,
  isSaving,
  onRetry,
}: PhotosStepProps): ReactNode {
  const { t } = useTranslation();
  const { spotId, photos } = draft;
  return (
    <ScrollBody>
      <Section
        title={t('photos.count', { number: photos.length, total: LIMITS.photosPerSpot })}
        footnote={t('photos.privacyHint')}
      >
        <Grid>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              label={t('photos.position', { number: index + 1, total: photos.length })}
              uploadFraction={
                uploadProgress?.photoId === photo.id ? uploadProgress.fraction : undefined
              }
              isSaving={isSaving}
              onRetry={onRetry}
              onRemove={() => removeDraftPhoto(spotId, photo.id)}
            />
          ))}
          <Touchable
            aria-busy={picker.isPreparing}
            disabled={photos.length >= LIMITS.photosPerSpot || picker.isPreparing || isSaving}
            onPress={picker.pickPhotos}
            containerClassName="grow"
            className="min-h-40 items-center justify-center gap-1.5 rounded-lg border-2 border-dashed border-accent p-2"
          >
            {picker.isPreparing ? (
              <Spinner />
            ) : (
              <Icon name="camera-outline" size={30} color="primary" />
            )}
            <Text className="text-center font-bold text-primary">{t('photos.add')}</Text>
          </Touchable>
        </Grid>
      </Section>
    </ScrollBody>
  );
}
