import type { ReactNode } from 'react';

import { SignInCard } from './sign-in-card';
import { SyncCard } from './sync-card';

import { useAccount } from '@/hooks/use-account';

export function AccountCard(): ReactNode {
  return useAccount().status === 'signedIn' ? <SyncCard /> : <SignInCard />;
}
