import type { ReactNode } from 'react';

import type { ColorToken } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';
import { mergeClasses } from '@/utils/class-names';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon: IconName;
  iconColor?: ColorToken;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  isChecked?: boolean;
  isFloating?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function Chip({
  label,
  icon,
  iconColor = 'foreground',
  isChecked,
  isFloating,
  onPress,
  children,
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      isFloating={isFloating}
      containerClassName="max-w-full py-0.5"
      className={mergeClasses(
        'min-h-10 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
        isChecked ? 'border-primary bg-primary' : 'border-line bg-card',
      )}
    >
      <Icon name={icon} size={17} color={isChecked ? 'on-primary' : iconColor} />
      <Text variant="label" className={mergeClasses('shrink', isChecked && 'text-on-primary')}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}
