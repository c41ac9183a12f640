import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DayScreen } from '@/components/journal/day-screen';

export default function DayRoute(): ReactNode {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  return <DayScreen dayId={dayId} />;
}
