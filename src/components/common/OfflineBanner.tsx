import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNetworkStore } from '@/stores/network.store';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useNetworkStore((state) => state.isOffline);
  return (
    isOffline && (
      <Notice tone="warning" icon="cloud-offline-outline" message={t('offline.banner')} />
    )
  );
}
