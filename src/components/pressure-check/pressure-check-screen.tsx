import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GaugeDrawing } from '@/components/drawings/gauge-drawing';
import { TireField } from '@/components/tires/tire-field';
import { VendorTargetLink } from '@/components/tires/vendor-target-link';
import { Banner } from '@/components/ui/banner';
import { Card, CardSection } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/layout';
import { DetailScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { TextButton } from '@/components/ui/text-button';
import { type Bike, getBikeShortName } from '@/domain/garage/bike';
import { type Axle, AXLES } from '@/domain/tires/axle';
import { getTirePressures } from '@/domain/tires/calculate-pressures';
import {
  getFittedTire,
  isSameTire,
  isTireSelected,
  type TireSelection,
} from '@/domain/tires/tire-selection';
import { useRidingConditions } from '@/hooks/use-riding-conditions';
import { useStores } from '@/hooks/use-stores';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useWrite } from '@/hooks/use-write';

import { PressureAnswer } from './pressure-answer';
import { ReadingFields } from './reading-fields';
import { usePressureCheckForm } from './use-pressure-check-form';

export function PressureCheckScreen(): ReactNode {
  const { bike, conditions } = useRidingConditions();
  const { compounds } = useTireCatalog();
  const form = usePressureCheckForm(bike);
  const { hasWarmers, isWet } = conditions;
  const axles = AXLES.map((axle) => {
    const setup = { axle, tire: form.tires[axle], bike, hasWarmers, isWet };
    const pressures = getTirePressures(setup, compounds);
    return { ...setup, pressures, readings: form.getCompleteReadings(axle) };
  });
  const axlesWithTire = axles.filter(({ tire }) => isTireSelected(tire));

  return (
    <DetailScreen title="Pressure check" backLabel="Tires" backHref="/">
      <ScrollContent>
        {isWet && (
          <Banner
            tone="warning"
            title="Wet track is on"
            message="Outlap’s targets are for a dry track, so ask your tire vendor. Once it’s dry, turn off Wet track on the Tires tab."
          />
        )}
        <Card>
          <CardSection>
            <Row align="flex-start" gap="md">
              {axles.map(({ axle, pressures, readings: completeReadings }) => (
                <ReadingFields
                  key={axle}
                  axle={axle}
                  pressures={pressures}
                  readings={form.readings[axle]}
                  completeReadings={completeReadings}
                  onChange={(readings) => form.setReadings(axle, readings)}
                  onFocus={(field) => form.setFocusedField({ axle, field })}
                  onBlur={() => form.setFocusedField(null)}
                />
              ))}
            </Row>
          </CardSection>
        </Card>
        {axles.map(
          (setup) =>
            setup.readings &&
            !isWet && <PressureAnswer key={setup.axle} setup={setup} readings={setup.readings} />,
        )}
        <SectionHeading title="Your tires" detail={bike && getBikeShortName(bike)} />
        <Card>
          {AXLES.map((axle) => (
            <TireField
              key={axle}
              axle={axle}
              value={form.tires[axle]}
              onChange={(tire) => form.setTire(axle, tire)}
            />
          ))}
          {axlesWithTire.length > 0 && !isWet && (
            <CardSection style={styles.links}>
              <VendorTargetLink bike={bike} tires={axlesWithTire} />
              {bike && <SaveFittedTiresLink bike={bike} tires={form.tires} />}
            </CardSection>
          )}
        </Card>
        {axles.every(({ readings }) => readings === null) && (
          <EmptyState
            drawing={<GaugeDrawing />}
            title="Just came in?"
            message="Type what the gauge says, after at least two laps. You’ll see whether to keep it, add air or let some out, and where to start next time."
          />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}

interface SaveFittedTiresLinkProps {
  bike: Bike;
  tires: Record<Axle, TireSelection>;
}

/** Offers to save `tires` on the bike when they differ from the fitted ones. */
function SaveFittedTiresLink({ bike, tires }: Readonly<SaveFittedTiresLinkProps>): ReactNode {
  const { journal } = useStores();
  const write = useWrite();
  if (AXLES.every((axle) => isSameTire(tires[axle], getFittedTire(bike, axle)))) return null;
  const changes = {
    fittedTireFrontId: tires.front.compoundId,
    fittedTireFrontName: tires.front.name,
    fittedTireRearId: tires.rear.compoundId,
    fittedTireRearName: tires.rear.name,
  };
  return (
    <TextButton
      label={`Save as fitted to your ${getBikeShortName(bike)}`}
      onPress={() => void write(journal.update('bike', bike.id, changes))}
    />
  );
}

const styles = StyleSheet.create({
  links: { paddingVertical: 0, gap: 0 },
});
