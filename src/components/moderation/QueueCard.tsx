import { isImportedSpot, type QueueItem } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpotPhoto } from '@/components/spot/SpotPhoto';
import { SpotRow } from '@/components/spot/SpotRow';
import { SpotStatus } from '@/components/spot/SpotStatus';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ModerationAction } from '@/hooks/useModeration';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatDate } from '@/utils/dates';

const BUTTON_VARIANTS = {
  hide: 'dangerOutline',
  restore: 'primary',
  dismiss: 'secondary',
  suspend: 'dangerOutline',
  liftSuspension: 'secondary',
} as const;

/** The actions that would change something. */
function listAvailableActions(
  { spot, isAuthorSuspended }: QueueItem,
  moderatorId?: string,
): ModerationAction[] {
  const actions: ModerationAction[] = [];
  if (spot.hiddenReason !== 'moderator') actions.push('hide');
  if (spot.status === 'hidden' && spot.hiddenReason !== 'suspension') actions.push('restore');
  if ((spot.openReportCount ?? 0) > 0) actions.push('dismiss');
  if (isAuthorSuspended) actions.push('liftSuspension');
  else if (!isImportedSpot(spot) && spot.ownerId !== moderatorId) actions.push('suspend');
  return actions;
}

interface QueueCardProps {
  item: QueueItem;
  isDisabled: boolean;
  onAction: (action: ModerationAction) => void;
}

export function QueueCard({ item, isDisabled, onAction }: QueueCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useRootNavigation();
  const moderator = useCurrentUser();
  const { spot, reports } = item;
  const photoIds = spot.photos.map(({ id }) => id);

  return (
    <Card>
      <SpotRow spot={spot} />
      <SpotStatus spot={spot} showsReasons={false} />
      <Text variant="caption">{t('moderation.author', { name: spot.authorName })}</Text>
      {photoIds.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photoIds.map((photoId, index) => (
            <Touchable
              key={photoId}
              aria-label={t('photos.position', { number: index + 1, total: photoIds.length })}
              onPress={() => navigation.navigate('PhotoViewer', { photoIds, initialIndex: index })}
              className="h-14 w-14 overflow-hidden rounded-md bg-surface"
            >
              <SpotPhoto photoId={photoId} size="thumb" />
            </Touchable>
          ))}
        </View>
      )}
      {reports.length > 0 && (
        <View className="gap-2.5 rounded-md bg-surface p-3">
          {reports.map(({ id, reason, comment, createdAt }) => (
            <View key={id}>
              <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <Text variant="label">{t(`report.reasons.${reason}`)}</Text>
                <Text variant="caption">{formatDate(createdAt, i18n.language)}</Text>
              </View>
              {comment !== null && <Text>{comment}</Text>}
            </View>
          ))}
        </View>
      )}
      <ButtonRow>
        {listAvailableActions(item, moderator?.id).map((action) => (
          <Button
            key={action}
            size="small"
            variant={BUTTON_VARIANTS[action]}
            label={t(`moderation.actions.${action}`)}
            isDisabled={isDisabled}
            onPress={() => onAction(action)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
