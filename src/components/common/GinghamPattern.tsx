import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const STRIPE_OPACITY = 0.17;

interface GinghamPatternProps {
  checkSize: number;
}

/** Fills its parent with the brand's check: translucent stripes that darken where they cross. */
export function GinghamPattern({ checkSize }: GinghamPatternProps): ReactNode {
  const patternId = useId();
  const stripe = { fill: useTheme().palette.accent, fillOpacity: STRIPE_OPACITY };
  const tileSize = 2 * checkSize;
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
            <Rect width={tileSize} height={checkSize} {...stripe} />
            <Rect width={checkSize} height={tileSize} {...stripe} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
