import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/theme/effects';
import type { IconName } from '@/types/icon.types';
import { mergeClasses } from '@/utils/class-names';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  icon,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3 py-1"
    >
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <Text variant="row">{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      <View
        className={mergeClasses(
          'w-[50px] flex-row rounded-full p-[3px]',
          isOn ? 'bg-primary' : 'bg-control',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-on-primary" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
