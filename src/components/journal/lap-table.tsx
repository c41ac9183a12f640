import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { findBestLap } from '@/domain/journal/best-lap';
import { canToggleLap } from '@/domain/journal/lap-edits';
import type { Lap } from '@/domain/journal/lap-list';
import { formatLapGap, formatLapTime } from '@/domain/journal/lap-time';
import { useColors } from '@/hooks/use-colors';

import { LapTimeText } from './lap-time-text';

const MAX_BAR_WIDTH = 88;
const BAR_HEIGHT = 8;
const SELECTION_MARK_WIDTH = 5;

interface LapTableProps {
  laps: readonly Lap[];
  selectedLapId?: string;
  onSelectLap: (lapId: string | undefined) => void;
  onToggleLap: (lapId: string) => void;
}

/** A session's laps with their gaps to the best. The selected lap can be struck or restored. */
export function LapTable({
  laps,
  selectedLapId,
  onSelectLap,
  onToggleLap,
}: Readonly<LapTableProps>): ReactNode {
  const colors = useColors();
  const bestLap = findBestLap(laps);
  const bestMs = bestLap?.timeMs ?? 0;
  const maxGapMs = Math.max(1, ...laps.map((lap) => (lap.valid ? lap.timeMs - bestMs : 0)));
  return (
    <Card>
      {laps.map((lap, index) => {
        const isBest = lap === bestLap;
        const isSelected = lap.id === selectedLapId;
        const gapMs = lap.timeMs - bestMs;
        const status = getLapStatus(lap, isBest, gapMs);
        return (
          <View key={lap.id} style={isBest && { backgroundColor: colors.bestLapSurface }}>
            <Touchable
              aria-label={`Lap ${index + 1}, ${formatLapTime(lap.timeMs)}, ${status}`}
              aria-expanded={isSelected}
              onPress={() => onSelectLap(isSelected ? undefined : lap.id)}
              style={styles.row}
            >
              <LapTimeText lap={lap} lapNumber={index + 1} />
              {lap.valid && !isBest ? (
                <LapGap label={status} fraction={gapMs / maxGapMs} />
              ) : (
                <Chip tone={isBest ? 'bestLap' : 'neutral'} label={status} />
              )}
            </Touchable>
            {isSelected && <LapActions lap={lap} onToggle={() => onToggleLap(lap.id)} />}
            {isSelected && (
              <View style={[styles.selectionMark, { backgroundColor: colors.link }]} />
            )}
          </View>
        );
      })}
      {selectedLapId === undefined && (
        <CardSection>
          <Text variant="caption" color="textMuted">
            {laps.some((lap) => lap.traceStartMs !== null)
              ? 'Tap a lap to see its trace or strike it.'
              : 'Tap a lap to strike or restore it.'}
          </Text>
        </CardSection>
      )}
    </Card>
  );
}

function getLapStatus(lap: Lap, isBest: boolean, gapMs: number): string {
  if (!lap.valid) return 'Struck';
  return isBest ? 'Best lap' : formatLapGap(gapMs);
}

function LapGap({ label, fraction }: Readonly<{ label: string; fraction: number }>): ReactNode {
  const colors = useColors();
  const width = Math.max(BAR_HEIGHT, fraction * MAX_BAR_WIDTH);
  return (
    <Row justify="flex-end" style={styles.gap}>
      <View style={[styles.bar, { maxWidth: width, backgroundColor: colors.border }]} />
      <Text variant="captionBold" color="textMuted" isTabular>
        {label}
      </Text>
    </Row>
  );
}

function LapActions({ lap, onToggle }: Readonly<{ lap: Lap; onToggle: () => void }>): ReactNode {
  return (
    <Row isWrapping justify="space-between" style={styles.actions}>
      <Text variant="caption" color="textMuted">
        {getLapNote(lap)}
      </Text>
      {canToggleLap(lap) && (
        <TextButton label={lap.valid ? 'Strike lap' : 'Restore lap'} onPress={onToggle} />
      )}
    </Row>
  );
}

function getLapNote(lap: Lap): string {
  if (lap.valid) return 'Cut short or mistimed?';
  return canToggleLap(lap)
    ? 'Left out of your bests.'
    : 'Only laps from 30 seconds to 10 minutes count.';
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  gap: { flexGrow: 1 },
  bar: { flexGrow: 1, height: BAR_HEIGHT, borderRadius: RADII.round },
  actions: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg, rowGap: 0 },
  selectionMark: { position: 'absolute', top: 0, bottom: 0, width: SELECTION_MARK_WIDTH },
});
