import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';

import { SignInCard } from './sign-in-card';
import { SyncCard } from './sync-card';

export function AccountCard(): ReactNode {
  return useAccount().status === 'signedIn' ? <SyncCard /> : <SignInCard />;
}
