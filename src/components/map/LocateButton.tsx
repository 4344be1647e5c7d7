import { type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

interface LocateButtonProps {
  onLocate: () => Promise<void>;
  className?: string;
}

export function LocateButton({ onLocate, className }: LocateButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isLocating, startLocating] = useTransition();
  return (
    <IconButton
      variant="floating"
      icon="locate"
      color="primary"
      label={t('location.locateMe')}
      isBusy={isLocating}
      onPress={() => startLocating(onLocate)}
      className={className}
    />
  );
}
