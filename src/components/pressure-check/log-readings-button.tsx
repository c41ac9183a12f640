import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { type AdvisedSetup, type AxleSetup, getAxleFields } from '@/domain/journal/advised-setup';
import { isAwaitingReading } from '@/domain/journal/check-session';
import type { Session } from '@/domain/journal/session';
import { AXLE_FIELDS } from '@/domain/journal/session-changes';
import { psiSchema } from '@/domain/records/measurements';
import { useStores } from '@/hooks/use-stores';
import { useWrite } from '@/hooks/use-write';
import { saveSession } from '@/services/save-session';

const readingSchema = psiSchema.nullable();

interface LogReadingsButtonProps {
  setups: readonly AxleSetup[];
  /** The latest session of `today`. */
  session: Session | undefined;
  today: string;
  onLog: (sessionNumber: number) => void;
  onOpenNewSession: (setup: AdvisedSetup) => void;
}

/** Saves the readings to the session that has none yet, or else starts a new session with them. */
export function LogReadingsButton({
  setups,
  session,
  today,
  onLog,
  onOpenNewSession,
}: Readonly<LogReadingsButtonProps>): ReactNode {
  const { journal } = useStores();
  const write = useWrite();
  // Two sessions can have equal readings, so only a later version of the session counts as saved.
  const [initialSession] = useState(session);
  const measured = setups.filter(({ hotPsi }) => hotPsi !== null);
  const isValid = setups
    .flatMap(({ hotPsi, coldPsi }) => [hotPsi, coldPsi])
    .every((psi) => readingSchema.safeParse(psi).success);
  if (measured.length === 0 || !isValid) return null;

  const unsaved = measured.filter(
    ({ axle, hotPsi }) =>
      session === initialSession || session?.[AXLE_FIELDS[axle].hotPsi] !== hotPsi,
  );
  if (session && unsaved.length === 0) {
    return <Banner tone="success" message={`Saved to session ${session.number}.`} />;
  }
  const target =
    session && unsaved.every((setup) => isAwaitingReading(session, setup)) ? session : null;

  function logReadings(): void {
    onLog(target?.number ?? (session?.number ?? 0) + 1);
    if (!target) {
      onOpenNewSession(getAxleFields(setups));
      return;
    }
    const changes = getAxleFields(unsaved);
    void write(
      saveSession(journal, { session: target, isNew: false, changes, laps: undefined, today }),
    );
  }

  return (
    <Button
      label={target ? `Save to session ${target.number}` : 'Log as a new session'}
      variant="secondary"
      onPress={logReadings}
    />
  );
}
