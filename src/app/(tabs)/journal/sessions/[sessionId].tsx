import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionScreen } from '@/components/journal/session-screen';

export default function SessionRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionScreen sessionId={sessionId} />;
}
