import { isColdDay } from '@/domain/tires/riding-conditions';

import type { TrackWeather } from './track-weather';

const HOT_AMBIENT_C = 32;

export type Sky = 'cold' | 'clear' | 'hot' | 'overcast' | 'wet';

export const SKY_LABELS: Record<Sky, string> = {
  cold: 'Cold',
  clear: 'Clear',
  hot: 'Hot',
  overcast: 'Cloudy',
  wet: 'Wet',
};

/** Returns the one feature of the weather that matters most to a tire. */
export function getSky(weather: Pick<TrackWeather, 'ambientC' | 'isClear' | 'isWet'>): Sky {
  if (weather.isWet) return 'wet';
  if (isColdDay(weather)) return 'cold';
  if (weather.ambientC >= HOT_AMBIENT_C) return 'hot';
  return weather.isClear ? 'clear' : 'overcast';
}
