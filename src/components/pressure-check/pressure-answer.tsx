import { type ComponentProps, type ReactNode, useState } from 'react';

import { GuidanceCard } from '@/components/tires/guidance-card';
import { RangeBar } from '@/components/tires/range-bar';
import { BasisRow } from '@/components/tires/sources-footer';
import { VendorTargetLink } from '@/components/tires/vendor-target-link';
import { Card, CardSection } from '@/components/ui/card';
import { Sheet } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { Tone } from '@/constants/theme';
import {
  checkPressure,
  MAX_TARGET_DISTANCE_PSI,
  type PressureCheck,
  type PressureReadings,
} from '@/domain/pressure-check/check-pressure';
import {
  describePressureCheck,
  describeTargetOrigin,
  formatHotRange,
} from '@/domain/pressure-check/describe-pressure-check';
import { describeReadings } from '@/domain/pressure-check/describe-readings';
import { type Axle, AXLE_LABELS } from '@/domain/tires/axle';
import {
  getTirePressures,
  type MissingPressures,
  type PressureTarget,
  type TireSetup,
} from '@/domain/tires/calculate-pressures';
import { describeMissingCause } from '@/domain/tires/describe-pressures';
import { type Guidance, PRESSURE_CHECK_GUIDANCE } from '@/domain/tires/guidance';
import { isTireSelected } from '@/domain/tires/tire-selection';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useUnits } from '@/hooks/use-units';
import { formatMeasurement, formatValue } from '@/utils/units';

const POSITION_LABELS = { below: 'Under target', inside: 'On target', above: 'Over target' };
/** Leaves room beside the farthest reading that gets advice. */
const BAR_HALF_SPAN_PSI = MAX_TARGET_DISTANCE_PSI + 1;

interface PressureAnswerProps {
  setup: TireSetup;
  readings: PressureReadings;
  /** The tires whose vendor's targets are entered together. The default is the tire of `setup`. */
  vendorTires?: ComponentProps<typeof VendorTargetLink>['tires'];
}

/** A card that says whether to keep, add or let out air, or why that cannot be said. */
export function PressureAnswer({
  setup,
  readings,
  vendorTires,
}: Readonly<PressureAnswerProps>): ReactNode {
  const pressures = getTirePressures(setup, useTireCatalog().compounds);
  return pressures.kind === 'missing' ? (
    <NoTargetCard
      setup={setup}
      readings={readings}
      pressures={pressures}
      vendorTires={vendorTires}
    />
  ) : (
    <CheckCard axle={setup.axle} readings={readings} target={pressures} />
  );
}

/** Omits the generic starting range, which beside a hot reading would be taken for its target. */
function NoTargetCard({
  setup: { axle, tire, bike, isWet },
  readings,
  pressures,
  vendorTires = [{ axle, tire, pressures }],
}: Readonly<PressureAnswerProps & { pressures: MissingPressures }>): ReactNode {
  const { pressure } = useUnits();
  // The limits of a normal rise hold only on a dry track.
  const description = isWet ? null : describeReadings(readings, pressure);
  const hasTire = isTireSelected(tire);
  return (
    <Card
      band={{
        tone: description?.severity ?? 'neutral',
        label: AXLE_LABELS[axle],
        detail: 'No target',
      }}
    >
      <CardSection aria-live="polite">
        {description && (
          <>
            <Text role="heading" variant="headline">
              {description.headline}
            </Text>
            <Text>{description.detail}</Text>
          </>
        )}
        <Text variant="caption" color="textMuted">
          {hasTire || isWet
            ? `${describeMissingCause(pressures)} Ask your tire vendor.`
            : `Choose the ${axle} tire to check this reading against its target.`}
        </Text>
        {hasTire && !isWet && <VendorTargetLink bike={bike} tires={vendorTires} />}
      </CardSection>
    </Card>
  );
}

function getStatus(check: PressureCheck): { tone: Tone; detail: string } {
  if (check.action === 'query') return { tone: 'danger', detail: 'Looks wrong' };
  if (check.isRiseHigh) return { tone: 'warning', detail: 'Large rise' };
  const tone = check.position === 'inside' ? 'success' : 'warning';
  return { tone, detail: POSITION_LABELS[check.position] };
}

interface CheckCardProps {
  axle: Axle;
  readings: PressureReadings;
  target: PressureTarget;
}

function CheckCard({ axle, readings, target }: Readonly<CheckCardProps>): ReactNode {
  const { pressure } = useUnits();
  const check = checkPressure(readings, target);
  const { headline, detail, nextStart } = describePressureCheck(check, readings, target, pressure);
  const reading = formatMeasurement(readings.hotPsi, pressure);
  return (
    <Card band={{ label: AXLE_LABELS[axle], ...getStatus(check) }}>
      <CardSection aria-live="polite">
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
        {check.action !== 'query' && (
          <RangeBar
            domain={{
              min: target.hotPsi - BAR_HALF_SPAN_PSI,
              max: target.hotPsi + BAR_HALF_SPAN_PSI,
            }}
            range={target.hotRange}
            value={readings.hotPsi}
            tone="success"
            summary={`Reading ${reading}, target ${formatHotRange(target, pressure)}`}
            labels={{
              min: formatValue(target.hotRange.min, pressure),
              max: formatValue(target.hotRange.max, pressure),
              value: reading,
            }}
          />
        )}
        {nextStart !== null && <Text variant="bodyBold">{nextStart}</Text>}
      </CardSection>
      <BasisRow text={describeTargetOrigin(target, pressure)}>
        <GuidanceLink axle={axle} target={target} />
      </BasisRow>
    </Card>
  );
}

/** Opens the sources in a sheet, which works from any tab and from inside an editor. */
function GuidanceLink({ axle, target }: Readonly<Omit<CheckCardProps, 'readings'>>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hotBasis = target.kind === 'catalog' ? target.basis.hotPressure : null;
  const targetGuidance: Guidance[] = hotBasis
    ? [{ title: 'This tire’s hot target', text: hotBasis.note, sourceIds: hotBasis.sourceIds }]
    : [];
  return (
    <>
      <TextButton
        label="Sources"
        accessibilityLabel={`Sources for the ${axle} pressure`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Sources" closeLabel="Close" onClose={() => setIsOpen(false)}>
          <ScrollContent>
            {[...targetGuidance, ...PRESSURE_CHECK_GUIDANCE].map((guidance) => (
              <GuidanceCard key={guidance.title} guidance={guidance} />
            ))}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
