import { useEffect, useState } from 'react';

import type { Session } from '@/domain/journal/session';
import { getRecordingId } from '@/domain/laps/device-session';
import type { TraceResult } from '@/services/traces/trace-store';

import { useAccount } from './use-account';
import { useIsOnline } from './use-is-online';
import { useStores } from './use-stores';

type TraceState = TraceResult | { status: 'loading' };

interface Attempt {
  traceKey: string;
  conditionKey: string;
  result: TraceResult;
}

/**
 * Loads the session's trace. After a failure it tries again when the connection or the sign-in
 * changes, and on `retry`. Without a recorded session it stays loading.
 */
export function useTrace(session: Session | undefined): [state: TraceState, retry: () => void] {
  const { traces } = useStores();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const conditionKey = [useIsOnline(), useAccount().status].join('/');
  const sessionId = session?.id;
  const recordingId = session ? getRecordingId(session) : null;
  const traceKey = [sessionId, recordingId].join('/');
  const isSettled =
    attempt?.traceKey === traceKey &&
    (attempt.result.status === 'loaded' || attempt.conditionKey === conditionKey);

  useEffect(() => {
    if (isSettled || sessionId === undefined || recordingId === null) return;
    let isCurrent = true;
    void traces.getTrace(sessionId, recordingId).then((result) => {
      if (isCurrent) setAttempt({ traceKey, conditionKey, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [traces, isSettled, sessionId, recordingId, traceKey, conditionKey]);

  return [isSettled ? attempt.result : { status: 'loading' }, () => setAttempt(null)];
}
