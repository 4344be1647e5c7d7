import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SpotForm } from '@/components/spot-form/SpotForm';
import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDraftsStore } from '@/stores/drafts.store';
import type { RootScreenProps } from '@/types/navigation.types';

export function SpotFormScreen({ navigation, route }: RootScreenProps<'SpotForm'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const draft = useDraftsStore(({ drafts }) =>
    drafts.find(({ spotId }) => spotId === route.params.spotId),
  );
  // The form stays open while an expired session is renewed, but not for a different user.
  const isAccessible = draft !== undefined && (user === null || user.id === draft.userId);

  return (
    <Screen>
      {isAccessible ? (
        <SpotForm key={draft.spotId} draft={draft} />
      ) : (
        <EmptyState icon="create-outline" title={t('draft.unavailable')}>
          <Button label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
