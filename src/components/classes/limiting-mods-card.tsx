import type { ReactNode } from 'react';

import { ClassNameList } from './class-name-list';

import { Card, CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { LimitingMod } from '@/domain/classes/limiting-mods';
import { formatMods, MOD_LABELS } from '@/domain/garage/mods';
import { formatCount } from '@/utils/format-count';

export function LimitingModsCard({
  limitingMods,
}: Readonly<{ limitingMods: readonly LimitingMod[] }>): ReactNode {
  if (limitingMods.length === 0) return null;
  return (
    <Card band={{ tone: 'warning', label: 'Mods that limit you' }}>
      {limitingMods.map((limitingMod) => (
        <LimitingModSection key={limitingMod.mod} {...limitingMod} />
      ))}
    </Card>
  );
}

function LimitingModSection({
  mod,
  classes,
  outOfRangeClasses,
  sharedClassCount,
  otherMods,
}: Readonly<LimitingMod>): ReactNode {
  const isEveryClassShared = sharedClassCount === classes.length + outOfRangeClasses.length;
  const sharedScope = isEveryClassShared ? '' : ` for ${sharedClassCount} of these`;
  return (
    <CardSection>
      <Row isWrapping align="baseline" justify="space-between">
        <Text variant="subheading">{MOD_LABELS[mod]}</Text>
        {classes.length > 0 && (
          <Text variant="captionBold">−{formatCount(classes.length, 'class', 'classes')}</Text>
        )}
      </Row>
      {sharedClassCount > 0 && (
        <Text variant="caption">
          Removing only this isn’t enough{sharedScope}. Also in the way: {formatMods(otherMods)}.
        </Text>
      )}
      <ClassNameList classes={classes} />
      {outOfRangeClasses.length > 0 && (
        <>
          <Text variant="captionBold">
            The new size also misses the limit in{' '}
            {formatCount(outOfRangeClasses.length, 'class', 'classes')}:
          </Text>
          <ClassNameList classes={outOfRangeClasses} />
        </>
      )}
    </CardSection>
  );
}
