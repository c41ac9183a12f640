import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { type AxleSetup, getAxleFields } from '@/domain/journal/advised-setup';
import { carryColdPsi } from '@/domain/journal/check-session';
import { getDaySessions } from '@/domain/journal/journal-order';
import type { FittedTire } from '@/domain/tires/advise-fitted-tires';
import { hasFittedTire } from '@/domain/tires/tire-selection';
import { isSetFitted, type TireSet } from '@/domain/tires/tire-set';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { useRecordTables } from '@/hooks/use-records';
import { useRidingConditions } from '@/hooks/use-riding-conditions';
import { useRidingDay } from '@/hooks/use-riding-day';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

/** Starts a session with the tires and cold pressures of `set`, and its day when there is none. */
export function SessionFromAdviceButton({ set }: Readonly<{ set: TireSet }>): ReactNode {
  const setups = [set.front, set.rear].map(({ axle, compoundId, coldPsi }) => ({
    axle,
    tire: { compoundId, name: '' },
    coldPsi,
    hotPsi: null,
  }));
  const { bike } = useRidingConditions();
  const isTireChange = bike !== undefined && hasFittedTire(bike) && !isSetFitted(set, bike);
  return <NewSessionButton verbPhrase={isTireChange ? 'Fit these' : 'Use'} setups={setups} />;
}

/** Does the same for the tires that are on the bike. */
export function SessionFromFittedButton({
  tires,
}: Readonly<{ tires: readonly FittedTire[] }>): ReactNode {
  const setups = tires.map(({ axle, tire, pressures }) => ({
    axle,
    tire,
    coldPsi: pressures.coldPsi,
    hotPsi: null,
  }));
  return <NewSessionButton verbPhrase="Use my tires" setups={setups} />;
}

function NewSessionButton({
  verbPhrase,
  setups,
}: Readonly<{ verbPhrase: string; setups: readonly AxleSetup[] }>): ReactNode {
  const selection = useRidingConditions();
  const { date, now, conditions, weather } = selection;
  const { day, openNewSession } = useRidingDay(selection, date);
  const tables = useRecordTables();
  const { compounds } = useTireCatalog();
  const dayName = date === now.date ? 'today' : formatCalendarDate(date, 'EEEE');

  function startSession(): void {
    const { hasWarmers, pace } = conditions;
    const trackC = weather.isTrackMeasured ? conditions.trackC : null;
    const session = day && getDaySessions(tables, day.id).at(-1);
    const carriedSetups = setups.map((setup) =>
      session ? carryColdPsi(tables, session, setup, compounds) : setup,
    );
    openNewSession({ ...getAxleFields(carriedSetups), hasWarmers, pace, trackC });
  }

  return (
    <Button
      label={`${verbPhrase} for ${dayName}’s session`}
      variant="secondary"
      onPress={startSession}
    />
  );
}
