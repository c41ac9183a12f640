import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SaddleViewDrawing } from '@/components/drawings/saddle-view-drawing';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { Axle } from '@/domain/tires/axle';
import { type Zone, ZONE_LABELS, ZONES } from '@/domain/wear/wear-photo';

const ZONE_HINTS: Record<Zone, string> = {
  left: 'Your left from the saddle, the clutch lever’s side.',
  centre: 'The middle of the tread, from straight on.',
  right: 'Your right from the saddle, the throttle’s side.',
};

/** A Card section that shows which part of the tire the step is for. */
export function ZoneInstruction({ tire, zone }: Readonly<{ tire: Axle; zone: Zone }>): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <SaddleViewDrawing tire={tire} zone={zone} />
      <Column isFlexible aria-live="polite">
        <Text variant="label">
          Step {ZONES.indexOf(zone) + 1} of {ZONES.length}
        </Text>
        <Text role="heading" variant="headline">
          {ZONE_LABELS[zone]}
        </Text>
        <Text variant="caption" color="textMuted">
          {ZONE_HINTS[zone]}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm },
});
