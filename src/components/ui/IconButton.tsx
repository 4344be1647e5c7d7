import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const iconButtonStyles = cva('h-11 w-11 grow-0 items-center justify-center rounded-full', {
  variants: { variant: { plain: '', filled: 'bg-surface', floating: 'bg-card' } },
});

interface IconButtonProps extends VariantProps<typeof iconButtonStyles> {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  color?: ColorToken;
  isBusy?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'filled',
  color,
  isBusy = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      isFloating={variant === 'floating'}
      containerClassName={className}
      className={iconButtonStyles({ variant })}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={22} color={color} />}
    </Touchable>
  );
}
