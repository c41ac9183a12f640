import { type DisplayUnit, formatRange } from '@/utils/units';

import { describeHours, type RidingHour } from './riding-hours';
import { getSky, type Sky, SKY_LABELS } from './sky';

export interface DayOutlook {
  sky: Sky;
  /** The air temperature's range and the sky: "54–79°F · Wet before 10 AM". */
  summary: string;
}

/** Summarizes a day by its warmest hour, its usual sky and any rain. `hours` is not empty. */
export function getDayOutlook(hours: readonly RidingHour[], unit: DisplayUnit): DayOutlook {
  const temperaturesC = hours.map(({ ambientC }) => ambientC);
  const highC = Math.max(...temperaturesC);
  const wetHours = hours.filter(({ isWet }) => isWet).map(({ hour }) => hour);
  const sky = getSky({
    ambientC: highC,
    isClear: hours.filter(({ isClear }) => isClear).length >= hours.length / 2,
    isWet: wetHours.length > 0,
  });
  const skyText = `${SKY_LABELS[sky]} ${describeHours(wetHours)}`.trim();
  return {
    sky,
    summary: `${formatRange(Math.min(...temperaturesC), highC, unit, 0)} · ${skyText}`,
  };
}
