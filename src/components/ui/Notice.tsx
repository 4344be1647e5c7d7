import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/types/icon.types';
import { mergeClasses } from '@/utils/class-names';

import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: 'neutral' | 'warning';
  /** A button, which moves below the message when they do not fit side by side. */
  children?: ReactNode;
}

export function Notice({ icon, message, tone = 'neutral', children }: NoticeProps): ReactNode {
  const isWarning = tone === 'warning';
  return (
    <View
      className={mergeClasses(
        'flex-row flex-wrap items-center justify-between gap-x-2 rounded-lg py-1.5 pl-3 pr-1.5',
        isWarning ? 'bg-warning-tint' : 'bg-surface',
      )}
    >
      <View className="shrink flex-row items-center gap-2 py-1.5 pr-1.5">
        <Icon name={icon} color={isWarning ? 'warning' : 'primary'} />
        <Text
          variant="label"
          className={mergeClasses('shrink', isWarning ? 'text-warning' : 'font-normal')}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
