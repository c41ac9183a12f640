import { useStore } from 'zustand';

import type { AccountStatus } from '@/services/account/account-store';

import { useStores } from './use-stores';

interface Account {
  status: AccountStatus;
  /** The address of the account that the journal belongs to, or '' before the first sign-in. */
  email: string;
}

export function useAccount(): Account {
  const { account } = useStores();
  const status = useStore(account.state, (state) => state.status);
  const email = useStore(account.owner.state, (owner) => owner.email);
  return { status, email };
}
