import { formatCount } from '@/utils/format-count';
import { formatList } from '@/utils/format-list';

import { RECORD_KINDS, type RecordKind } from './record-kinds';

/** The kinds that riders count. The others, such as laps, are parts of a session to them. */
const KIND_NOUNS: Partial<Record<RecordKind, string>> = {
  bike: 'bike',
  customTrack: 'custom track',
  trackDay: 'track day',
  session: 'session',
};

export function getKindNoun(kind: RecordKind): string {
  return KIND_NOUNS[kind] ?? 'session detail';
}

/** Returns "2 bikes, 1 track day and 6 sessions", or null when there is nothing to count. */
export function describeRecords(countRecords: (kind: RecordKind) => number): string | null {
  const phrases = RECORD_KINDS.flatMap((kind) => {
    const noun = KIND_NOUNS[kind];
    const count = countRecords(kind);
    return noun === undefined || count === 0 ? [] : [formatCount(count, noun)];
  });
  return phrases.length === 0 ? null : formatList(phrases);
}
