import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/layout/DialogHost';
import { ThemeProvider } from '@/components/layout/ThemeProvider';
import { ToastHost } from '@/components/layout/ToastHost';
import { useAccountSync } from '@/hooks/useAccountSync';
import { usePositionTracking } from '@/hooks/usePositionTracking';
import { i18n, selectLanguage } from '@/i18n/i18n';
import { queryClient } from '@/services/query-client';

/** App-wide subscriptions, in a component of their own so that they re-render nothing else. */
function AppEffects(): null {
  useReactQueryDevTools(queryClient);
  useAccountSync();
  usePositionTracking();

  // Android changes the language without restarting the app.
  const language = selectLanguage(useLocales());
  useEffect(() => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }, [language]);

  return null;
}

interface AppProvidersProps {
  children: ReactNode;
}

export function AppProviders({ children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <AppEffects />
          <ThemeProvider>
            <DialogHost>
              {children}
              <ToastHost />
            </DialogHost>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
