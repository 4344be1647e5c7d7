import type { Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Footer } from '@/components/layout/Footer';
import { StatusBarScrim } from '@/components/layout/StatusBarScrim';
import { SpotStatus } from '@/components/spot/SpotStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { openWalkingDirections } from '@/services/links.service';

import { AmenitiesAround } from './AmenitiesAround';
import { ConfirmationNotice } from './ConfirmationNotice';
import { OwnerActions } from './OwnerActions';
import { ReaderActions } from './ReaderActions';
import { SpotAuthor } from './SpotAuthor';
import { SpotGallery } from './SpotGallery';
import { SpotSummary } from './SpotSummary';
import { SpotToolbar } from './SpotToolbar';
import { SunsetNotice } from './SunsetNotice';

interface SpotDetailContentProps {
  spot: Spot;
}

export function SpotDetailContent({ spot }: SpotDetailContentProps): ReactNode {
  const { t } = useTranslation();
  const isOwner = useCurrentUser()?.id === spot.ownerId;
  const isFlagged = spot.status === 'hidden' || (spot.openReportCount ?? 0) > 0;

  return (
    <View className="flex-1 bg-background">
      <SpotToolbar spot={spot} />
      <ScrollView>
        <SpotGallery spot={spot} />
        <View className="-mt-7 gap-4 rounded-t-xl bg-background px-4 pb-4 pt-5">
          <OfflineBanner />
          <SpotSummary spot={spot} />
          {isFlagged && (
            <Card>
              <SpotStatus spot={spot} />
            </Card>
          )}
          {spot.type === 'viewpoint' && <SunsetNotice position={spot} />}
          <AmenitiesAround spot={spot} />
          <ConfirmationNotice spot={spot} />
          <SpotAuthor spot={spot} />
          {isOwner ? <OwnerActions spot={spot} /> : <ReaderActions spot={spot} />}
        </View>
      </ScrollView>
      <StatusBarScrim />
      <Footer>
        <Button
          icon="walk"
          label={t('spot.directions')}
          onPress={() => openWalkingDirections(spot)}
        />
      </Footer>
    </View>
  );
}
