import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/types/icon.types';
import { mergeClasses } from '@/utils/class-names';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRAILING_ICONS = { screen: 'chevron-forward', link: 'open-outline' } as const;

interface SettingsItemProps {
  icon: IconName;
  label: string;
  description?: string;
  /** `screen` opens a screen, `link` leaves the app, and the others act in place. */
  kind?: 'screen' | 'link' | 'action' | 'destructive';
  onPress: () => unknown;
}

export function SettingsItem({
  icon,
  label,
  description,
  kind = 'screen',
  onPress,
}: SettingsItemProps): ReactNode {
  const isDestructive = kind === 'destructive';
  return (
    <Touchable
      role={kind === 'link' ? 'link' : 'button'}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5"
    >
      <Icon name={icon} size={21} color={isDestructive ? 'danger' : 'primary'} />
      <View className="flex-1">
        <Text className={mergeClasses('font-bold', isDestructive && 'text-danger')}>{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {(kind === 'screen' || kind === 'link') && (
        <Icon name={TRAILING_ICONS[kind]} size={18} color="muted" />
      )}
    </Touchable>
  );
}
