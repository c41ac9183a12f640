import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/number-field';
import { Text } from '@/components/ui/text';
import { scaleWithFont } from '@/constants/scale-with-font';
import { TEXT_STYLES } from '@/constants/theme';
import { checkPressure, type PressureReadings } from '@/domain/pressure-check/check-pressure';
import {
  describePressureCheck,
  formatHotRange,
} from '@/domain/pressure-check/describe-pressure-check';
import { type Axle, AXLE_LABELS } from '@/domain/tires/axle';
import type { TirePressures } from '@/domain/tires/calculate-pressures';
import { useUnits } from '@/hooks/use-units';

export interface TypedReadings {
  hotPsi: number | null;
  coldPsi: number | null;
}

interface ReadingFieldsProps {
  axle: Axle;
  pressures: TirePressures;
  readings: TypedReadings;
  /** The readings to answer, or null until the hot one is complete. */
  completeReadings: PressureReadings | null;
  coldHint: string;
  onChange: (changes: Partial<TypedReadings>) => void;
  onFocus: (field: keyof TypedReadings) => void;
  onBlur: () => void;
}

/** One axle's hot and cold readings, in a column. */
export function ReadingFields({
  axle,
  pressures,
  readings,
  completeReadings,
  coldHint,
  onChange,
  onFocus,
  onBlur,
}: Readonly<ReadingFieldsProps>): ReactNode {
  const { pressure } = useUnits();
  return (
    <Column gap="md" style={styles.column}>
      <Column gap="xs">
        <NumberField
          label={`${AXLE_LABELS[axle]} hot`}
          variant="headline"
          unit={pressure}
          value={readings.hotPsi}
          onChange={(hotPsi) => onChange({ hotPsi })}
          onFocus={() => onFocus('hotPsi')}
          onBlur={onBlur}
        />
        <FieldStatus pressures={pressures} readings={completeReadings} />
      </Column>
      <NumberField
        label={`${AXLE_LABELS[axle]} cold`}
        hint={coldHint}
        unit={pressure}
        value={readings.coldPsi}
        onChange={(coldPsi) => onChange({ coldPsi })}
        onFocus={() => onFocus('coldPsi')}
        onBlur={onBlur}
      />
    </Column>
  );
}

interface FieldStatusProps {
  pressures: TirePressures;
  readings: PressureReadings | null;
}

/** The target, and then the answer's headline, which stays visible above the keyboard. */
function FieldStatus({ pressures, readings }: Readonly<FieldStatusProps>): ReactNode {
  const { pressure } = useUnits();
  if (pressures.kind === 'missing' || readings === null) {
    return (
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {pressures.kind === 'missing'
          ? 'No target'
          : `Aim for ${formatHotRange(pressures, pressure)}`}
      </Text>
    );
  }
  const check = checkPressure(readings, pressures);
  // Screen readers get the same headline from the answer card's live region.
  return (
    <Text aria-hidden variant="subheading" color={check.action === 'query' ? 'textDanger' : 'text'}>
      {describePressureCheck(check, readings, pressures, pressure).headline}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The cold fields stay level when only one status takes two lines.
  column: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scaleWithFont(120),
    justifyContent: 'space-between',
  },
  // Matches the headline's height, so that the cold field does not move when the answer appears.
  hint: { minHeight: TEXT_STYLES.subheading.lineHeight },
});
