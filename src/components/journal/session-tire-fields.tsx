import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { MissingWarmersBanner } from '@/components/tires/missing-warmers-banner';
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
import { checkPressure, type PressureReadings } from '@/domain/pressure-check/check-pressure';
import { describePressureCheck } from '@/domain/pressure-check/describe-pressure-check';
import { describeReadings } from '@/domain/pressure-check/describe-readings';
import { PRESSURE_RANGE_PSI } from '@/domain/records/measurements';
import { type Axle, AXLE_LABELS, AXLES, getOtherAxle } from '@/domain/tires/axle';
import { getTirePressures, type TirePressures } from '@/domain/tires/calculate-pressures';
import { isSameTire, type TireSelection } from '@/domain/tires/tire-selection';
import { useDayContext } from '@/hooks/use-day-context';
import type { SessionForm } from '@/hooks/use-session-form';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useUnits } from '@/hooks/use-units';
import type { DisplayUnit } from '@/utils/units';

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

/** Returns null for a tire with no target, unless its readings call for a warning. */
function getBriefAnswer(
  readings: PressureReadings,
  target: TirePressures,
  unit: DisplayUnit,
): { headline: string; detail: string } | null {
  if (target.kind === 'missing') {
    const description = describeReadings(readings, unit);
    return target.cause === 'wet' || description.severity === 'neutral' ? null : description;
  }
  const check = checkPressure(readings, target);
  const { headline, detail, nextStart } = describePressureCheck(check, readings, target, unit);
  // Without a cold pressure, only `nextStart` names the minimum that limits the air let out.
  const hasUncheckedMinimum = check.action === 'let_out' && readings.coldPsi === null;
  return { headline, detail: hasUncheckedMinimum ? [detail, nextStart].join(' ') : detail };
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
    const answer = getBriefAnswer(readings, target, pressureUnit);
    if (!answer) return null;
    return (
      <ListRow
        key={setup.axle}
        leading={<Icon name="gauge" />}
        title={`${AXLE_LABELS[setup.axle]}: ${answer.headline}`}
        subtitle={answer.detail}
      />
    );
  }

  return (
    <>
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
              onSelect={(psi) =>
                form.setValue(AXLE_FIELDS[axle].coldPsi, psi, { shouldDirty: true })
              }
            />
          ))}
        {getHotReadings(values, day, bike).map(renderAnswer)}
        {AXLES.map((axle) => (
          <TireField
            key={axle}
            axle={axle}
            value={getSessionTire(values, axle)}
            otherTire={getSessionTire(values, getOtherAxle(axle))}
            onChange={(tire) => selectTire(axle, tire)}
          />
        ))}
        <SwitchRow
          label="Tire warmers"
          value={hasWarmers}
          onChange={(value) => form.setValue('hasWarmers', value, { shouldDirty: true })}
        />
      </Card>
      <MissingWarmersBanner
        getTire={(axle) => getSessionTire(values, axle)}
        hasWarmers={hasWarmers}
      />
    </>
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
