import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import type { RaceClass } from '@/domain/classes/race-class';
import { isRuleConfirmed } from '@/domain/classes/rulebook-basis';

/** Names `classes` in one paragraph per organization. */
export function ClassNameList({ classes }: Readonly<{ classes: readonly RaceClass[] }>): ReactNode {
  return RACE_CLASS_CATALOG.organizations.map(({ id, shortName }) => {
    const members = classes.filter(({ organizationId }) => organizationId === id);
    if (members.length === 0) return null;
    return (
      <Text key={id} variant="caption" color="textMuted">
        <Text variant="captionBold">
          {members.every(isRuleConfirmed) ? shortName : `${shortName} (likely)`}:
        </Text>{' '}
        {members.map(({ name }) => name).join(', ')}
      </Text>
    );
  });
}
