import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

interface SettingsGroupProps {
  children: ReactNode;
}

export function SettingsGroup({ children }: SettingsGroupProps): ReactNode {
  return (
    <View className="rounded-lg border border-line bg-card">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-line' : 'border-line'}>
          {row}
        </View>
      ))}
    </View>
  );
}
