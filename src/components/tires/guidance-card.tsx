import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { findSources } from '@/domain/tires/citations';
import type { Guidance } from '@/domain/tires/guidance';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

import { SourceRow } from './source-row';

export function GuidanceCard({ guidance }: Readonly<{ guidance: Guidance }>): ReactNode {
  const sources = findSources(useTireCatalog().sources, guidance.sourceIds);
  return (
    <Card>
      <CardSection>
        <Text role="heading" variant="subheading">
          {guidance.title}
        </Text>
        <Text variant="caption">{guidance.text}</Text>
      </CardSection>
      {sources.map((source) => (
        <SourceRow key={source.id} source={source} />
      ))}
    </Card>
  );
}
