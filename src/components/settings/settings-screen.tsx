import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountCard } from '@/components/account/account-card';
import { DeleteDataCard } from '@/components/account/delete-data-card';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { TabScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';

import { JournalDataCard } from './journal-data-card';
import { PermissionsCard } from './permissions-card';
import { PreferencesCard } from './preferences-card';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <ScrollContent>
        <AccountCard />
        <SectionHeading title="Units and appearance" />
        <PreferencesCard />
        <SectionHeading title="Your journal" />
        <JournalDataCard />
        <SectionHeading title="Permissions" />
        <PermissionsCard />
        <Card>
          <ListRow
            title="About Outlap"
            subtitle="Version, data dates and credits"
            leading={<Icon name="info" />}
            icon="forward"
            onPress={() => router.push('/settings/about')}
          />
        </Card>
        <DeleteDataCard />
      </ScrollContent>
    </TabScreen>
  );
}
