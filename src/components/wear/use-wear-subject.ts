import { useLocalSearchParams } from 'expo-router';

import { AXLES } from '@/domain/tires/axle';
import { useRecordTables } from '@/hooks/use-records';
import type { WearSubject } from '@/hooks/use-tire-wear';

/** Resolves the route's `sessionId` and `tire`. Is null when either is missing or unknown. */
export function useWearSubject(): WearSubject | null {
  const params = useLocalSearchParams<{ sessionId?: string; tire?: string }>();
  const tables = useRecordTables();
  const session = tables.session.get(params.sessionId ?? '');
  const day = session && tables.trackDay.get(session.trackDayId);
  const tire = AXLES.find((axle) => axle === params.tire);
  return session && day && tire ? { day, session, tire } : null;
}
