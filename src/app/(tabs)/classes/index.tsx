import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/screen';

export default function ClassesRoute(): ReactNode {
  return <TabScreen title="Classes">{null}</TabScreen>;
}
