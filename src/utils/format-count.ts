/** Returns the count with its noun: "1 lap", "8 laps", "2 classes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
