import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';

/** A Card row that opens the wear guide. */
export function WearGuideRow(): ReactNode {
  return (
    <ListRow
      title="Tire wear guide"
      subtitle="Read a tire by eye and by hand"
      icon="forward"
      onPress={() => router.push('/wear-guide')}
    />
  );
}
