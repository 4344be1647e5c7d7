import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

interface ButtonRowProps {
  children: ReactNode;
}

/** Gives its children equal widths, two to a row, and stacks those that need more. */
export function ButtonRow({ children }: ButtonRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(
        children,
        (child) => child && <View className="min-w-[48%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
