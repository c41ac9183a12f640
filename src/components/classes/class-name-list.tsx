import { type ReactNode, useState } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import type { RaceClass } from '@/domain/classes/race-class';
import { isRuleConfirmed } from '@/domain/classes/rulebook-basis';

/** Names `classes` by organization. With many organizations, only the first shows until a press. */
export function ClassNameList({ classes }: Readonly<{ classes: readonly RaceClass[] }>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = RACE_CLASS_CATALOG.organizations.flatMap(({ id, shortName }) => {
    const members = classes.filter(({ organizationId }) => organizationId === id);
    if (members.length === 0) return [];
    return {
      label: members.every(isRuleConfirmed) ? shortName : `${shortName} (likely)`,
      names: members.map(({ name }) => name).join(', '),
    };
  });
  const isCollapsible = lines.length > 2;
  return (
    <Column gap="xs">
      {(isCollapsible && !isExpanded ? lines.slice(0, 1) : lines).map(({ label, names }) => (
        <Text key={label} variant="caption" color="textMuted">
          <Text variant="captionBold">{label}:</Text> {names}
        </Text>
      ))}
      {isCollapsible && (
        <TextButton
          label={isExpanded ? 'Show less' : `${lines.length - 1} more clubs`}
          trailingIcon={isExpanded ? 'collapse' : 'expand'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
