import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/domain/journal/session';
import { getSessionTire } from '@/domain/journal/session-changes';
import type { TrackDay } from '@/domain/journal/track-day';
import type { Axle } from '@/domain/tires/axle';
import { findCompound } from '@/domain/tires/tire-catalog';
import { getSessionVerdict, type SessionVerdict } from '@/domain/wear/session-verdict';
import {
  findAnalysis,
  getRefreshRequest,
  getTireKey,
  getTireWear,
  type TireWear,
} from '@/domain/wear/tire-wear';
import type { WearPattern } from '@/domain/wear/wear-analysis';
import { getAdviceKey, getWearContext } from '@/domain/wear/wear-context';
import type { Zone } from '@/domain/wear/wear-photo';

import { useDayContext } from './use-day-context';
import { useRecordTables } from './use-records';
import { useStores } from './use-stores';
import { useTireCatalog } from './use-tire-catalog';
import { useTrackForecast } from './use-track-forecast';
import { useWrite } from './use-write';

export interface WearSubject {
  day: TrackDay;
  session: Session;
  tire: Axle;
}

export interface TireWearControls {
  wear: TireWear;
  sessionVerdict: SessionVerdict;
  analyze: () => void;
  retry: () => void;
  /** A null `pattern` returns to the photo's finding. */
  correctZone: (zone: Zone, pattern: WearPattern | null) => void;
}

/** Returns one tire's wear, and requests new suggestions when the session's readings change. */
export function useTireWear({ day, session, tire }: WearSubject): TireWearControls {
  const { analysisQueue, photos, preferences, sync } = useStores();
  const write = useWrite();
  const tables = useRecordTables();
  const { compounds } = useTireCatalog();
  const pressureUnit = useStore(preferences.state, (state) => state.pressureUnit);
  const { uploadStates } = useStore(photos.index.state);
  const sessionTire = { sessionId: session.id, tire };
  const queued = useStore(analysisQueue.queue.state).requestsByTire[getTireKey(sessionTire)];

  const { bike, track } = useDayContext(day);
  const { forecastContext } = useTrackForecast(track);

  const sessionVerdict = getSessionVerdict({
    session,
    day,
    compound: findCompound(compounds, getSessionTire(session, tire).compoundId),
    forecastContext,
    analysis: findAnalysis(tables.wearAnalysis, sessionTire),
  });
  const { verdict } = sessionVerdict;
  const context = getWearContext({
    session,
    axle: tire,
    day,
    bike,
    compounds,
    verdict,
    pressureUnit,
  });
  const wear = getTireWear({ ...sessionTire, tables, context, queued, uploadStates });
  const { request } = wear;

  function syncAfter(queueWrite: Promise<void>): void {
    void write(queueWrite).then(() => sync.syncNow());
  }

  const refreshSuggestions = useEffectEvent(() => {
    const refreshRequest = getRefreshRequest(wear);
    if (refreshRequest) syncAfter(analysisQueue.addRequest(refreshRequest));
  });
  const adviceKey = getAdviceKey(context);
  const hasRequest = wear.latestRequest !== null;
  // A change of the analysis is no trigger, or two phones with different units would never settle.
  useEffect(() => refreshSuggestions(), [adviceKey, pressureUnit, hasRequest]);

  return {
    wear,
    sessionVerdict,
    analyze() {
      if (request) syncAfter(analysisQueue.addRequest(request));
    },
    retry() {
      if (request) syncAfter(analysisQueue.retryRequest(request));
    },
    correctZone(zone, pattern) {
      if (!request) return;
      const corrections = { ...request.corrections, [zone]: pattern };
      syncAfter(analysisQueue.addRequest({ ...request, corrections }));
    },
  };
}
