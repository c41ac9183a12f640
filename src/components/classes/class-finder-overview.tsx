import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { formatCount } from '@/utils/format-count';
import { formatList } from '@/utils/format-list';

/** What the Class Finder covers, for a rider who has not chosen a bike. */
export function ClassFinderOverview(): ReactNode {
  const { organizations } = RACE_CLASS_CATALOG;
  return (
    <Card>
      <ListRow
        title={`${formatCount(organizations.length, 'club')} in one list`}
        subtitle={formatList(organizations.map(({ shortName }) => shortName))}
        leading={<Icon name="location" />}
      />
      <ListRow
        title="Try a mod before you buy it"
        subtitle="See the classes you’d gain and lose"
        leading={<Icon name="check" />}
      />
    </Card>
  );
}
