import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/screen';

export default function TiresRoute(): ReactNode {
  return <TabScreen title="Tires">{null}</TabScreen>;
}
