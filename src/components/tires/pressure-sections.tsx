import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSection } from '@/components/ui/card';
import { Column, Divider } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { RADII, SPACING } from '@/constants/theme';
import type { Bike } from '@/domain/garage/bike';
import { findSources } from '@/domain/tires/citations';
import { describeMissingCause, joinAxleTexts } from '@/domain/tires/describe-pressures';
import { GENERIC_START } from '@/domain/tires/guidance';
import type { TireSelection } from '@/domain/tires/tire-selection';
import { useColors } from '@/hooks/use-colors';
import { useOpenWebPage } from '@/hooks/use-open-web-page';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useUnits } from '@/hooks/use-units';
import { formatValue } from '@/utils/units';

import { getPaneLabel, type PaneTire, PressurePanes } from './pressure-panes';
import { SetupNotes } from './setup-notes';
import { VendorTargetLink } from './vendor-target-link';

interface PressureSectionsProps {
  tires: readonly (PaneTire & { tire: TireSelection })[];
  bike: Bike | undefined;
  hasWarmers: boolean;
}

/** The part of a card with the known pressures, what to do about the others, and the notes. */
export function PressureSections({
  tires,
  bike,
  hasWarmers,
}: Readonly<PressureSectionsProps>): ReactNode {
  const knownTires = tires.flatMap(({ pressures, ...tire }) =>
    pressures.kind === 'missing' ? [] : [{ ...tire, pressures }],
  );
  const hasMissing = knownTires.length < tires.length;
  const hasVendorTarget = tires.some(({ pressures }) => pressures.kind === 'vendor');
  const showsEditLink = hasVendorTarget && !hasMissing;
  const hasNotes = showsEditLink || tires.some(({ compound }) => compound !== undefined);
  return (
    <Column>
      {knownTires.length > 0 && <PressurePanes tires={knownTires} />}
      {knownTires.length > 0 && hasMissing && <Divider />}
      {hasMissing && <AskVendorSection tires={tires} bike={bike} />}
      {hasNotes && (
        <>
          <Divider />
          <SetupNotes tires={tires} hasWarmers={hasWarmers}>
            {showsEditLink && <VendorTargetLink bike={bike} tires={tires} />}
          </SetupNotes>
        </>
      )}
    </Column>
  );
}

function AskVendorSection({
  tires,
  bike,
}: Readonly<Omit<PressureSectionsProps, 'hasWarmers'>>): ReactNode {
  const missingTires = tires.filter(({ pressures }) => pressures.kind === 'missing');
  const isWet = tires.some(
    ({ pressures }) => pressures.kind === 'missing' && pressures.cause === 'wet',
  );
  const genericAxles = tires.flatMap(({ axle, pressures }) =>
    pressures.kind === 'missing' && pressures.hasGenericRange ? [axle] : [],
  );
  const genericScope =
    genericAxles.length < missingTires.length ? `, ${genericAxles.join('')} only` : '';
  return (
    <CardSection gap="md">
      <Column>
        <Text variant="label">{missingTires.map(getPaneLabel).join(' and ')}</Text>
        <Text variant="heading">Ask your tire vendor</Text>
        <Text variant="caption" color="textMuted">
          {joinAxleTexts(missingTires, ({ pressures }) => describeMissingCause(pressures))}
        </Text>
      </Column>
      {genericAxles.length > 0 && (
        <GenericStart label={`Generic street-tire start${genericScope}`} />
      )}
      {!isWet && <VendorTargetLink isProminent bike={bike} tires={tires} />}
    </CardSection>
  );
}

/** Set apart on a tint, so that it is not taken for this tire's own figure. */
function GenericStart({ label }: Readonly<{ label: string }>): ReactNode {
  const colors = useColors();
  const { pressure } = useUnits();
  const openWebPage = useOpenWebPage();
  const { minPsi, maxPsi, sourceId, sourceName } = GENERIC_START;
  const [source] = findSources(useTireCatalog().sources, [sourceId]);
  return (
    <View style={[styles.genericStart, { backgroundColor: colors.background }]}>
      <Metric
        label={label}
        value={`${formatValue(minPsi, pressure)}–${formatValue(maxPsi, pressure)}`}
        unit={`${pressure.symbol}, not specific to this tire`}
      />
      <Text variant="caption" color="textMuted">
        Hot or cold isn’t stated, so don’t let air out of a hot tire to reach it.
      </Text>
      {source && (
        <TextButton
          label={sourceName}
          trailingIcon="external"
          onPress={() => openWebPage(source.url)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  genericStart: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADII.control,
  },
});
