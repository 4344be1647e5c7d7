import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useDraftsStore } from '@/stores/drafts.store';

export function DraftNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const spotId = useDraftsStore(
    ({ drafts }) =>
      drafts.find(({ userId, isModified }) => userId === user?.id && isModified)?.spotId,
  );
  if (spotId === undefined) return null;

  return (
    <Notice icon="create-outline" message={t('draft.notice')}>
      <Button
        variant="secondary"
        size="small"
        label={t('draft.resume')}
        onPress={() => navigation.navigate('SpotForm', { spotId })}
      />
    </Notice>
  );
}
