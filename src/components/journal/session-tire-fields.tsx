import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { TireField } from '@/components/tires/tire-field';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SplitRow } from '@/components/ui/split-row';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { getHotReadings, type HotReading } from '@/domain/journal/hot-readings';
import {
  AXLE_FIELDS,
  getSessionTire,
  type SessionSettings,
} from '@/domain/journal/session-changes';
import type { SessionFormValues } from '@/domain/journal/session-form';
import type { TrackDay } from '@/domain/journal/track-day';
import { checkPressure } from '@/domain/pressure-check/check-pressure';
import { describePressureCheck } from '@/domain/pressure-check/describe-pressure-check';
import { PRESSURE_RANGE_PSI } from '@/domain/records/measurements';
import { type Axle, AXLE_LABELS, AXLES } from '@/domain/tires/axle';
import { getTirePressures } from '@/domain/tires/calculate-pressures';
import { isSameTire, type TireSelection } from '@/domain/tires/tire-selection';
import { useDayContext } from '@/hooks/use-day-context';
import type { SessionForm } from '@/hooks/use-session-form';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useUnits } from '@/hooks/use-units';

import { AdvisedColdRow } from './advised-cold-row';

const PRESSURE_LABELS = { coldPsi: 'cold', hotPsi: 'hot' };
/** Where the buttons of a blank field start when the tire has no target. It is not advice. */
const STEPPER_START_PSI = 30;

interface SessionTireFieldsProps {
  form: SessionForm;
  day: TrackDay;
  /** The settings that a new session started from, or null for a saved session. */
  carriedSetup: SessionSettings | null;
}

/** Pressures with the pressure check's answer in brief, then tires and warmers. */
export function SessionTireFields({
  form,
  day,
  carriedSetup,
}: Readonly<SessionTireFieldsProps>): ReactNode {
  const { bike } = useDayContext(day);
  const { compounds } = useTireCatalog();
  const pressureUnit = useUnits().pressure;
  const values = useWatch({ control: form.control, compute: (all: SessionFormValues) => all });
  const { hasWarmers } = values;

  function selectTire(axle: Axle, tire: TireSelection): void {
    const { tireId, tireName, coldPsi } = AXLE_FIELDS[axle];
    const isCarriedPressure = values[coldPsi] === carriedSetup?.[coldPsi];
    if (isCarriedPressure && !isSameTire(tire, getSessionTire(values, axle))) {
      form.setValue(coldPsi, null, { shouldDirty: true });
    }
    form.setValue(tireId, tire.compoundId, { shouldDirty: true });
    form.setValue(tireName, tire.name, { shouldDirty: true });
  }

  function getStartPsi(axle: Axle, pressure: PressureKey): number {
    const tire = getSessionTire(values, axle);
    const target = getTirePressures({ tire, axle, bike, hasWarmers, isWet: day.isWet }, compounds);
    return target[pressure] ?? STEPPER_START_PSI;
  }

  function renderAnswer({ setup, readings }: HotReading): ReactNode {
    const target = getTirePressures(setup, compounds);
    if (target.kind === 'missing') return null;
    const check = checkPressure(readings, target);
    const { headline, detail, nextStart } = describePressureCheck(
      check,
      readings,
      target,
      pressureUnit,
    );
    const title = `${AXLE_LABELS[setup.axle]}: ${headline}`;
    // Without a cold pressure, only `nextStart` names the minimum that limits the air let out.
    const hasUncheckedMinimum = check.action === 'let_out' && readings.coldPsi === null;
    const subtitle = hasUncheckedMinimum ? [detail, nextStart].join(' ') : detail;
    return (
      <ListRow key={setup.axle} leading={<Icon name="gauge" />} title={title} subtitle={subtitle} />
    );
  }

  return (
    <Card>
      {(['coldPsi', 'hotPsi'] as const).map((pressure) => (
        <SplitRow key={pressure}>
          {AXLES.map((axle) => (
            <PressureStepper
              key={axle}
              form={form}
              axle={axle}
              pressure={pressure}
              startPsi={getStartPsi(axle, pressure)}
            />
          ))}
        </SplitRow>
      ))}
      {carriedSetup &&
        AXLES.map((axle) => (
          <AdvisedColdRow
            key={axle}
            day={day}
            values={values}
            axle={axle}
            onSelect={(psi) => form.setValue(AXLE_FIELDS[axle].coldPsi, psi, { shouldDirty: true })}
          />
        ))}
      {getHotReadings(values, day, bike).map(renderAnswer)}
      {AXLES.map((axle) => (
        <TireField
          key={axle}
          axle={axle}
          value={getSessionTire(values, axle)}
          onChange={(tire) => selectTire(axle, tire)}
        />
      ))}
      <SwitchRow
        label="Tire warmers"
        value={hasWarmers}
        onChange={(value) => form.setValue('hasWarmers', value, { shouldDirty: true })}
      />
    </Card>
  );
}

type PressureKey = keyof typeof PRESSURE_LABELS;

interface PressureStepperProps {
  form: SessionForm;
  axle: Axle;
  pressure: PressureKey;
  startPsi: number;
}

function PressureStepper({
  form,
  axle,
  pressure,
  startPsi,
}: Readonly<PressureStepperProps>): ReactNode {
  const unit = useUnits().pressure;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: AXLE_FIELDS[axle][pressure] });
  const label = `${AXLE_LABELS[axle]} ${PRESSURE_LABELS[pressure]}`;
  return (
    <Stepper
      ref={ref}
      label={label}
      accessibilityLabel={`${label} pressure`}
      value={value}
      onChange={onChange}
      unit={unit}
      range={PRESSURE_RANGE_PSI}
      startValue={startPsi}
      error={fieldState.error?.message}
    />
  );
}
