/** Returns the fields of `edited` that differ from `original`. Both hold only JSON values. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedKeys = (Object.keys(edited) as (keyof Fields)[]).filter(
    (key) => JSON.stringify(edited[key]) !== JSON.stringify(original[key]),
  );
  return Object.fromEntries(changedKeys.map((key) => [key, edited[key]])) as Partial<Fields>;
}
