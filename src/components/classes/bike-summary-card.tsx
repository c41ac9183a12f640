import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BikeDrawing } from '@/components/drawings/bike-drawing';
import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { ResultCounts } from '@/domain/classes/class-results';
import type { BikeDetails } from '@/domain/garage/bike';

interface BikeSummaryCardProps {
  bike: BikeDetails;
  counts: ResultCounts;
  onChangeBike: () => void;
  onEditBike: () => void;
}

function describeCounts({ confirmedCount, likelyCount }: ResultCounts): {
  value: string;
  unit: string;
} {
  const leadingCount = confirmedCount || likelyCount;
  const noun = leadingCount === 1 ? 'class' : 'classes';
  const value = String(leadingCount);
  if (leadingCount === 0) return { value, unit: noun };
  if (confirmedCount === 0) return { value, unit: `likely ${noun}, none confirmed` };
  return {
    value,
    unit: likelyCount === 0 ? `confirmed ${noun}` : `confirmed, ${likelyCount} more likely`,
  };
}

export function BikeSummaryCard({
  bike,
  counts,
  onChangeBike,
  onEditBike,
}: Readonly<BikeSummaryCardProps>): ReactNode {
  const router = useRouter();
  const displacement = bike.displacementCc === null ? '' : ` · ${bike.displacementCc} cc`;
  return (
    <Card>
      <CardSection>
        <Text variant="label">
          {bike.nickname || `${bike.year} ${bike.model}`}
          {displacement}
        </Text>
        <Row>
          <Column isFlexible>
            <Metric variant="metricValue" {...describeCounts(counts)} />
            {counts.unconfirmedCount > 0 && (
              <Text variant="caption" color="textMuted">
                {counts.unconfirmedCount} to ask the club about
              </Text>
            )}
          </Column>
          <BikeDrawing color={bike.color} width={96} />
        </Row>
      </CardSection>
      <Row isWrapping justify="space-between" style={styles.actions}>
        <TextButton label="Change bike" onPress={onChangeBike} />
        <TextButton label="Edit" accessibilityLabel="Edit bike" onPress={onEditBike} />
        <TextButton
          label="What if"
          trailingIcon="forward"
          onPress={() => router.push('/classes/what-if')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg },
});
