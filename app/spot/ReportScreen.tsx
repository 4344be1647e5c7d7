import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Footer } from '@/components/layout/Footer';
import { Sheet } from '@/components/layout/Sheet';
import { ReportForm } from '@/components/spot-detail/ReportForm';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { RootScreenProps } from '@/types/navigation.types';

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  useAnnouncement(isSubmitted ? t('report.thanks') : undefined);

  return (
    <Sheet title={t('report.title')}>
      {isSubmitted ? (
        <>
          <EmptyState
            icon="checkmark"
            title={t('report.thanks')}
            message={t('report.thanksMessage')}
          />
          <Footer>
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </Footer>
        </>
      ) : (
        <ReportForm spotId={route.params.spotId} onSubmitted={() => setIsSubmitted(true)} />
      )}
    </Sheet>
  );
}
