import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSection } from '@/components/ui/card';
import { Metric } from '@/components/ui/metric';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { AXLE_LABELS } from '@/domain/tires/axle';
import type { PressureTarget } from '@/domain/tires/calculate-pressures';
import { type AxlePressures, describeTargetScope } from '@/domain/tires/describe-pressures';
import type { TireCompound } from '@/domain/tires/tire-catalog';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useUnits } from '@/hooks/use-units';
import { formatValue } from '@/utils/units';

const MIN_PANE_WIDTH = 140;

export interface PaneTire extends AxlePressures {
  compound: TireCompound | undefined;
}

/** Returns the axle and the compound's name within its line: "Front · SC1". */
export function getPaneLabel({ axle, compound }: PaneTire): string {
  const compoundLabel = compound?.compoundLabel;
  return compoundLabel ? `${AXLE_LABELS[axle]} · ${compoundLabel}` : AXLE_LABELS[axle];
}

type KnownTire = PaneTire & { pressures: PressureTarget };

/** The front and rear pressures side by side, as the largest figures of a card. */
export function PressurePanes({ tires }: Readonly<{ tires: readonly KnownTire[] }>): ReactNode {
  return (
    <SplitRow minCellWidth={MIN_PANE_WIDTH} isPadded={false}>
      {tires.map((tire) => (
        <CardSection key={tire.axle} accessible style={styles.pane}>
          <Text variant="label">{getPaneLabel(tire)}</Text>
          <PaneFigures pressures={tire.pressures} />
        </CardSection>
      ))}
    </SplitRow>
  );
}

function PaneFigures({ pressures }: Readonly<{ pressures: PressureTarget }>): ReactNode {
  const { pressure } = useUnits();
  const isNarrow = useIsNarrowScreen();
  return (
    <>
      <Metric
        variant={isNarrow ? 'title' : 'metricValue'}
        value={formatValue(pressures.hotPsi, pressure)}
        unit={`${pressure.symbol} hot`}
      />
      <TargetDetails target={pressures} />
    </>
  );
}

/** The cold pressure, and the size or vendor that the target is from. */
export function TargetDetails({ target }: Readonly<{ target: PressureTarget }>): ReactNode {
  const { pressure } = useUnits();
  return (
    <>
      {target.coldPsi !== null && (
        <Text color="textMuted">
          <Text variant="bodyBold">{formatValue(target.coldPsi, pressure)}</Text> cold
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {describeTargetScope(target)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { gap: 0, paddingRight: SPACING.xs },
});
