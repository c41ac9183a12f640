import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Text } from '@/components/ui/text';
import { getBikeTireChanges } from '@/domain/journal/tire-changes';
import type { TrackDay } from '@/domain/journal/track-day';
import { getLocalTime } from '@/domain/tracks/local-time';
import { useDayContext } from '@/hooks/use-day-context';
import { useNow } from '@/hooks/use-now';
import { useRecordTables } from '@/hooks/use-records';
import type { SessionForm } from '@/hooks/use-session-form';

interface FittedTiresNoteProps {
  form: SessionForm;
  day: TrackDay;
  sessionId: string;
}

/** Says so when saving the form will change the bike's fitted tires. */
export function FittedTiresNote({
  form,
  day,
  sessionId,
}: Readonly<FittedTiresNoteProps>): ReactNode {
  const tables = useRecordTables();
  const { bikeName, timeZone } = useDayContext(day);
  const today = getLocalTime(useNow(), timeZone).date;
  const session = useWatch({
    control: form.control,
    compute: (values) => ({ ...values, id: sessionId }),
  });
  if (!getBikeTireChanges(tables, { day, session, today })) return null;
  return (
    <Text variant="caption" color="textMuted">
      Saving also updates the tires on your {bikeName}.
    </Text>
  );
}
