import { isImportedSpot, type Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useBlockAuthor } from '@/hooks/useBlocks';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useModerateSpot } from '@/hooks/useModeration';
import { useOwnRoute } from '@/hooks/useOwnRoute';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { requireWriteAccess } from '@/services/write-access.service';

interface ReaderActionsProps {
  spot: Spot;
}

/** What anyone but the owner can do about a spot. */
export function ReaderActions({ spot }: ReaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useOwnRoute();
  const navigation = useRootNavigation();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const blockAuthor = useBlockAuthor(closeScreen);
  const moderateSpot = useModerateSpot();
  const reviewAction = spot.status === 'active' ? 'hide' : 'restore';

  async function openReport(): Promise<void> {
    const user = await requireWriteAccess('report');
    if (user && user.id !== spot.ownerId) navigation.navigate('Report', { spotId: spot.id });
  }

  return (
    <View className="flex-row flex-wrap gap-x-5 border-t border-line pt-2">
      <Button
        variant="muted"
        size="small"
        icon="flag-outline"
        label={t('report.action')}
        onPress={openReport}
      />
      {!isImportedSpot(spot) && (
        <Button
          variant="muted"
          size="small"
          icon="ban-outline"
          label={t('blocks.action')}
          onPress={() => blockAuthor.run(spot)}
        />
      )}
      {isModerator && spot.hiddenReason !== 'suspension' && (
        <Button
          variant="muted"
          size="small"
          icon="shield-outline"
          label={t(`moderation.actions.${reviewAction}`)}
          onPress={() => moderateSpot.run({ spot, action: reviewAction })}
        />
      )}
    </View>
  );
}
