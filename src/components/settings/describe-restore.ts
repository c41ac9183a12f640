import { describeRecords, getKindNoun } from '@/domain/records/describe-records';
import type { RestoreRefusal } from '@/services/export/parse-export';
import { MAX_RESTORE_MEGABYTES, type RestoreSummary } from '@/services/export/restore-journal';

export interface RestoreText {
  tone: 'success' | 'info' | 'danger';
  title: string;
  message: string;
}

const REFUSAL_MESSAGES = {
  tooLarge: `That file is over ${MAX_RESTORE_MEGABYTES} MB, too large for a journal export.`,
  notJson: 'That file is cut off, damaged or not a JSON file. Export it again.',
  notJournal: 'That file isn’t an Outlap export. Look for one named “outlap-journal”.',
  newerVersion: 'That file comes from a newer Outlap. Update the app and try again.',
};

export const RESTORE_FAILURE_TEXT: RestoreText = {
  tone: 'danger',
  title: 'Couldn’t restore',
  message: 'The file couldn’t be read or saved. Check your phone’s free space and try again.',
};

export function describeRestore(result: RestoreSummary | RestoreRefusal): RestoreText {
  if (!('cause' in result)) return describeSummary(result);
  const message =
    result.cause === 'invalidRecord'
      ? `That file is damaged at ${getKindNoun(result.kind)} number ${result.index + 1}. Export it again.`
      : REFUSAL_MESSAGES[result.cause];
  return { tone: 'danger', title: 'Nothing was restored', message };
}

function describeSummary({ restoredKinds, hasLaterDeletions }: RestoreSummary): RestoreText {
  const deletionNote = hasLaterDeletions ? ' What you deleted since stays deleted.' : '';
  if (restoredKinds.length === 0) {
    const message = `That file has nothing newer than this phone.${deletionNote}`;
    return { tone: 'info', title: 'Nothing new', message };
  }
  const records = describeRecords((kind) => restoredKinds.filter((other) => other === kind).length);
  const message = `Added or updated ${records ?? 'details of your sessions'}.${deletionNote}`;
  return { tone: 'success', title: 'Journal restored', message };
}
