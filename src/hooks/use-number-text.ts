import { useState } from 'react';

import { parseDecimal } from '@/utils/parse-decimal';
import { type DisplayUnit, formatValue } from '@/utils/units';

interface Draft {
  text: string;
  value: number | null;
  unitSymbol: string;
}

/**
 * Binds a text input to a value in the stored unit. The value changes only when the rider types,
 * so showing it in another unit never rounds it. Blank text gives null, and unreadable text NaN.
 */
export function useNumberText(
  value: number | null,
  unit: DisplayUnit,
  onChange: (value: number | null) => void,
): [text: string, setText: (text: string) => void] {
  const [draft, setDraft] = useState<Draft | null>(null);

  function setText(text: string): void {
    const typedValue = parseDecimal(text);
    const storedValue = typedValue === null ? null : unit.toStored(typedValue);
    setDraft({ text, value: storedValue, unitSymbol: unit.symbol });
    onChange(storedValue);
  }

  if (draft && Object.is(draft.value, value) && draft.unitSymbol === unit.symbol) {
    return [draft.text, setText];
  }
  return [value === null || Number.isNaN(value) ? '' : formatValue(value, unit), setText];
}
