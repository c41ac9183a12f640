import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Card, CardSection } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatLapGain } from '@/domain/journal/lap-time';
import {
  type ComparisonSample,
  findDecisiveSection,
  type GapChange,
} from '@/domain/traces/compare-laps';
import type { LapPair } from '@/domain/traces/lap-choices';
import type { LeanPoint } from '@/domain/traces/trace';
import { buildTraceDrawing, type DrawingBox } from '@/domain/traces/trace-drawing';
import { useLayoutWidth } from '@/hooks/use-layout-width';
import { useUnits } from '@/hooks/use-units';
import { type DisplayUnit, formatRange } from '@/utils/units';

import { ComparisonCharts } from './comparison-charts';
import { CursorMarker, CursorTrack } from './comparison-cursor';
import { CursorReadout } from './cursor-readout';
import { TraceMap } from './trace-map';

const MAP_BOX: DrawingBox = { width: 340, height: 150, padding: 16 };

interface ComparisonCardProps {
  pair: LapPair;
  samples: readonly ComparisonSample[];
  /** The points of `pair.lap`, for the map. */
  points: readonly LeanPoint[];
}

function describeSection({ fromM, toM, changeMs }: GapChange, distance: DisplayUnit): string {
  if (changeMs === 0) return 'Nothing between them.';
  const range = formatRange(fromM / 1000, toM / 1000, distance, 1);
  return `Biggest ${changeMs < 0 ? 'gain' : 'loss'}: ${formatLapGain(Math.abs(changeMs))} at ${range}.`;
}

/** The cursor is a shared value, so moving it renders nothing but the readout. */
export function ComparisonCard({
  pair,
  samples,
  points,
}: Readonly<ComparisonCardProps>): ReactNode {
  const { distance } = useUnits();
  const [width, onLayout] = useLayoutWidth();
  const section = findDecisiveSection(samples);
  const cursorIndex = useSharedValue(section.middleIndex);
  const drawing = buildTraceDrawing(points, MAP_BOX);
  const summary = describeSection(section, distance);
  return (
    <Card>
      <View onLayout={onLayout}>
        <TraceMap drawing={drawing} accessibilityLabel={`Trace of lap ${pair.lap.lapNumber}`}>
          <CursorMarker
            cursorIndex={cursorIndex}
            positions={samples.map(drawing.project)}
            scale={width / MAP_BOX.width}
          />
        </TraceMap>
      </View>
      <CursorReadout
        pair={pair}
        samples={samples}
        cursorIndex={cursorIndex}
        initialIndex={section.middleIndex}
      />
      <CursorTrack cursorIndex={cursorIndex} maxIndex={samples.length - 1} width={width}>
        <ComparisonCharts samples={samples} width={width} summary={summary} />
      </CursorTrack>
      <CardSection>
        <Text variant="captionBold">{summary}</Text>
        <Text variant="caption" color="textMuted">
          Drag across the charts to go around the lap.
        </Text>
      </CardSection>
    </Card>
  );
}
