import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { type ColorName, DRAWING_COLORS } from '@/constants/theme';
import type { TraceDrawing } from '@/domain/traces/trace-drawing';
import { useColors } from '@/hooks/use-colors';

/** Slowest first. */
export const SPEED_BAND_COLORS: readonly ColorName[] = [
  'statusTooCold',
  'statusSuccess',
  'statusWarning',
  'statusDanger',
];

interface TraceMapProps {
  drawing: TraceDrawing;
  accessibilityLabel: string;
  /** An overlay, such as a marker. It replaces the mark at the start/finish line. */
  children?: ReactNode;
}

/** The riding line, colored by speed. */
export function TraceMap({
  drawing: { box, speedPaths, start },
  accessibilityLabel,
  children,
}: Readonly<TraceMapProps>): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ aspectRatio: box.width / box.height }}
    >
      <Svg
        viewBox={`0 0 ${box.width} ${box.height}`}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          <Path d={speedPaths.join('')} stroke={colors.border} strokeWidth={10} />
          {SPEED_BAND_COLORS.map((colorName, index) => (
            <Path
              key={colorName}
              d={speedPaths[index]}
              stroke={colors[colorName]}
              strokeWidth={6}
            />
          ))}
        </G>
        {!children && start && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={7}
            fill={DRAWING_COLORS.paper}
            stroke={DRAWING_COLORS.ink}
            strokeWidth={2}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
