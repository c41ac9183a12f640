import { AXLE_LABELS, AXLES, type Axle } from '@/domain/tires/axle';
import type { TireCompound } from '@/domain/tires/tire-catalog';
import { getTireLabel, type TireSelection } from '@/domain/tires/tire-selection';
import { type DisplayUnit, formatMeasurement } from '@/utils/units';

import type { Session } from './session';
import { ADJUSTERS, formatSuspensionSetting, getAdjusterLabel } from './suspension';

export const AXLE_FIELDS = {
  front: {
    tireId: 'tireFrontId',
    tireName: 'tireFrontName',
    coldPsi: 'coldPsiFront',
    hotPsi: 'hotPsiFront',
  },
  rear: {
    tireId: 'tireRearId',
    tireName: 'tireRearName',
    coldPsi: 'coldPsiRear',
    hotPsi: 'hotPsiRear',
  },
} as const;

type AxleField = (typeof AXLE_FIELDS)[Axle][keyof (typeof AXLE_FIELDS)[Axle]];

export type SessionSettings = Pick<Session, AxleField | 'hasWarmers' | 'suspension'>;

export interface SettingFormats {
  pressureUnit: DisplayUnit;
  compounds: readonly TireCompound[];
}

export interface SettingChange {
  label: string;
  /** The old and the new value: "12 → 10 clicks". */
  text: string;
}

export function getSessionTire(session: Pick<Session, AxleField>, axle: Axle): TireSelection {
  const { tireId, tireName } = AXLE_FIELDS[axle];
  return { compoundId: session[tireId], name: session[tireName] };
}

/** Returns each setting as the rider reads it, by label. A blank setting is null. */
function describeSettings(
  session: SessionSettings,
  { pressureUnit, compounds }: SettingFormats,
): Map<string, string | null> {
  const formatPsi = (psi: number | null): string | null =>
    psi === null || Number.isNaN(psi) ? null : formatMeasurement(psi, pressureUnit);
  const settings = new Map<string, string | null>();
  for (const axle of AXLES) {
    const axleLabel = AXLE_LABELS[axle];
    settings.set(`${axleLabel} tire`, getTireLabel(getSessionTire(session, axle), compounds));
    settings.set(`${axleLabel} cold pressure`, formatPsi(session[AXLE_FIELDS[axle].coldPsi]));
    settings.set(`${axleLabel} hot pressure`, formatPsi(session[AXLE_FIELDS[axle].hotPsi]));
    for (const adjuster of ADJUSTERS) {
      const setting = session.suspension[adjuster.keys[axle]];
      settings.set(getAdjusterLabel(adjuster, axle), setting && formatSuspensionSetting(setting));
    }
  }
  return settings.set('Warmers', session.hasWarmers ? 'On' : 'Off');
}

/** Names a unit that both values share only once. */
function formatChange(oldText: string, newText: string): string {
  const [, oldValue, unit] = /^([\d.]+)( \w+)$/.exec(oldText) ?? [];
  const isSameUnit = oldValue !== undefined && unit !== undefined && newText.endsWith(unit);
  return `${isSameUnit ? oldValue : oldText} → ${newText}`;
}

/** Lists the settings that differ. One that is blank in either session is unknown, not changed. */
export function listSettingChanges(
  previous: SessionSettings,
  session: SessionSettings,
  formats: SettingFormats,
): SettingChange[] {
  const previousSettings = describeSettings(previous, formats);
  return [...describeSettings(session, formats)].flatMap(([label, newText]) => {
    const oldText = previousSettings.get(label);
    return oldText && newText && oldText !== newText
      ? [{ label, text: formatChange(oldText, newText) }]
      : [];
  });
}
