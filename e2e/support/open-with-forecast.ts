import type { Page } from '@playwright/test';

import type { AdviceInputs } from '@/domain/weather/advice-inputs';
import type { Weather } from '@/domain/weather/forecast';
import { buildForecast } from '@test/build-forecast';
import { buildBike } from '@test/build-records';

import { openApp } from './open-app';

const WARMEST_HOUR = 15;

/** From Saturday, May 8, 2027: clear, a cold morning, rain, hot, cloudy, a wet morning, cold. */
const WEEK = [
  { lowC: 12, highC: 24, clear: true, rainEndHour: 0 },
  { lowC: 0, highC: 19, clear: true, rainEndHour: 0 },
  { lowC: 11, highC: 16, clear: false, rainEndHour: 24 },
  { lowC: 22, highC: 44, clear: true, rainEndHour: 0 },
  { lowC: 13, highC: 20, clear: false, rainEndHour: 0 },
  { lowC: 10, highC: 23, clear: true, rainEndHour: 10 },
  { lowC: -2, highC: 9, clear: true, rainEndHour: 0 },
];

function getHour(hour: number, dayOffset: number): Partial<Weather> {
  const day = WEEK[dayOffset];
  if (!day) return {};
  const warmth = (1 + Math.cos(((hour - WARMEST_HOUR) / 12) * Math.PI)) / 2;
  const rain = hour < day.rainEndHour;
  return { ambientC: day.lowC + (day.highC - day.lowC) * warmth, clear: day.clear && !rain, rain };
}

/** Opens `url` at Thunderhill East at noon on May 8, 2027, with a week's forecast stored. */
export async function openWithForecast(
  page: Page,
  url: string,
  inputs: Partial<AdviceInputs> = {},
): Promise<void> {
  await page.clock.setFixedTime('2027-05-08T12:00:00-07:00');
  await openApp(page, url, {
    records: { bike: [buildBike({ color: 'red' })] },
    values: {
      'advice-inputs': {
        trackId: 'thunderhill-east',
        hasWarmers: true,
        pace: 'advanced',
        ...inputs,
      },
      forecasts: { forecasts: [buildForecast({ getHour })] },
    },
  });
}
