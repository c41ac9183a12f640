import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { describeSessionConditions } from '@/domain/journal/describe-conditions';
import { formatLapTime } from '@/domain/journal/lap-time';
import { findBestAtTrack } from '@/domain/journal/personal-bests';
import { formatDateWithYear } from '@/domain/tracks/local-time';
import { DIRECTION_LABELS } from '@/domain/tracks/track';
import { useRecordTables } from '@/hooks/use-records';
import { useRidingConditions } from '@/hooks/use-riding-conditions';
import { useUnits } from '@/hooks/use-units';

import { getDayHref, getSessionHref } from './journal-links';
import { LoggedTires } from './logged-tires';

/** The setup of the selected bike's best session at the selected track, when there is one. */
export function LastTimeHere(): ReactNode {
  const tables = useRecordTables();
  const { temperature } = useUnits();
  const { bike, track } = useRidingConditions();
  const best = bike && track && findBestAtTrack(tables, track.id, bike.id);
  if (!best) return null;
  const { day, session } = best;

  // The day goes on the Journal tab's stack first, so that Back leads to it.
  function openSession(): void {
    router.navigate(getDayHref(day.id), { withAnchor: true });
    router.push(getSessionHref(session.id));
  }

  return (
    <>
      <SectionHeading
        title="Last time here"
        detail={track.runsBothDirections ? DIRECTION_LABELS[day.direction] : undefined}
      />
      <Card
        band={{ tone: 'bestLap', label: 'Your best session', detail: formatLapTime(best.timeMs) }}
      >
        <LoggedTires session={session} />
        <ListRow
          title={`Session ${session.number} · ${formatDateWithYear(day.date)}`}
          titleVariant="bodyBold"
          titleColor="link"
          subtitle={describeSessionConditions(day, session, temperature)}
          icon="forward"
          onPress={openSession}
        />
      </Card>
    </>
  );
}
