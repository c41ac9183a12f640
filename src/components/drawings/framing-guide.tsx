import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

const MARKS = 'M5 19V5h14M81 5h14v14M95 81v14H81M19 95H5V81M46 50h8M50 46v8';

/** Corner marks over a square viewfinder. The dark outline keeps them visible on any background. */
export function FramingGuide(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={MARKS} stroke={COLORS.ink} strokeWidth={2.2} />
          <Path d={MARKS} stroke={COLORS.yellow} strokeWidth={1.2} />
        </G>
      </Svg>
    </View>
  );
}
