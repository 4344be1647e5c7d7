import type { ReactNode } from 'react';
import { View } from 'react-native';

export function SheetGrabber(): ReactNode {
  return <View className="mb-1.5 mt-2.5 h-[5px] w-10 self-center rounded-full bg-line" />;
}
