import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { findBestLap } from '@/domain/journal/best-lap';
import { appendTypedLaps, canToggleLap, toggleLap } from '@/domain/journal/lap-edits';
import { parseLapEntry } from '@/domain/journal/lap-entry';
import type { Lap } from '@/domain/journal/lap-list';
import { formatLapTime } from '@/domain/journal/lap-time';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import type { SessionForm } from '@/hooks/use-session-form';
import { formatCount } from '@/utils/format-count';

import { LapTimeText } from './lap-time-text';

/** Takes laps one after another with the keyboard up. The newest lap is listed under the field. */
export function LapEntryCard({ form }: Readonly<{ form: SessionForm }>): ReactNode {
  const { createId } = useServices();
  const {
    field: { value: laps, onChange: setLaps },
  } = useController({ control: form.control, name: 'laps' });
  const {
    field: { ref, value: lapText, onChange: setLapText },
    fieldState: { error },
  } = useController({ control: form.control, name: 'lapText' });
  const entry = parseLapEntry(lapText, laps.length);
  const bestLap = findBestLap(laps);

  function addLaps(): void {
    form.setFocus('lapText');
    if (entry.error !== undefined) {
      form.setError('lapText', { message: entry.error });
      return;
    }
    setLaps(appendTypedLaps(laps, entry.timesMs, createId));
    setLapText('');
  }

  const lapRows = laps.map((lap, index) => (
    <LapRow
      key={lap.id}
      lap={lap}
      lapNumber={index + 1}
      isBest={lap === bestLap}
      onToggle={() => setLaps(toggleLap(laps, lap.id))}
      onRemove={() => setLaps(laps.filter(({ id }) => id !== lap.id))}
    />
  ));

  return (
    <Card>
      <CardSection>
        <Row align="flex-end">
          <Column isFlexible>
            <TextField
              ref={ref}
              label="Lap time"
              variant="heading"
              placeholder="m:ss.sss"
              keyboardType="decimal-pad"
              submitBehavior="submit"
              value={lapText}
              onChangeText={(text) => {
                setLapText(text);
                form.clearErrors('lapText');
              }}
              onSubmitEditing={lapText === '' ? () => Keyboard.dismiss() : addLaps}
            />
          </Column>
          <Button label="Add" onPress={addLaps} />
        </Row>
        {error ? (
          <FieldError message={error.message} />
        ) : (
          <Text variant="caption" color="textMuted">
            {getEntryHint(entry.timesMs, laps.length)}
          </Text>
        )}
      </CardSection>
      {lapRows.toReversed()}
    </Card>
  );
}

function getEntryHint(timesMs: readonly number[], lapCount: number): string {
  const [firstTimeMs] = timesMs;
  if (firstTimeMs === undefined) return 'Type 1.52.3 or 152300, or paste a list.';
  return timesMs.length === 1
    ? `Lap ${lapCount + 1} reads as ${formatLapTime(firstTimeMs)}.`
    : `${formatCount(timesMs.length, 'lap')} ready to add.`;
}

interface LapRowProps {
  lap: Lap;
  lapNumber: number;
  isBest: boolean;
  onToggle: () => void;
  onRemove: () => void;
}

function LapRow({ lap, lapNumber, isBest, onToggle, onRemove }: Readonly<LapRowProps>): ReactNode {
  const colors = useColors();
  const toggleLabel = lap.valid ? 'Strike' : 'Restore';
  return (
    <Row isWrapping style={[styles.row, isBest && { backgroundColor: colors.bestLapSurface }]}>
      <Row>
        <LapTimeText lap={lap} lapNumber={lapNumber} />
        {isBest && <Text variant="label">Best</Text>}
      </Row>
      <Row style={styles.actions}>
        {canToggleLap(lap) && (
          <TextButton
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} lap ${lapNumber}`}
            onPress={onToggle}
          />
        )}
        {/* A recorded lap stays with its trace, and can only be struck. */}
        {lap.traceStartMs === null && (
          <IconButton
            icon="close"
            accessibilityLabel={`Remove lap ${lapNumber}`}
            onPress={onRemove}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingLeft: SPACING.lg, paddingRight: SPACING.sm, rowGap: 0 },
  actions: { marginLeft: 'auto' },
});
