import type { AccountStore } from '@/services/account/account-store';
import { ApiError, isApiError } from '@/services/api/api-error';
import type { ApiSchemas } from '@/services/api/api-types';
import type { JournalStore } from '@/services/journal/journal-store';
import type { StoredRecord } from '@/services/journal/stored-record';

import type { FileSync } from './file-sync';
import { mergeReply, parsePulledRecords } from './merge-reply';
import { selectPushPage } from './push-page';
import { PUSHED_KINDS } from './pushed-kinds';
import { requeueJournal } from './requeue-journal';

export type RejectionCode = ApiSchemas['RejectedRecord']['code'];

type Rejections = Map<StoredRecord, RejectionCode>;

/**
 * Pushes every pending record and pulls every change, page by page. It can be interrupted at any
 * point and repeated. Returns the reason for each rejected record, which stays pending.
 */
export async function syncRecords(
  journal: JournalStore,
  account: AccountStore,
  fileSyncs: readonly FileSync[],
): Promise<RejectionCode[]> {
  try {
    return await exchangeAllPages(journal, account);
  } catch (error) {
    if (!isApiError(error, 'refused') || error.code !== 'cursor_ahead') throw error;
  }
  // The server was restored from a backup, so it may lack any of the phone's records and files.
  await requeueJournal(journal, fileSyncs);
  await account.owner.update({ cursor: 0 });
  return exchangeAllPages(journal, account);
}

async function exchangeAllPages(
  journal: JournalStore,
  account: AccountStore,
): Promise<RejectionCode[]> {
  const rejections: Rejections = new Map();
  let page = selectPushPage(journal, new Set());
  let hasMore: boolean;
  do {
    hasMore = await exchangePage(journal, account, page, rejections);
    page = selectPushPage(journal, new Set(rejections.keys()));
  } while (hasMore || page.length > 0);
  return [...rejections.values()];
}

/** Adds the page's rejected records to `rejections`, and returns whether there is more to pull. */
async function exchangePage(
  journal: JournalStore,
  account: AccountStore,
  page: readonly StoredRecord[],
  rejections: Rejections,
): Promise<boolean> {
  const { userId, cursor, unreadablePageCursor } = account.owner.state.getState();
  if (userId === null) throw new ApiError('unauthorized');
  const reply = await account.request('post', '/sync', {
    body: { cursor, records: groupByKind(page) },
  });

  const codesByKey = new Map(
    reply.rejected.map(({ kind, id, code }) => [`${kind}/${String(id)}`, code]),
  );
  for (const stored of page) {
    const code = codesByKey.get(`${stored.kind}/${stored.record.id}`);
    if (code) rejections.set(stored, code);
  }
  const accepted = page.filter((stored) => !rejections.has(stored));
  const pulled = parsePulledRecords(reply.records, userId);

  // The cursor moves only after the records that it covers are stored.
  await journal.write(() => mergeReply(journal, accepted, pulled.records, userId));
  await account.owner.update({
    cursor: reply.cursor,
    unreadablePageCursor: unreadablePageCursor ?? (pulled.unreadableCount > 0 ? cursor : null),
  });
  return reply.hasMore;
}

function groupByKind(page: readonly StoredRecord[]): ApiSchemas['PushedRecords'] {
  return Object.fromEntries(
    PUSHED_KINDS.map((kind) => [
      kind,
      page.filter((stored) => stored.kind === kind).map((stored) => stored.record),
    ]),
  );
}
