import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { findBestLap } from '@/domain/journal/best-lap';
import type { Lap } from '@/domain/journal/lap-list';
import type { Session } from '@/domain/journal/session';
import { getLapSpan, getTracePoints, type Trace } from '@/domain/traces/trace';
import { buildTraceDrawing, type DrawingBox } from '@/domain/traces/trace-drawing';
import { useColors } from '@/hooks/use-colors';
import { useTrace } from '@/hooks/use-trace';
import { useUnits } from '@/hooks/use-units';
import { formatMeasurement, formatValue } from '@/utils/units';

import { SPEED_BAND_COLORS, TraceMap } from './trace-map';
import { TracePlaceholder } from './trace-placeholder';

const MAP_BOX: DrawingBox = { width: 340, height: 204, padding: 18 };

interface SessionTraceCardProps {
  session: Session;
  laps: readonly Lap[];
  selectedLapId: string | undefined;
}

/** Draws the selected lap, or else the best one, or else the whole recording. */
export function SessionTraceCard({
  session,
  laps,
  selectedLapId,
}: Readonly<SessionTraceCardProps>): ReactNode {
  const [state, retry] = useTrace(session);
  if (session.traceOutline === null) return null;
  if (state.status !== 'loaded') {
    return (
      <TracePlaceholder status={state.status} outline={session.traceOutline} onRetry={retry} />
    );
  }
  const recordedLaps = laps.filter((lap) => lap.traceStartMs !== null);
  const lap = recordedLaps.find(({ id }) => id === selectedLapId) ?? findBestLap(recordedLaps);
  return <LapTraceCard trace={state.trace} lap={lap} laps={laps} />;
}

function LapTraceCard({
  trace,
  lap,
  laps,
}: Readonly<{ trace: Trace; lap: Lap | undefined; laps: readonly Lap[] }>): ReactNode {
  const colors = useColors();
  const { speed } = useUnits();
  const drawing = buildTraceDrawing(getTracePoints(trace, getLapSpan(lap)), MAP_BOX);
  const { minSpeedKmh, topSpeedKmh, maxLeanDeg } = drawing.extremes;
  const lapNumber = lap && laps.indexOf(lap) + 1;
  const subject = lapNumber === undefined ? 'the session' : `lap ${lapNumber}`;
  const slowest = formatValue(minSpeedKmh, speed);
  const fastest = formatMeasurement(topSpeedKmh, speed);
  return (
    <Card>
      <Column>
        <TraceMap
          drawing={drawing}
          accessibilityLabel={`Trace of ${subject}, colored by speed from ${slowest} to ${fastest}`}
        />
        <Row aria-hidden justify="center" style={styles.legend}>
          <Text variant="tick" color="textMuted">
            {slowest}
          </Text>
          <View style={styles.scale}>
            {SPEED_BAND_COLORS.map((colorName) => (
              <View key={colorName} style={[styles.band, { backgroundColor: colors[colorName] }]} />
            ))}
          </View>
          <Text variant="tick" color="textMuted">
            {fastest}
          </Text>
        </Row>
      </Column>
      <SplitRow minCellWidth="auto">
        <Metric label="Top speed" value={formatValue(topSpeedKmh, speed)} unit={speed.symbol} />
        <Metric label="Max lean" value={`${Math.round(maxLeanDeg)}°`} />
        {lapNumber !== undefined && (
          <Metric label="Lap" value={String(lapNumber)} unit={`of ${laps.length}`} />
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { paddingBottom: SPACING.md },
  scale: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.round },
  band: { width: 22, height: 6 },
});
