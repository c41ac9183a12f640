import { formatList } from '@/utils/format-list';

export const MODS = [
  'exhaust',
  'ecu_flash',
  'engine_internals',
  'displacement_change',
  'bodywork',
  'suspension',
  'quickshifter',
  'wheels',
  'forced_induction',
  'swingarm',
] as const;

export type Mod = (typeof MODS)[number];

export const MOD_LABELS: Record<Mod, string> = {
  exhaust: 'Exhaust',
  ecu_flash: 'ECU flash',
  engine_internals: 'Engine internals',
  displacement_change: 'Displacement change',
  bodywork: 'Bodywork',
  suspension: 'Suspension',
  quickshifter: 'Quickshifter',
  wheels: 'Aftermarket wheels',
  forced_induction: 'Forced induction',
  swingarm: 'Swingarm',
};

/** Adds `mod` to `mods` or removes it, and returns the result in checklist order. */
export function toggleMod(mods: readonly Mod[], mod: Mod): Mod[] {
  return MODS.filter((candidate) => mods.includes(candidate) !== (candidate === mod));
}

/** Lists `mods` for the middle of a sentence: "ECU flash and aftermarket wheels". */
export function formatMods(mods: readonly Mod[]): string {
  return formatList(
    mods.map((mod) => (mod === 'ecu_flash' ? MOD_LABELS[mod] : MOD_LABELS[mod].toLowerCase())),
  );
}
