import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';
import { mergeClasses } from '@/utils/class-names';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'foreground',
  danger: 'on-primary',
  dangerOutline: 'danger',
  text: 'primary',
  muted: 'muted',
} satisfies Record<string, ColorToken>;

const buttonStyles = cva('flex-row items-center justify-center gap-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'border border-line bg-card',
      danger: 'bg-danger',
      dangerOutline: 'border border-line bg-card',
      text: '',
      muted: '',
    },
    size: { large: 'min-h-[52px] rounded-lg px-4 py-2', small: 'min-h-11 rounded-full px-4 py-1' },
  },
  compoundVariants: [{ variant: ['text', 'muted'], size: 'small', className: 'gap-1.5 px-1' }],
});

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  role?: 'button' | 'link';
  /** For screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  role = 'button',
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const color = CONTENT_COLORS[variant];
  const { palette } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      containerClassName={mergeClasses('max-w-full', className)}
      className={buttonStyles({ variant, size })}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} size={size === 'large' ? 20 : 17} color={color} />}
      <Text
        variant={size === 'large' ? 'row' : 'label'}
        className="shrink text-center"
        style={{ color: palette[color] }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
