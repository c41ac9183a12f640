import type { ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { formatDateWithYear } from '@/domain/tracks/local-time';

export function RulesNotice(): ReactNode {
  const { season, versionDate } = RACE_CLASS_CATALOG;
  return (
    <Column>
      <Text variant="captionBold" color="textMuted">
        {"Verify with the organization's rulebook"}
      </Text>
      <Text variant="caption" color="textMuted">
        {season} season · data version {formatDateWithYear(versionDate)}
      </Text>
    </Column>
  );
}
