import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useModalFocus } from '@/hooks/useModalFocus';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { PASS_THROUGH, SPRING } from '@/theme/effects';

import { KeyboardFrame } from './KeyboardFrame';
import { SheetGrabber } from './SheetGrabber';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 100;
const SHEET_SPRING = { ...SPRING, overshootClamping: true };

interface SheetProps {
  title: string;
  children: ReactNode;
}

/** The content of a `transparentModal` route, drawn as a bottom sheet. */
export function Sheet({ title, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const titleRef = useModalFocus();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withSpring(0, SHEET_SPRING)), [offsetY]);

  const closeSheet = (): void => navigation.goBack();
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onChange(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(closeSheet);
      offsetY.set(withSpring(0, SHEET_SPRING));
    });

  return (
    <KeyboardFrame>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-scrim"
        onPress={closeSheet}
      />
      <View
        className="flex-1 justify-end overflow-hidden"
        style={[PASS_THROUGH, { paddingTop: insets.top + 8 }]}
      >
        <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={closeSheet}
            className="shrink rounded-t-xl bg-background"
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-4">
                <SheetGrabber />
                <View className="flex-row items-center gap-3">
                  <View
                    ref={titleRef}
                    accessible
                    role="heading"
                    tabIndex={-1}
                    className="flex-1 outline-none"
                  >
                    <Text variant="subheading">{title}</Text>
                  </View>
                  <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
                </View>
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </View>
    </KeyboardFrame>
  );
}
