import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { DRAWING_COLORS, FONTS } from '@/constants/theme';
import type { Direction } from '@/domain/tracks/custom-track';
import type { Track } from '@/domain/tracks/track';
import { useColors } from '@/hooks/use-colors';

const VIEW_BOX_SIZE = 56;
const CLOCKWISE_ARROW_PATH = 'M4.3 2.6A5 5 0 1 1 3.8-3.2M4.6-6.6L4.4-2.6L0.5-2.9';

interface TrackBadgeProps {
  track: Track | undefined;
  /** A session's `traceOutline`, which replaces the number plate. */
  outline?: string | null;
  /** The direction of one day, when it is not the track's usual one. */
  direction?: Direction;
  size?: number;
}

/** The outline of the rider's own lap, or else a number plate with code, turns and direction. */
export function TrackBadge({
  track,
  outline,
  direction,
  size = VIEW_BOX_SIZE,
}: Readonly<TrackBadgeProps>): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {outline ? (
          <Path
            d={outline}
            transform="translate(3 3) scale(0.5)"
            fill="none"
            stroke={colors.text}
            strokeWidth={5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ) : (
          <NumberPlate track={track} direction={direction ?? track?.direction} />
        )}
      </Svg>
    </View>
  );
}

function NumberPlate({ track, direction }: Readonly<TrackBadgeProps>): ReactNode {
  const { ink, paper, yellow } = DRAWING_COLORS;
  const turns = track?.turns ?? null;
  const arrowX = turns === null ? 28 : 40;
  const arrowScale = direction === 'ccw' ? -1 : 1;
  return (
    <>
      <Rect
        transform="translate(1 2)"
        width={54}
        height={52}
        rx={10}
        fill={track?.isPreset ? yellow : paper}
        stroke={ink}
        strokeWidth={2}
      />
      <G fill={ink}>
        <SvgText
          transform="translate(27 29)"
          textAnchor="middle"
          fontFamily={FONTS.display}
          fontSize={23}
        >
          {track?.code ?? '?'}
        </SvgText>
        <SvgText
          transform="translate(30 47)"
          textAnchor="end"
          fontFamily={FONTS.heading}
          fontSize={14}
        >
          {turns === null ? '' : `${turns}T`}
        </SvgText>
      </G>
      {direction && (
        <Path
          d={CLOCKWISE_ARROW_PATH}
          transform={`translate(${arrowX} 42.5) scale(${arrowScale} 1)`}
          fill="none"
          stroke={ink}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
