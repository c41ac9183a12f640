/** Returns an instant after `previousUpdatedAt`, so that an edit on a slow clock still wins. */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, nowMs: number): string {
  const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
