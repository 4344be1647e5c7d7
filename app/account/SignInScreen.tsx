import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInFlow } from '@/components/account/SignInFlow';
import { BrandMark } from '@/components/common/BrandMark';
import { GinghamPattern } from '@/components/common/GinghamPattern';
import { KeyboardFrame } from '@/components/layout/KeyboardFrame';
import { IconButton } from '@/components/ui/IconButton';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useOwnRoute } from '@/hooks/useOwnRoute';
import { useSessionStore } from '@/stores/session.store';

/** In points per unit of text scale. Below it, the logo would push the form off the screen. */
const MIN_HEIGHT_FOR_LOGO = 640;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useOwnRoute();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const showsLogo = !useIsKeyboardVisible() && height / fontScale >= MIN_HEIGHT_FOR_LOGO;

  // However the screen closes, the action that is waiting for it resumes or is dropped.
  useEffect(() => () => useSessionStore.setState({ signInReason: null }), []);

  return (
    <KeyboardFrame>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View className="pb-14" style={{ paddingTop: insets.top + 32 }}>
          <GinghamPattern checkSize={28} />
          {showsLogo && (
            <View className="py-6">
              <BrandMark />
            </View>
          )}
          <View className="absolute left-4" style={{ top: insets.top + 8 }}>
            <IconButton
              variant="floating"
              icon="close"
              label={t('common.close')}
              onPress={closeScreen}
            />
          </View>
        </View>
        <View className="-mt-7 gap-4 rounded-t-xl bg-background p-6">
          <SignInFlow onFinished={closeScreen} />
        </View>
      </ScrollView>
    </KeyboardFrame>
  );
}
