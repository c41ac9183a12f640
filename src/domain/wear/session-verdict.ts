import type { Session } from '@/domain/journal/session';
import type { TrackDay } from '@/domain/journal/track-day';
import type { TireCompound } from '@/domain/tires/tire-catalog';
import { getVerdict } from '@/domain/tires/verdict';
import { getLocalTime } from '@/domain/tracks/local-time';
import { type ForecastContext, getForecastWeather } from '@/domain/weather/track-weather';
import { type DisplayUnit, formatMeasurement } from '@/utils/units';

import type { WearAnalysis, WearContext } from './wear-analysis';

interface TrackTemperature {
  source: 'session' | 'forecast' | 'day';
  trackC: number;
}

export interface SessionVerdict {
  verdict: WearContext['verdict'];
  /** What the verdict rests on. It is null when there is none. */
  basis: TrackTemperature | { source: 'analysis' } | null;
}

interface SessionVerdictInputs {
  session: Session;
  day: TrackDay;
  compound: TireCompound | undefined;
  /** The forecast that this phone has stored for the day's track. */
  forecastContext: ForecastContext | null;
  analysis: WearAnalysis | undefined;
}

function isDayMeasured({ trackC, isTrackCEstimated }: TrackDay): boolean {
  return trackC !== null && !isTrackCEstimated;
}

/** A reading takes precedence over the forecast for the session's hour, and that over the day's estimate. */
function findTrackTemperature({
  session,
  day,
  forecastContext,
}: SessionVerdictInputs): TrackTemperature | null {
  if (session.trackC !== null) return { source: 'session', trackC: session.trackC };
  if (forecastContext && !isDayMeasured(day)) {
    const startTime = getLocalTime(Date.parse(session.startTime), forecastContext.timeZone);
    const weather = getForecastWeather(forecastContext, startTime);
    if (weather) return { source: 'forecast', trackC: weather.trackC };
  }
  return day.trackC === null ? null : { source: 'day', trackC: day.trackC };
}

/**
 * Rates `compound` for the session's conditions. A forecast is not synced and expires, so a phone
 * with neither a reading nor a forecast keeps the verdict of an analysis made since the last edit.
 */
export function getSessionVerdict(inputs: SessionVerdictInputs): SessionVerdict {
  const { session, day, compound, analysis } = inputs;
  if (!compound) return { verdict: 'unknown', basis: null };
  const { hasWarmers, pace } = session;
  const basis = findTrackTemperature(inputs);
  const verdict = basis
    ? getVerdict(compound, { trackC: basis.trackC, hasWarmers, isWet: day.isWet, pace })
    : 'unknown';

  const isFallback = basis === null || (basis.source === 'day' && day.isTrackCEstimated);
  const isAnalysisCurrent =
    analysis !== undefined &&
    [session, day].every(
      ({ updatedAt }) => Date.parse(updatedAt) <= Date.parse(analysis.updatedAt),
    );
  return isFallback && isAnalysisCurrent && analysis.context.verdict !== verdict
    ? { verdict: analysis.context.verdict, basis: { source: 'analysis' } }
    : { verdict, basis };
}

/** Says what stands in for the session's own track temperature, or returns null if nothing does. */
export function describeVerdictBasis({ basis }: SessionVerdict, unit: DisplayUnit): string | null {
  if (basis === null || basis.source === 'session') return null;
  const opening = 'This session has no track temperature, so advice on the compound rests on';
  if (basis.source === 'analysis') return `${opening} an estimate from when it was analyzed.`;
  const temperature = formatMeasurement(basis.trackC, unit, 0);
  return basis.source === 'forecast'
    ? `${opening} the forecast for its hour: about ${temperature}.`
    : `${opening} the day’s ${temperature}, which may be from another hour.`;
}
