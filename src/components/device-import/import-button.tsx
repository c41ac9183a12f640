import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

/** Opens the import for a day, or with `sessionId` for one session that was logged by hand. */
export function ImportButton({
  dayId,
  sessionId,
}: Readonly<{ dayId: string; sessionId?: string }>): ReactNode {
  const params = sessionId === undefined ? { dayId } : { dayId, sessionId };
  return (
    <Button
      label={sessionId === undefined ? 'Import from device' : 'Attach a recording'}
      variant="secondary"
      icon="bluetooth"
      onPress={() => router.push({ pathname: '/device-import', params })}
    />
  );
}
