import type { ReactNode } from 'react';

import { TabStack } from '@/components/navigation/tab-stack';

export const unstable_settings = { anchor: 'index' };

export default function JournalLayout(): ReactNode {
  return <TabStack listRouteName="index" />;
}
