import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BikeScene } from '@/components/drawings/bike-scene';
import { Card, CardSection } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { type Bike, getBikeFullName, getBikeShortName } from '@/domain/garage/bike';
import { formatEngine } from '@/domain/garage/engine';
import { AXLE_LABELS, AXLES } from '@/domain/tires/axle';
import { getFittedTire, getTireLabel } from '@/domain/tires/tire-selection';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { formatCount } from '@/utils/format-count';

interface BikeCardProps {
  bike: Bike;
  onEdit: () => void;
  onDelete: () => void;
}

export function BikeCard({ bike, onEdit, onDelete }: Readonly<BikeCardProps>): ReactNode {
  const name = getBikeShortName(bike);
  const { compounds } = useTireCatalog();
  const tireSummary = AXLES.flatMap((axle) => {
    const tireLabel = getTireLabel(getFittedTire(bike, axle), compounds);
    return tireLabel === null ? [] : `${AXLE_LABELS[axle]}: ${tireLabel}`;
  }).join('\n');
  const modSummary = bike.mods.length === 0 ? 'No mods' : formatCount(bike.mods.length, 'mod');
  return (
    <Card>
      <Touchable onPress={onEdit}>
        <BikeScene color={bike.color} />
        <CardSection>
          <Text variant="label">{getBikeFullName(bike)}</Text>
          <Text variant="headline">{name}</Text>
          {tireSummary !== '' && (
            <Text variant="caption" color="textMuted">
              {tireSummary}
            </Text>
          )}
        </CardSection>
      </Touchable>
      <Row style={styles.footer}>
        <Column isFlexible>
          <Text variant="caption" color="textMuted">
            {[formatEngine(bike), modSummary].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <TextButton label="Edit" accessibilityLabel={`Edit ${name}`} onPress={onEdit} />
        <IconButton icon="delete" accessibilityLabel={`Delete ${name}`} onPress={onDelete} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
});
