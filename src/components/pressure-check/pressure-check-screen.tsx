import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GaugeDrawing } from '@/components/drawings/gauge-drawing';
import { MissingWarmersBanner } from '@/components/tires/missing-warmers-banner';
import { TireField } from '@/components/tires/tire-field';
import { VendorTargetLink } from '@/components/tires/vendor-target-link';
import { Banner } from '@/components/ui/banner';
import { Card, CardSection } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/layout';
import { DetailScreen } from '@/components/ui/screen';
import { FormContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { TextButton } from '@/components/ui/text-button';
import { type Bike, getBikeShortName } from '@/domain/garage/bike';
import { getDaySessions } from '@/domain/journal/journal-order';
import { type Axle, AXLES, getOtherAxle } from '@/domain/tires/axle';
import { getTirePressures } from '@/domain/tires/calculate-pressures';
import {
  getFittedTire,
  getFittedTireFields,
  isSameTire,
  isTireSelected,
  type TireSelection,
} from '@/domain/tires/tire-selection';
import { useRecordTables } from '@/hooks/use-records';
import { useRidingConditions } from '@/hooks/use-riding-conditions';
import { useRidingDay } from '@/hooks/use-riding-day';
import { useStores } from '@/hooks/use-stores';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useWrite } from '@/hooks/use-write';

import { LogReadingsButton } from './log-readings-button';
import { PressureAnswer } from './pressure-answer';
import { ReadingFields } from './reading-fields';
import { usePressureCheckForm } from './use-pressure-check-form';

export function PressureCheckScreen(): ReactNode {
  const selection = useRidingConditions();
  const { bike, conditions, date, now } = selection;
  const { day, openNewSession } = useRidingDay(selection, now.date);
  const tables = useRecordTables();
  const session = day && getDaySessions(tables, day.id).at(-1);
  const { compounds } = useTireCatalog();
  const form = usePressureCheckForm(bike, session);
  const { isWet } = conditions;
  const { hasWarmers } = session ?? conditions;
  const axles = AXLES.map((axle) => {
    const setup = { axle, tire: form.tires[axle], bike, hasWarmers, isWet };
    const pressures = getTirePressures(setup, compounds);
    return { ...setup, pressures, readings: form.getCompleteReadings(axle) };
  });
  const axlesWithTire = axles.filter(({ tire }) => isTireSelected(tire));

  return (
    <DetailScreen title="Pressure check" backLabel="Tires" backHref="/">
      <FormContent>
        {isWet && (
          <Banner
            tone="warning"
            title="Wet track is on"
            message="Outlap’s targets are for a dry track, so ask your tire vendor. Once it’s dry, turn off Wet track on the Tires tab."
          />
        )}
        <Card>
          <CardSection>
            <Row isWrapping align="stretch" gap="md">
              {axles.map(({ axle, pressures, readings: completeReadings }) => (
                <ReadingFields
                  key={axle}
                  axle={axle}
                  pressures={pressures}
                  readings={form.readings[axle]}
                  completeReadings={completeReadings}
                  coldHint={form.getColdHint(axle)}
                  onChange={(readings) => form.setReadings(axle, readings)}
                  onFocus={(field) => form.setFocusedField({ axle, field })}
                  onBlur={() => form.setFocusedField(null)}
                />
              ))}
            </Row>
          </CardSection>
        </Card>
        <MissingWarmersBanner getTire={(axle) => form.tires[axle]} hasWarmers={hasWarmers} />
        {axles.map(
          (setup) =>
            setup.readings &&
            !isWet && (
              <PressureAnswer
                key={setup.axle}
                setup={setup}
                readings={setup.readings}
                vendorTires={axlesWithTire}
              />
            ),
        )}
        {bike && (day !== undefined || date === now.date) && (
          <LogReadingsButton
            setups={AXLES.map((axle) => ({ axle, tire: form.tires[axle], ...form.readings[axle] }))}
            session={session}
            today={now.date}
            onLog={form.freezeReadings}
            onOpenNewSession={openNewSession}
          />
        )}
        <SectionHeading title="Your tires" detail={bike && getBikeShortName(bike)} />
        <Card>
          {AXLES.map((axle) => (
            <TireField
              key={axle}
              axle={axle}
              value={form.tires[axle]}
              otherTire={form.tires[getOtherAxle(axle)]}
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
            message={`Type what the gauge says, after at least ${hasWarmers ? 'two' : 'four'} laps. You’ll see whether to keep it, add air or let some out, and where to start next time.`}
          />
        )}
      </FormContent>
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
  return (
    <TextButton
      label={`Save as fitted to your ${getBikeShortName(bike)}`}
      onPress={() => void write(journal.update('bike', bike.id, getFittedTireFields(tires)))}
    />
  );
}

const styles = StyleSheet.create({
  links: { paddingVertical: 0, gap: 0 },
});
