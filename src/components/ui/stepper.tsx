import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/theme';
import type { NumberRange } from '@/domain/records/measurements';
import { useNumberText } from '@/hooks/use-number-text';
import { clampNumber } from '@/utils/clamp-number';
import { type DisplayUnit, roundToDecimals } from '@/utils/units';

import { FieldError } from './field-error';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { getNumberKeyboardType } from './number-field';
import { Text } from './text';
import { TextInput, type TextInputHandle } from './text-input';

interface StepperProps {
  label: string;
  /** The control's full name, when `label` needs its surroundings: "Air temperature" for "Air". */
  accessibilityLabel?: string;
  /** In the stored unit. It is null for a blank field and NaN for text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  unit: DisplayUnit;
  range: NumberRange;
  /** The value that a press sets while the field holds no number. */
  startValue: number;
  error?: string;
  ref?: Ref<TextInputHandle>;
  onBlur?: () => void;
}

/** Returns the next multiple of the unit's step in `direction`, limited to `range`. */
function getSteppedValue(
  value: number,
  direction: 1 | -1,
  unit: DisplayUnit,
  range: NumberRange,
): number {
  const stepCount = roundToDecimals(unit.toDisplay(value) / unit.step, 3);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return clampNumber(unit.toStored(nextStepCount * unit.step), range.min, range.max);
}

/** A large number that can be typed or stepped. */
export function Stepper({
  label,
  accessibilityLabel = label,
  value,
  onChange,
  unit,
  range,
  startValue,
  error,
  ref,
  onBlur,
}: Readonly<StepperProps>): ReactNode {
  const [text, setText] = useNumberText(value, unit, onChange);

  function stepValue(direction: 1 | -1): void {
    const hasNumber = value !== null && !Number.isNaN(value);
    onChange(hasNumber ? getSteppedValue(value, direction, unit, range) : startValue);
  }

  return (
    <Column gap="xs">
      <Text variant="label">
        {label} {unit.symbol}
      </Text>
      <Row style={styles.controls}>
        <IconButton
          icon="remove"
          variant="outlined"
          accessibilityLabel={`Decrease ${accessibilityLabel.toLowerCase()}`}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          ref={ref}
          aria-label={accessibilityLabel}
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'headline'}
          value={text}
          onChangeText={setText}
          onBlur={onBlur}
          placeholder="–"
          keyboardType={getNumberKeyboardType(unit, range.min < 0)}
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon="add"
          variant="outlined"
          accessibilityLabel={`Increase ${accessibilityLabel.toLowerCase()}`}
          onPress={() => stepValue(1)}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const INPUT_WIDTH = 58;
/** A longer value, such as "107.6", fits between the buttons only in a smaller face. */
const MAX_LARGE_TEXT_LENGTH = 4;

const styles = StyleSheet.create({
  controls: { gap: 0 },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    width: INPUT_WIDTH,
    minHeight: SIZES.touchTarget,
    textAlign: 'center',
  },
});
