import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/screen';

export default function GarageRoute(): ReactNode {
  return <TabScreen title="Garage">{null}</TabScreen>;
}
