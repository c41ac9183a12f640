import type { z } from 'zod';

import type { Axle } from '@/domain/tires/axle';
import type { TireSelection } from '@/domain/tires/tire-selection';
import { parseJson } from '@/utils/parse-json';

import { sessionSchema } from './session';
import { AXLE_FIELDS } from './session-changes';

const advisedSetupSchema = sessionSchema
  .pick({
    tireFrontId: true,
    tireFrontName: true,
    tireRearId: true,
    tireRearName: true,
    coldPsiFront: true,
    coldPsiRear: true,
    hotPsiFront: true,
    hotPsiRear: true,
    hasWarmers: true,
    pace: true,
    trackC: true,
  })
  .partial();

/** What the tire advice or the pressure check hands to a session. */
export type AdvisedSetup = z.infer<typeof advisedSetupSchema>;

export interface AxleSetup {
  axle: Axle;
  tire: TireSelection;
  coldPsi: number | null;
  /** A gauge reading, never a target. */
  hotPsi: number | null;
}

/** Returns the session fields of `setups`, and none for an axle that is not among them. */
export function getAxleFields(setups: readonly AxleSetup[]): AdvisedSetup {
  const fields: AdvisedSetup = {};
  for (const { axle, tire, coldPsi, hotPsi } of setups) {
    const names = AXLE_FIELDS[axle];
    fields[names.tireId] = tire.compoundId;
    fields[names.tireName] = tire.name;
    fields[names.coldPsi] = coldPsi;
    fields[names.hotPsi] = hotPsi;
  }
  return fields;
}

/** Reads the JSON of a route parameter. Returns undefined when it is absent or invalid. */
export function decodeAdvisedSetup(parameter = ''): AdvisedSetup | undefined {
  return advisedSetupSchema.safeParse(parseJson(parameter)).data;
}
