import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const ROW_COUNT = 5;
const PULSE_DURATION_MS = 800;

export function ListSkeleton(): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.9);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 overflow-hidden"
    >
      <Animated.View style={animatedStyle}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-2.5">
            <View className="h-[68px] w-[68px] rounded-md bg-line" />
            <View className="flex-1 gap-2.5">
              <View className="h-4 w-3/5 rounded-full bg-line" />
              <View className="h-3 w-2/5 rounded-full bg-line" />
            </View>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}
