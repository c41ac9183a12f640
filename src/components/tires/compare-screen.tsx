import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { DetailScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { adviseCompound } from '@/domain/tires/advise-compound';
import { type Axle, AXLE_LABELS, AXLES } from '@/domain/tires/axle';
import { describeNoWarmersAllowance } from '@/domain/tires/describe-pressures';
import { rankTireSets } from '@/domain/tires/rank-tire-sets';
import { MAX_COMPARED_COUNT, selectComparedIds } from '@/domain/tires/select-comparison';
import { findCompound, getCompoundName } from '@/domain/tires/tire-catalog';
import { getFittedTire } from '@/domain/tires/tire-selection';
import { useTireAdviceInputs } from '@/hooks/use-tire-advice-inputs';

import { ComparePickerSheet } from './compare-picker-sheet';
import { CompareTable } from './compare-table';

const AXLE_OPTIONS = AXLES.map((axle) => ({ value: axle, label: `${AXLE_LABELS[axle]}s` }));

/** Compares one axle's compounds, starting from the comma-separated `ids` parameter if given. */
export function CompareScreen(): ReactNode {
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  const { bike, conditions, compounds, options } = useTireAdviceInputs();
  const [axle, setAxle] = useState<Axle>('rear');
  const [chosenIds, setChosenIds] = useState<Partial<Record<Axle, string[]>>>({});
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const fittedId = bike ? getFittedTire(bike, axle).compoundId : null;
  const rankedSets = rankTireSets(conditions, compounds, options);
  const candidates = { requestedIds: ids?.split(',') ?? [], fittedId, rankedSets };
  const comparedIds = chosenIds[axle] ?? selectComparedIds(axle, candidates, compounds);
  const columns = comparedIds
    .flatMap((id) => findCompound(compounds, id) ?? [])
    .map((compound) => adviseCompound(compound, axle, conditions, options));
  const allowance = describeNoWarmersAllowance(columns, options.units.pressure);

  return (
    <DetailScreen
      title={`Compare ${axle}s`}
      backLabel="Result"
      backLabelsByRoute={{ 'tire-set': 'Tire set' }}
      backHref="/result"
      action={{ label: 'Edit', onPress: () => setIsPickerOpen(true) }}
    >
      <ScrollContent contentStyle={columns.length === MAX_COMPARED_COUNT && styles.narrowMargins}>
        <SegmentedControl
          label="Axle"
          isLabelHidden
          options={AXLE_OPTIONS}
          value={axle}
          onChange={setAxle}
        />
        <CompareTable columns={columns} trackC={conditions.trackC} fittedId={fittedId} />
        <Text variant="caption" color="textMuted">
          {allowance !== null && `Cold includes ${allowance} `}
          Durability runs from about one race to several trackdays, and isn’t measured across
          makers.
        </Text>
        <SectionHeading title="Why" />
        <Card>
          {columns.map(({ compound, reason, missingPressureNote }) => (
            <ListRow
              key={compound.id}
              title={getCompoundName(compound)}
              subtitle={[reason, missingPressureNote, compound.isExcludedFromSets && compound.note]
                .filter(Boolean)
                .join(' ')}
            />
          ))}
        </Card>
      </ScrollContent>
      {isPickerOpen && (
        <ComparePickerSheet
          axle={axle}
          initialIds={comparedIds}
          onDone={(newIds) => {
            setChosenIds({ ...chosenIds, [axle]: newIds });
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  narrowMargins: { paddingHorizontal: SPACING.sm },
});
