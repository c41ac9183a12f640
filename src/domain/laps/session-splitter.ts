import type { GpsFix } from '@/domain/traces/trace-point';

import { MIN_CROSSING_SPEED_KMH } from './find-crossings';

/** A session ends after this long without riding, whether or not the logger kept recording. */
const SESSION_BREAK_MS = 300_000;

/** Anything shorter is a move within the paddock. */
const MIN_SESSION_MS = 60_000;

/**
 * Splits a logger's stream of fixes into sessions. A session runs from its first fix at riding
 * speed to its last, so its start time does not depend on how much of the memory has been read.
 */
export class SessionSplitter {
  /** The sessions that have ended, in recording order. */
  readonly sessions: GpsFix[][] = [];

  private fixes: GpsFix[] = [];
  private riddenFixCount = 0;
  private lastRiddenMs = 0;

  addFix(fix: GpsFix): void {
    if (Math.abs(fix.t - this.lastRiddenMs) > SESSION_BREAK_MS) this.endSession();
    const isRiding = fix.speedKmh >= MIN_CROSSING_SPEED_KMH;
    if (isRiding || this.fixes.length > 0) this.fixes.push(fix);
    if (isRiding) {
      this.riddenFixCount = this.fixes.length;
      this.lastRiddenMs = fix.t;
    }
  }

  /** Tells whether a fix at `nowMs` would still extend the session that has not ended. */
  canSessionContinue(nowMs: number): boolean {
    return this.fixes.length > 0 && nowMs - this.lastRiddenMs <= SESSION_BREAK_MS;
  }

  endSession(): void {
    const [firstFix] = this.fixes;
    if (!firstFix) return;
    if (this.lastRiddenMs - firstFix.t >= MIN_SESSION_MS) {
      this.sessions.push(this.fixes.slice(0, this.riddenFixCount));
    }
    this.fixes = [];
  }
}
