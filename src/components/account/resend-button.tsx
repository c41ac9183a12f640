import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useCountdown } from '@/hooks/use-countdown';

/** A new code voids the one that may still be on its way, and the server allows few an hour. */
const RESEND_DELAY_MS = 30_000;

/** Becomes a button after a delay that starts when it is mounted. */
export function ResendButton({ onPress }: Readonly<{ onPress: () => void }>): ReactNode {
  const remainingSeconds = useCountdown(RESEND_DELAY_MS);
  if (remainingSeconds === 0) return <TextButton label="Resend code" onPress={onPress} />;
  return (
    <Text color="textMuted" isTabular>
      Resend in {remainingSeconds} s
    </Text>
  );
}
