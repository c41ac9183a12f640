import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Row } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/number-field';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { scaleWithFont } from '@/constants/scale-with-font';
import { SUSPENSION_VALUE_UNIT } from '@/domain/journal/session-form';
import { ADJUSTERS, getAdjusterLabel, type SuspensionKey } from '@/domain/journal/suspension';
import { AXLES } from '@/domain/tires/axle';
import type { SessionForm } from '@/hooks/use-session-form';

const CELL_WIDTH = 160;

export function SuspensionFields({ form }: Readonly<{ form: SessionForm }>): ReactNode {
  return (
    <Card>
      {ADJUSTERS.map((adjuster) => (
        <SplitRow key={adjuster.name} minCellWidth={CELL_WIDTH}>
          {AXLES.map((axle) => (
            <AdjusterField
              key={axle}
              form={form}
              settingKey={adjuster.keys[axle]}
              label={getAdjusterLabel(adjuster, axle)}
            />
          ))}
        </SplitRow>
      ))}
    </Card>
  );
}

interface AdjusterFieldProps {
  form: SessionForm;
  settingKey: SuspensionKey;
  label: string;
}

function AdjusterField({
  form: { control },
  settingKey,
  label,
}: Readonly<AdjusterFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `suspension.${settingKey}.value` });
  const {
    field: { value: unit, onChange: setUnit },
  } = useController({ control, name: `suspension.${settingKey}.unit` });
  const otherUnit = unit === 'clicks' ? 'turns' : 'clicks';
  return (
    <>
      <Text variant="label">{label.replace('compression', 'comp.')}</Text>
      <Row isWrapping style={styles.controls}>
        <View style={styles.value}>
          <NumberField
            ref={ref}
            label={label}
            isLabelHidden
            variant="subheading"
            placeholder="–"
            value={value}
            onChange={onChange}
            unit={SUSPENSION_VALUE_UNIT}
          />
        </View>
        <TextButton
          label={unit}
          accessibilityLabel={`${label} in ${unit}. Switch to ${otherUnit}`}
          trailingIcon="expand"
          onPress={() => setUnit(otherUnit)}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { rowGap: 0 },
  value: { flexGrow: 1, flexBasis: scaleWithFont(64) },
});
