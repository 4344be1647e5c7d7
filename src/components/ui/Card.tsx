import type { ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
}

export function Card({ children }: CardProps): ReactNode {
  return <View className="gap-3 rounded-lg border border-line bg-card p-3">{children}</View>;
}
