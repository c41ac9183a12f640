import { formatMods } from '@/domain/garage/mods';
import { formatCount } from '@/utils/format-count';
import { formatList } from '@/utils/format-list';

import type { LimitingMod } from './limiting-mods';
import type { RaceClass } from './race-class';

const PREVIEW_CLASS_COUNT = 2;

export function formatClassCount(classes: readonly RaceClass[]): string {
  return formatCount(classes.length, 'class', 'classes');
}

function formatClassPreview(classes: readonly RaceClass[]): string {
  const names = classes.slice(0, PREVIEW_CLASS_COUNT).map(({ name }) => name);
  const remainingCount = classes.length - names.length;
  return formatList(remainingCount === 0 ? names : [...names, `${remainingCount} more`]);
}

/** Returns one line for each way in which the mod limits the bike. */
export function describeLimitingMod({
  classes,
  outOfRangeClasses,
  sharedClassCount,
  otherMods,
}: LimitingMod): string[] {
  const isEveryClassShared = sharedClassCount === classes.length + outOfRangeClasses.length;
  const sharedScope = isEveryClassShared
    ? ''
    : ` in ${formatCount(sharedClassCount, 'class', 'classes')}`;
  return [
    classes.length > 0 && formatClassPreview(classes),
    outOfRangeClasses.length > 0 &&
      `The new size also rules out ${formatClassCount(outOfRangeClasses)}.`,
    sharedClassCount > 0 &&
      `Removing only this isn’t enough${sharedScope}. Also in the way: ${formatMods(otherMods)}.`,
  ].filter((line) => line !== false);
}
