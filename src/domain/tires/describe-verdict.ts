import { capitalizeText } from '@/utils/capitalize-text';
import {
  type DisplayUnit,
  formatDegreeDifference,
  formatDegrees,
  formatMeasurement,
  formatRange,
} from '@/utils/units';

import type { Axle } from './axle';
import { PACES } from './pace';
import type { TireCompound, TrackWindow } from './tire-catalog';
import {
  FAILURE_MARGIN_C,
  getWindowDistanceC,
  intersectWindows,
  isBelowMinPace,
  lacksWarmers,
  type VerdictConditions,
} from './verdict';

export interface AxleCompound {
  axle: Axle;
  compound: TireCompound;
}

/** One tire, or a front and a rear that are described together. */
type Tires = readonly AxleCompound[];
type Subject = Axle | 'both';

const SUBJECT_NAMES: Record<Subject, string> = {
  front: 'the front',
  rear: 'the rear',
  both: 'both tires',
};

const GRIP_LOSS_EFFECTS: Record<Subject, string> = {
  front: 'push wide in corners',
  rear: 'spin on corner exits',
  both: 'slide',
};

/** The share of the window, at each of its ends, that is not called mid-window. */
const WINDOW_END_FRACTION = 0.25;

/** Returns the axle whose compound satisfies `predicate`, or "both". */
function getSubject(tires: Tires, predicate: (compound: TireCompound) => boolean): Subject {
  const [first, second] = tires.filter(({ compound }) => predicate(compound));
  return first && !second ? first.axle : 'both';
}

/** Starts a sentence about a need, and names the axle when only one of two tires has it. */
function startNeedSentence(affectedTires: Tires, tires: Tires, isSecondNeed = false): string {
  const [first] = affectedTires;
  if (first && affectedTires.length < tires.length) return `The ${first.axle} needs`;
  return isSecondNeed ? 'It also needs' : 'Needs';
}

function describeWarmers(tires: Tires, conditions: VerdictConditions): string | null {
  const affectedTires = tires.filter(({ compound }) => lacksWarmers(compound, conditions));
  if (affectedTires.length === 0) return null;
  return `${startNeedSentence(affectedTires, tires)} warmers: without them it can lose grip with no warning.`;
}

function describeWetTrack(tires: Tires): string {
  if (tires.some(({ compound }) => compound.type === 'slick')) {
    return 'A slick can’t clear water, so it isn’t safe on a wet track.';
  }
  return tires.every(({ compound }) => compound.minPace === 'novice')
    ? 'Its tread copes with a wet track only at a reduced pace.'
    : 'A race tire has too little tread and heat for a wet track.';
}

function describePace(tires: Tires, conditions: VerdictConditions): string | null {
  const affectedTires = tires.filter(({ compound }) => isBelowMinPace(compound, conditions));
  const minPace = PACES.findLast((pace) =>
    affectedTires.some(({ compound }) => compound.minPace === pace),
  );
  if (!minPace) return null;
  const isSecondNeed = tires.some(({ compound }) => lacksWarmers(compound, conditions));
  return `${startNeedSentence(affectedTires, tires, isSecondNeed)} ${minPace} pace to stay hot, and cools off at ${conditions.pace} pace.`;
}

function formatWindow(tires: Tires, window: TrackWindow, unit: DisplayUnit): string {
  const range = formatRange(window.minTrackC, window.maxTrackC, unit, 0);
  const isEstimated = tires.some(
    ({ compound: { basis } }) =>
      basis.window.kind === 'estimate' || basis.window.estimatedFields.length > 0,
  );
  return isEstimated ? `${range}, estimated` : range;
}

function describeWindowPosition({ minTrackC, maxTrackC }: TrackWindow, trackC: number): string {
  const fraction = (trackC - minTrackC) / (maxTrackC - minTrackC);
  if (fraction < WINDOW_END_FRACTION) return 'at the cold end of its window';
  return fraction > 1 - WINDOW_END_FRACTION ? 'at the hot end of its window' : 'mid-window';
}

