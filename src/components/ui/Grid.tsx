import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The narrowest screen, in points per unit of text scale, on which two columns fit their text. */
const MIN_TWO_COLUMN_WIDTH = 340;

interface GridProps {
  children: ReactNode;
}

/** Two equal columns, or one on a narrow screen or with large text. */
export function Grid({ children }: GridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cellClassName =
    width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 'w-1/2 p-[5px]' : 'w-full p-[5px]';
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className={cellClassName}>{child}</View>
      ))}
    </View>
  );
}
