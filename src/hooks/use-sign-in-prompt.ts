import { useEffect } from 'react';

import { showNotice } from './notices';
import { useAccount } from './use-account';

/** Tells the rider, on whichever screen is open, that sync has stopped until they sign in again. */
export function useSignInPrompt(): void {
  const { status } = useAccount();
  useEffect(() => {
    if (status !== 'expired') return;
    showNotice('warning', 'Sign in again in Settings', 'Your journal is safe on this phone.');
  }, [status]);
}
