import type { Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useOwnRoute } from '@/hooks/useOwnRoute';
import { useDeleteSpot } from '@/hooks/useSpotActions';
import { useSpotFormLauncher } from '@/hooks/useSpotFormLauncher';

interface OwnerActionsProps {
  spot: Spot;
}

export function OwnerActions({ spot }: OwnerActionsProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useOwnRoute();
  const { openEditForm } = useSpotFormLauncher();
  const deleteSpot = useDeleteSpot(spot.id, closeScreen);
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('spot.edit')}
        onPress={() => openEditForm(spot)}
      />
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={t('spot.delete')}
        isBusy={deleteSpot.isPending}
        onPress={deleteSpot.run}
      />
    </ButtonRow>
  );
}
