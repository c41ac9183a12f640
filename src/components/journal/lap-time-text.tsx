import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Lap } from '@/domain/journal/lap-list';
import { formatLapTime } from '@/domain/journal/lap-time';

/** A lap's number and time. A struck lap's time is crossed out. */
export function LapTimeText({
  lap,
  lapNumber,
}: Readonly<{ lap: Lap; lapNumber: number }>): ReactNode {
  return (
    <Row>
      <Text variant="bodyBold" color="textMuted" isTabular style={styles.number}>
        {lapNumber}
      </Text>
      <Text
        variant="heading"
        color={lap.valid ? 'text' : 'textMuted'}
        isTabular
        style={!lap.valid && styles.struck}
      >
        {formatLapTime(lap.timeMs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 22 },
  struck: { textDecorationLine: 'line-through' },
});
