import { z } from 'zod';

import type { KeyValueStorage } from '@/services/key-value-storage';
import { createPersistedStore, type PersistedStore } from '@/services/persisted-store';

const journalOwnerSchema = z.object({
  /** Is null until the first sign-in, and outlives a sign-out. */
  userId: z.string().nullable(),
  email: z.string(),
  /** Is false once the rider has chosen to sign out. */
  isSignedIn: z.boolean(),
  /** Is true from the server's refusal of the login until the next sign-in. */
  isLoginRefused: z.boolean(),
  cursor: z.int().min(0),
  /** The cursor of the first pulled page with a record that this version could not read. */
  unreadablePageCursor: z.int().min(0).nullable(),
  lastSyncedAt: z.string().nullable(),
});

/** The account that the phone's journal belongs to, and how far it has been synced. */
export type JournalOwner = z.infer<typeof journalOwnerSchema>;

export function createOwnerStore(storage: KeyValueStorage): PersistedStore<JournalOwner> {
  return createPersistedStore<JournalOwner>({
    storage,
    key: 'journal-owner',
    schema: journalOwnerSchema,
    defaults: {
      userId: null,
      email: '',
      isSignedIn: false,
      isLoginRefused: false,
      cursor: 0,
      unreadablePageCursor: null,
      lastSyncedAt: null,
    },
  });
}
