import { MAX_LAP_COUNT } from './lap-list';
import { formatLapTime, isLapTimeInRange, parseLapTime } from './lap-time';

/** The times of every lap in the text, or none of them and the reason. */
export interface LapEntry {
  timesMs: number[];
  error?: string;
}

const MAX_ENTRY_LENGTH = MAX_LAP_COUNT * 'Lap 500: 10:00.000, '.length;
const MAX_QUOTED_LENGTH = 16;
const LAP_COUNT_ERROR = `A session holds up to ${MAX_LAP_COUNT} laps.`;

/** The numbering of a pasted list: "Lap 3:", "L3", "3." or "3)". */
const LAP_NUMBER_PATTERN = /(?:^|\s)(?:(?:lap ?|l)\d{1,3}[:.)]?|\d\d?[.)])(?=\s+\d)/gi;

/** A comma separates two laps unless it is the decimal comma of one. */
function splitLapTexts(text: string): string[] {
  return text
    .replaceAll(LAP_NUMBER_PATTERN, ' ')
    .replaceAll(/ ?: ?/g, ':')
    .split(/[\s;]+/)
    .map((word) => word.replace(/,$/, ''))
    .flatMap((word) => (parseLapTime(word) === null ? word.split(',') : [word]))
    .filter((word) => word !== '');
}

function rejectEntry(error: string): LapEntry {
  return { timesMs: [], error };
}

/** Reads one typed lap time or a pasted list, for a session that has `lapCount` laps already. */
export function parseLapEntry(text: string, lapCount: number): LapEntry {
  if (text.length > MAX_ENTRY_LENGTH) return rejectEntry(LAP_COUNT_ERROR);
  const timesMs: number[] = [];
  for (const lapText of splitLapTexts(text)) {
    const timeMs = parseLapTime(lapText);
    const quotedText = `“${lapText.slice(0, MAX_QUOTED_LENGTH)}”`;
    if (timeMs === null) {
      return rejectEntry(`${quotedText} isn’t a lap time. Type it like 1.52.3 or 152300.`);
    }
    if (!isLapTimeInRange(timeMs)) {
      return rejectEntry(
        `A lap takes from 30 seconds to 10 minutes, and ${quotedText} is ${formatLapTime(timeMs)}.`,
      );
    }
    timesMs.push(timeMs);
  }
  return lapCount + timesMs.length > MAX_LAP_COUNT ? rejectEntry(LAP_COUNT_ERROR) : { timesMs };
}
