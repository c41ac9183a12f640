import type { z } from 'zod';

import type { RidingConditions } from '@/domain/tires/riding-conditions';
import type { TireSet } from '@/domain/tires/tire-set';
import { parseJson } from '@/utils/parse-json';

import { sessionSchema } from './session';

const advisedSetupSchema = sessionSchema.pick({
  tireFrontId: true,
  tireFrontName: true,
  tireRearId: true,
  tireRearName: true,
  coldPsiFront: true,
  coldPsiRear: true,
  hasWarmers: true,
  pace: true,
  trackC: true,
});

/** What the tire advice hands to a new session. */
export type AdvisedSetup = z.infer<typeof advisedSetupSchema>;

/** Returns the setup as a route parameter. Only a measured track temperature goes with it. */
export function encodeAdvisedSetup(
  { front, rear }: TireSet,
  { hasWarmers, pace, trackC }: RidingConditions,
  isTrackMeasured: boolean,
): string {
  return JSON.stringify({
    tireFrontId: front.compoundId,
    tireFrontName: '',
    tireRearId: rear.compoundId,
    tireRearName: '',
    coldPsiFront: front.coldPsi,
    coldPsiRear: rear.coldPsi,
    hasWarmers,
    pace,
    trackC: isTrackMeasured ? trackC : null,
  } satisfies AdvisedSetup);
}

/** Returns undefined when `parameter` is absent or invalid. */
export function decodeAdvisedSetup(parameter = ''): AdvisedSetup | undefined {
  return advisedSetupSchema.safeParse(parseJson(parameter)).data;
}
