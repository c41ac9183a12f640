const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/**
 * Returns the delay after `failureCount` consecutive failures. It doubles each time, and is
 * shortened at random by up to half, so that phones do not return in step after an outage.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);

  return delayMs * (1 - Math.random() / 2);
}
