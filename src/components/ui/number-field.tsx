import type { ReactNode } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { useNumberText } from '@/hooks/use-number-text';
import type { DisplayUnit } from '@/utils/units';

import { TextField, type TextFieldProps } from './text-field';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** In the stored unit. It is null for a blank field and NaN for text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  unit: DisplayUnit;
  canBeNegative?: boolean;
}

export function getNumberKeyboardType(
  unit: DisplayUnit,
  canBeNegative: boolean,
): KeyboardTypeOptions {
  // The number pads of iOS have no minus key.
  if (canBeNegative) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return unit.decimalCount === 0 ? 'number-pad' : 'decimal-pad';
}

export function NumberField({
  value,
  onChange,
  unit,
  canBeNegative = false,
  ...fieldProps
}: Readonly<NumberFieldProps>): ReactNode {
  const [text, setText] = useNumberText(value, unit, onChange);
  return (
    <TextField
      value={text}
      onChangeText={setText}
      keyboardType={getNumberKeyboardType(unit, canBeNegative)}
      suffix={unit.symbol || undefined}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
