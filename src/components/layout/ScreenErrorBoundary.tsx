import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/ui/Button';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { Screen } from './Screen';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <EmptyState icon="bandage-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button variant="secondary" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </EmptyState>
    </Screen>
  );
}

interface ScreenErrorBoundaryProps {
  children: ReactNode;
}

/** Confines a rendering error to one screen. Drafts live in a store, so they are unaffected. */
export function ScreenErrorBoundary({ children }: ScreenErrorBoundaryProps): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}
