import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { type Bike, getBikeShortName } from '@/domain/garage/bike';
import type { RidingConditions } from '@/domain/tires/riding-conditions';
import { TIRE_TYPE_LABELS } from '@/domain/tires/tire-catalog';
import { isSetFitted, type TireSet } from '@/domain/tires/tire-set';
import { VERDICT_LABELS } from '@/domain/tires/verdict';

import { PressureSections } from './pressure-sections';
import { SourcesFooter } from './sources-footer';
import { VERDICT_TONES } from './verdict-chip';
import { WindowBar } from './window-bar';

interface TireSetCardProps {
  set: TireSet;
  /** The conditions that `set` was ranked for. */
  conditions: RidingConditions;
  bike: Bike | undefined;
  /** Opens the set's product line. */
  onOpen?: () => void;
  /** A further section, shown last. */
  children?: ReactNode;
}

/** The full answer for one set: slick or DOT, which compounds, why, and at what pressures. */
export function TireSetCard({
  set,
  conditions,
  bike,
  onOpen,
  children,
}: Readonly<TireSetCardProps>): ReactNode {
  const tires = [set.front, set.rear].map((advice) => ({
    ...advice,
    tire: { compoundId: advice.compoundId, name: '' },
  }));
  const isFitted = bike !== undefined && isSetFitted(set, bike);
  const isSizeUnknown = tires.some(
    ({ pressures }) => pressures.kind === 'missing' && pressures.cause === 'small_bike',
  );
  const band = {
    tone: VERDICT_TONES[set.verdict],
    label: VERDICT_LABELS[set.verdict],
    detail: TIRE_TYPE_LABELS[set.type],
  };
  return (
    <Card band={band}>
      <CardSection>
        <Row isWrapping justify="space-between">
          <Text variant="label">{set.maker}</Text>
          {isFitted && <Chip tone="warning" label={`On your ${getBikeShortName(bike)}`} />}
        </Row>
        <Row isWrapping justify="space-between" style={styles.titleRow}>
          <Text role="heading" variant="headline">
            {set.name}
          </Text>
          {onOpen && (
            <TextButton
              label="Details"
              accessibilityLabel={`Details of ${set.name}`}
              onPress={onOpen}
            />
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {set.reason}
        </Text>
        <WindowBar hasLabels window={set.window} trackC={conditions.trackC} verdict={set.verdict} />
        {isSizeUnknown && !isFitted && (
          <Text variant="caption">
            Before you buy, check that it comes in your bike’s sizes.
            {conditions.pace === 'novice' && ' Stock tires are enough for a first trackday.'}
          </Text>
        )}
      </CardSection>
      <PressureSections tires={tires} bike={bike} hasWarmers={conditions.hasWarmers} />
      <SourcesFooter name={set.name} tires={tires} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { rowGap: 0, marginVertical: -SPACING.xs },
});
