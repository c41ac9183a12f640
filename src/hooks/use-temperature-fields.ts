import { useState } from 'react';

import { createNumberInputSchema } from '@/domain/records/input-schemas';
import { AMBIENT_RANGE_C, type NumberRange, TRACK_RANGE_C } from '@/domain/records/measurements';
import type { DisplayUnit } from '@/utils/units';

import type { RidingSelection } from './use-riding-conditions';
import { useUnits } from './use-units';

interface TemperatureField {
  stepperProps: {
    value: number | null;
    startValue: number;
    range: NumberRange;
    unit: DisplayUnit;
    error: string | undefined;
    onChange: (value: number | null) => void;
    onBlur: () => void;
  };
  /** Ends the entry, shows its error if it has one, and returns whether it is valid. */
  validate: () => boolean;
  discardDraft: () => void;
}

export interface TemperatureFields {
  air: TemperatureField;
  track: TemperatureField;
}

interface InvalidDraft {
  value: number | null;
  isErrorShown: boolean;
}

/** Is true when more typing can still make `value` valid, as with "7" on the way to 72 °F. */
function isIncomplete(value: number | null, range: NumberRange, unit: DisplayUnit): boolean {
  if (value === null || Number.isNaN(value)) return true;
  return value < range.min && unit.toDisplay(value) >= 0;
}

/** Passes valid entries to `onCommit` and holds others back. With `onClear`, blank is valid. */
function useTemperatureField(
  committedC: number,
  range: NumberRange,
  onCommit: (valueC: number) => void,
  onClear?: () => void,
): TemperatureField {
  const unit = useUnits().temperature;
  const [draft, setDraft] = useState<InvalidDraft | null>(null);
  const schema = createNumberInputSchema(range, unit);

  function changeValue(value: number | null): void {
    const validC = schema.safeParse(value).data;
    setDraft(
      validC === undefined ? { value, isErrorShown: !isIncomplete(value, range, unit) } : null,
    );
    if (validC !== undefined) onCommit(validC);
  }

  function validate(): boolean {
    if (!draft) return true;
    if (draft.value === null && onClear) {
      setDraft(null);
      onClear();
      return true;
    }
    setDraft({ ...draft, isErrorShown: true });
    return false;
  }

  return {
    stepperProps: {
      value: draft ? draft.value : committedC,
      startValue: committedC,
      range,
      unit,
      error: draft?.isErrorShown
        ? schema.safeParse(draft.value).error?.issues[0]?.message
        : undefined,
      onChange: changeValue,
      onBlur: validate,
    },
    validate,
    discardDraft: () => setDraft(null),
  };
}

/** Binds the Tire Selector's steppers. Clearing the track temperature restores its estimate. */
export function useTemperatureFields({
  weather,
  scope,
  updateInputs,
}: RidingSelection): TemperatureFields {
  const air = useTemperatureField(weather.ambientC, AMBIENT_RANGE_C, (ambientC) =>
    updateInputs({ ambientC, ambientScope: scope }),
  );
  const track = useTemperatureField(
    weather.trackC,
    TRACK_RANGE_C,
    (measuredTrackC) => updateInputs({ measuredTrackC, measuredScope: scope }),
    () => updateInputs({ measuredTrackC: null }),
  );
  return { air, track };
}
