import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { locateDevice } from '@/services/location.service';

interface LocationHintProps {
  message: string;
}

export function LocationHint({ message }: LocationHintProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice icon="navigate-outline" message={message}>
      <Button
        variant="secondary"
        size="small"
        label={t('location.enable')}
        onPress={locateDevice}
      />
    </Notice>
  );
}
