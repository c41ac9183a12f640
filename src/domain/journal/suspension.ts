import { AXLE_LABELS, type Axle } from '@/domain/tires/axle';
import { formatCount } from '@/utils/format-count';

import type { Suspension } from './session';

export type SuspensionKey = keyof Suspension;
export type SuspensionSetting = NonNullable<Suspension[SuspensionKey]>;
export type SuspensionUnit = SuspensionSetting['unit'];

export interface Adjuster {
  name: string;
  keys: Record<Axle, SuspensionKey>;
}

export const ADJUSTERS: readonly Adjuster[] = [
  { name: 'Preload', keys: { front: 'fPreload', rear: 'rPreload' } },
  { name: 'Compression', keys: { front: 'fComp', rear: 'rComp' } },
  { name: 'Rebound', keys: { front: 'fReb', rear: 'rReb' } },
];

const SINGULAR_UNITS: Record<SuspensionUnit, string> = { clicks: 'click', turns: 'turn' };

/** Returns "Rear rebound". */
export function getAdjusterLabel(adjuster: Adjuster, axle: Axle): string {
  return `${AXLE_LABELS[axle]} ${adjuster.name.toLowerCase()}`;
}

/** Returns "12 clicks" or "1 turn". */
export function formatSuspensionSetting({ value, unit }: SuspensionSetting): string {
  return formatCount(value, SINGULAR_UNITS[unit]);
}

export function mapSuspension<Value>(
  getValue: (key: SuspensionKey) => Value,
): Record<SuspensionKey, Value> {
  return {
    fPreload: getValue('fPreload'),
    fComp: getValue('fComp'),
    fReb: getValue('fReb'),
    rPreload: getValue('rPreload'),
    rComp: getValue('rComp'),
    rReb: getValue('rReb'),
  };
}