function describeFailureLimits(tires: Tires, window: TrackWindow, unit: DisplayUnit): string {
  const tearLimit = formatDegrees(window.minTrackC - FAILURE_MARGIN_C, unit);
  const greaseLimit = formatDegrees(window.maxTrackC + FAILURE_MARGIN_C, unit);
  const coldSubject = getSubject(tires, ({ minTrackC }) => minTrackC === window.minTrackC);
  const hotSubject = getSubject(tires, ({ maxTrackC }) => maxTrackC === window.maxTrackC);
  const secondSubject = hotSubject === coldSubject ? '' : `${SUBJECT_NAMES[hotSubject]} would `;
  return `${capitalizeText(SUBJECT_NAMES[coldSubject])} would tear below ${tearLimit} and ${secondSubject}grease off above ${greaseLimit}.`;
}

function describeOutsideWindow(
  tires: Tires,
  window: TrackWindow,
  trackC: number,
  unit: DisplayUnit,
): string {
  const isCold = trackC < window.minTrackC;
  const distanceC = getWindowDistanceC(window, trackC);
  const difference = formatDegreeDifference(distanceC, unit);
  const position = `${formatMeasurement(trackC, unit, 0)} is ${difference === '0°' ? 'just' : difference} ${isCold ? 'below' : 'above'} its window (${formatWindow(tires, window, unit)}).`;

  if (distanceC > FAILURE_MARGIN_C) {
    const subject = getSubject(tires, (compound) => {
      return getWindowDistanceC(compound, trackC) > FAILURE_MARGIN_C;
    });
    const effect = `${capitalizeText(SUBJECT_NAMES[subject])} will ${isCold ? 'tear' : 'grease off'} and ${GRIP_LOSS_EFFECTS[subject]}.`;
    return `The track is too ${isCold ? 'cold' : 'hot'}: ${position} ${effect}`;
  }

  const subject = getSubject(tires, (tire) => getWindowDistanceC(tire, trackC) === distanceC);
  const name = capitalizeText(SUBJECT_NAMES[subject]);
  if (!isCold) {
    const greaseLimit = formatDegrees(window.maxTrackC + FAILURE_MARGIN_C, unit);
    return `${position} ${name} may fade late in a session, and would grease off above ${greaseLimit}.`;
  }
  const needsWarmers = tires.some(({ compound }) => compound.warmersRequired);
  const effect = needsWarmers ? 'will cool on track and lose grip' : 'will be slow to warm up';
  const tearLimit = formatDegrees(window.minTrackC - FAILURE_MARGIN_C, unit);
  return `${position} ${name} ${effect}, and would tear below ${tearLimit}.`;
}

function describeWindow(
  tires: Tires,
  { trackC, isWet }: VerdictConditions,
  unit: DisplayUnit,
): string {
  const window = intersectWindows(tires.map(({ compound }) => compound));
  if (getWindowDistanceC(window, trackC) > 0) {
    return describeOutsideWindow(tires, window, trackC, unit);
  }
  const range = formatWindow(tires, window, unit);
  if (isWet) return `Its window (${range}) holds only in the dry.`;
  const position = `${formatMeasurement(trackC, unit, 0)} is ${describeWindowPosition(window, trackC)} (${range}).`;
  return `${position} ${describeFailureLimits(tires, window, unit)}`;
}

/** Returns the reason for the verdict of one tire, or for the worse verdict of a front and a rear. */
export function describeVerdict(
  tires: Tires,
  conditions: VerdictConditions,
  temperatureUnit: DisplayUnit,
): string {
  const sentences = [
    describeWarmers(tires, conditions),
    // Advice to ride faster would contradict the advice for a wet track.
    conditions.isWet ? describeWetTrack(tires) : describePace(tires, conditions),
    describeWindow(tires, conditions, temperatureUnit),
  ];
  return sentences.filter((sentence) => sentence !== null).join(' ');
}
