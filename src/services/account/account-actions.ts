import { RECORD_KINDS } from '@/domain/records/record-kinds';
import type { ApiClient } from '@/services/api/api-client';
import type { ApiSchemas } from '@/services/api/api-types';
import type { JournalStore } from '@/services/journal/journal-store';
import type { FileSync } from '@/services/sync/file-sync';
import { requeueJournal } from '@/services/sync/requeue-journal';
import type { SyncEngine } from '@/services/sync/sync-engine';

import type { AccountStore } from './account-store';
import { decodeAccessToken } from './login';

/** A verified sign-in that waits for the rider's consent to replace another account's journal. */
export interface AccountSwitch {
  previousEmail: string;
  confirm: () => Promise<void>;
  /**
   * Uploads the journal to the new account instead. It is null unless that account has the same
   * address, which means that the previous account no longer exists.
   */
  transferJournal: (() => Promise<void>) | null;
  cancel: () => void;
}

interface AccountActionsOptions {
  api: ApiClient;
  account: AccountStore;
  journal: JournalStore;
  sync: SyncEngine;
  fileSyncs: readonly FileSync[];
  /** Removes everything besides the records that belongs to the journal, such as its files. */
  eraseAttachedData: () => Promise<unknown>;
}

/** The account operations that also concern the phone's journal. */
export class AccountActions {
  constructor(private readonly options: AccountActionsOptions) {}

  async requestCode(email: string): Promise<void> {
    await this.options.api.request('post', '/auth/request', { body: { email } });
  }

  /** Signs in and resolves to null, unless the phone holds the records of another account. */
  async verifyCode(email: string, code: string): Promise<AccountSwitch | null> {
    const { api, account, journal } = this.options;
    const tokens = await api.request('post', '/auth/verify', { body: { email, code } });
    const { userId } = decodeAccessToken(tokens.accessToken);
    const owner = account.owner.state.getState();
    const records = RECORD_KINDS.flatMap((kind) => journal.getAllStored(kind));
    const isOtherAccount = (id: string | null): boolean => id !== null && id !== userId;

    if (!isOtherAccount(owner.userId) && !records.some((stored) => isOtherAccount(stored.userId))) {
      // A database restore invalidates newer tokens. The cursor cannot reveal it once another phone
      // has pushed the revision back up.
      await (owner.isLoginRefused ? this.signInAndRequeue(tokens) : account.signIn(tokens));
      return null;
    }
    if (records.length === 0 && journal.state.getState().unreadableCount === 0) {
      await this.replaceJournal(tokens);
      return null;
    }
    return {
      previousEmail: owner.email,
      confirm: () => this.replaceJournal(tokens),
      transferJournal: owner.email === tokens.email ? () => this.signInAndRequeue(tokens) : null,
      cancel: () => account.revokeLogin(tokens.refreshToken),
    };
  }

  /** Leaves the phone's data in place unless the server confirms the deletion. */
  async deleteAccount(): Promise<void> {
    await this.options.account.request('delete', '/account');
    await this.erasePhoneData();
  }

  async erasePhoneData(): Promise<void> {
    const { account, journal, sync, eraseAttachedData } = this.options;
    await account.signOut();
    await sync.waitUntilIdle();
    // After an interruption, the remaining records keep their owner and the rest are pulled again.
    await account.owner.update({ cursor: 0 });
    await journal.erase();
    await eraseAttachedData();
    await account.owner.reset();
  }

  /** The owner changes last, so after an interruption the next sign-in repeats this. */
  private async signInAndRequeue(tokens: ApiSchemas['AuthTokens']): Promise<void> {
    const { account, journal, fileSyncs } = this.options;
    await requeueJournal(journal, fileSyncs);
    await account.owner.update({ cursor: 0, unreadablePageCursor: null, lastSyncedAt: null });
    await account.signIn(tokens);
  }

  private async replaceJournal(tokens: ApiSchemas['AuthTokens']): Promise<void> {
    await this.erasePhoneData();
    await this.options.account.signIn(tokens);
  }
}
