import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BikeDrawing } from '@/components/drawings/bike-drawing';
import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { describeCounts, type ResultCounts } from '@/domain/classes/class-results';
import type { BikeDetails } from '@/domain/garage/bike';

import { SaveBikeOffer } from './save-bike-offer';

interface BikeSummaryCardProps {
  bike: BikeDetails;
  counts: ResultCounts;
  /** Is true for a bike that is not in the garage. */
  isAdHoc: boolean;
  onChangeBike: () => void;
  onEditBike: () => void;
}

export function BikeSummaryCard({
  bike,
  counts,
  isAdHoc,
  onChangeBike,
  onEditBike,
}: Readonly<BikeSummaryCardProps>): ReactNode {
  const { count, noun, detail } = describeCounts(counts);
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
            <Metric variant="metricValue" value={String(count)} unit={noun} />
            {detail !== '' && (
              <Text variant="caption" color="textMuted">
                {detail}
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
      {isAdHoc && <SaveBikeOffer bike={bike} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg },
});
