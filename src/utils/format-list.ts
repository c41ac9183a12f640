/** Joins `items` as in a sentence: "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return [leadingItems, items.at(-1)].filter(Boolean).join(' and ');
}
