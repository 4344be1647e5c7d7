import type { Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useShareAction } from '@/hooks/useShareAction';
import { type GpxFileName, shareGpx } from '@/services/share.service';

interface GpxExportButtonProps {
  fileName: GpxFileName;
  loadSpots: () => Spot[] | Promise<Spot[]>;
}

export function GpxExportButton({ fileName, loadSpots }: GpxExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { startSharing, isSharing } = useShareAction(async () =>
    shareGpx(await loadSpots(), fileName),
  );
  return (
    <IconButton
      icon="download-outline"
      label={t('share.exportGpx')}
      isBusy={isSharing}
      onPress={startSharing}
    />
  );
}
