import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { askChoice } from '@/services/dialog.service';
import { addDraftPhotos, countFreePhotoSlots } from '@/services/draft-photos.service';
import { updateDraft } from '@/services/drafts.service';
import { pickImageUris, recoverPickedImageUris } from '@/services/photo-picker.service';
import { getErrorMessage, showToast } from '@/services/toast.service';

export interface PhotoPicker {
  pickPhotos: () => Promise<void>;
  /** True while picked images are being resized. */
  isPreparing: boolean;
}

export function usePhotoPicker(spotId: string): PhotoPicker {
  const { t } = useTranslation();
  const { mutate: addPhotos, isPending } = useMutation({
    mutationFn: async (getImageUris: () => Promise<string[]>) =>
      addDraftPhotos(spotId, await getImageUris()),
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });

  useEffect(() => addPhotos(recoverPickedImageUris), [addPhotos]);

  async function pickPhotos(): Promise<void> {
    const source = await askChoice({ title: t('photos.add') }, [
      { value: 'camera', label: t('photos.camera'), icon: 'camera-outline' },
      {
        value: 'library',
        label: t('photos.library'),
        icon: 'images-outline',
        variant: 'secondary',
      },
    ]);
    const freeSlotCount = countFreePhotoSlots(spotId);
    if (!source || freeSlotCount === 0) return;
    // Only modified drafts are stored, and Android may end the app while the camera is open.
    if (source === 'camera') updateDraft(spotId, () => ({ isModified: true }));
    addPhotos(() => pickImageUris(source, freeSlotCount));
  }

  return { pickPhotos, isPreparing: isPending };
}
