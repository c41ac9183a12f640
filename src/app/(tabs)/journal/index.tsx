import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/screen';

export default function JournalRoute(): ReactNode {
  return <TabScreen title="Journal">{null}</TabScreen>;
}
