import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToastStore } from '@/stores/toast.store';
import { FLOATING_SHADOW, PASS_THROUGH } from '@/theme/effects';

import { WindowOverlay } from './WindowOverlay';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

/** Leaves the header's buttons uncovered, and is never behind the keyboard. */
const TOP_OFFSET = 64;

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    // An error that offers a remedy stays until the user acts on it or closes it.
    if (!toast || (toast.tone === 'error' && toast.action)) return undefined;
    const timeoutId = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <WindowOverlay isModal={false}>
      <View className="absolute inset-x-4" style={[PASS_THROUGH, { top: insets.top + TOP_OFFSET }]}>
        <Animated.View key={message} entering={FadeIn.duration(150)}>
          <View
            role="alert"
            className="flex-row items-center gap-1 rounded-lg bg-inverse py-1.5 pl-3.5 pr-1"
            style={FLOATING_SHADOW}
          >
            <Icon
              name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
              color="on-inverse"
            />
            <View className="flex-1 flex-row flex-wrap items-center gap-2 pl-1.5">
              <Text variant="label" className="grow basis-[6rem] py-1 text-on-inverse">
                {message}
              </Text>
              {action && (
                <Button
                  variant="secondary"
                  size="small"
                  label={action.label}
                  onPress={() => {
                    hideToast();
                    action.onPress();
                  }}
                />
              )}
            </View>
            <IconButton
              variant="plain"
              icon="close"
              color="on-inverse"
              label={t('common.dismiss')}
              onPress={hideToast}
            />
          </View>
        </Animated.View>
      </View>
    </WindowOverlay>
  );
}
