import type { ReactNode } from 'react';

import { PreferencesCard } from './preferences-card';

import { TabScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <ScrollContent>
        <PreferencesCard />
      </ScrollContent>
    </TabScreen>
  );
}
