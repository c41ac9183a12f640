import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import {
  findSources,
  listCitations,
  listFigures,
  summarizeFigures,
} from '@/domain/tires/citations';
import type { BikeSizes } from '@/domain/tires/riding-conditions';
import type { TireCompound } from '@/domain/tires/tire-catalog';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { capitalizeText } from '@/utils/capitalize-text';
import { formatCount } from '@/utils/format-count';

import { SourceRow } from './source-row';

interface CompoundSourcesCardProps {
  compound: TireCompound;
  bikeSizes: BikeSizes;
}

/** A compound's citations, each with the figures that it supports, and how each figure was set. */
export function CompoundSourcesCard({
  compound,
  bikeSizes,
}: Readonly<CompoundSourcesCardProps>): ReactNode {
  const { sources } = useTireCatalog();
  const figures = listFigures(compound, bikeSizes);
  const citations = listCitations(compound, bikeSizes, sources);
  const relatedIds = new Set(figures.flatMap(({ basis }) => basis.contextSourceIds));
  const uncitedIds = [...relatedIds].filter((id) => !compound.sourceIds.includes(id));
  return (
    <Card
      band={{
        tone: 'neutral',
        label: compound.maker,
        detail: formatCount(citations.length, 'source'),
      }}
    >
      <CardSection gap="sm">
        <Text role="heading" variant="headline">
          {compound.name}
        </Text>
        {summarizeFigures(figures).map(({ label, basisText }) => (
          <Row key={label} accessible isWrapping justify="space-between">
            <Text color="textMuted">{label}</Text>
            <Text variant="bodyBold">{basisText}</Text>
          </Row>
        ))}
      </CardSection>
      {citations.map(({ source, figureLabels }) => (
        <SourceRow
          key={source.id}
          source={source}
          label={figureLabels.length > 0 ? figureLabels.join(' · ') : 'Background, no figure'}
        />
      ))}
      {/* The key collapses the row when the list reuses this card for another compound. */}
      <Disclosure key={compound.id} title="How each figure was set">
        {figures.map(({ label, basis }) => (
          <CardSection key={label + basis.note}>
            <Text variant="label">{label}</Text>
            <Text variant="bodyBold">{capitalizeText(basis.summary)}</Text>
            <Text variant="caption" color="textMuted">
              {basis.note}
            </Text>
          </CardSection>
        ))}
        {findSources(sources, uncitedIds).map((source) => (
          <SourceRow key={source.id} source={source} label="Related reading, no figure" />
        ))}
      </Disclosure>
    </Card>
  );
}
