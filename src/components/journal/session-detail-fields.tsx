import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { FieldPair } from '@/components/ui/field-pair';
import { FormNumberField, FormTextField } from '@/components/ui/form-fields';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SESSION_NUMBER_UNIT } from '@/domain/journal/session-form';
import { DAY_PERIODS } from '@/domain/journal/session-time';
import type { TrackDay } from '@/domain/journal/track-day';
import { PACE_OPTIONS } from '@/domain/tires/pace';
import type { SessionForm } from '@/hooks/use-session-form';
import { useUnits } from '@/hooks/use-units';
import { formatValue } from '@/utils/units';

const PERIOD_OPTIONS = DAY_PERIODS.map((period) => ({ value: period, label: period }));

/** The fields that are filled in already and seldom change. */
export function SessionDetailFields({
  form: { control },
  day,
}: Readonly<{ form: SessionForm; day: TrackDay }>): ReactNode {
  const { temperature } = useUnits();
  return (
    <>
      <FieldPair>
        <FormTextField
          control={control}
          name="timeText"
          label="Start time"
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <Controller
          control={control}
          name="dayPeriod"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              label="AM or PM"
              options={PERIOD_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </FieldPair>
      <FieldPair>
        <FormNumberField
          control={control}
          name="number"
          label="Session number"
          unit={SESSION_NUMBER_UNIT}
        />
        <FormNumberField
          control={control}
          name="trackC"
          label="Track temp"
          placeholder={
            day.trackC === null ? 'Optional' : `Day’s ${formatValue(day.trackC, temperature, 0)}`
          }
          unit={temperature}
          canBeNegative
        />
      </FieldPair>
      <Controller
        control={control}
        name="pace"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl label="Pace" options={PACE_OPTIONS} value={value} onChange={onChange} />
        )}
      />
    </>
  );
}
