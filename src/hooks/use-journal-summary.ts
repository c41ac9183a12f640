import { describeRecords } from '@/domain/records/describe-records';

import { useRecordTables } from './use-records';

/** Returns what the phone holds, such as "2 bikes and 5 track days", or null when it is empty. */
export function useJournalSummary(): string | null {
  const tables = useRecordTables();
  return describeRecords((kind) => tables[kind].getAll().length);
}
