import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { LabeledSection } from '@/components/ui/labeled-section';
import { LinkRow } from '@/components/ui/link-row';
import { Text } from '@/components/ui/text';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import type { Organization, RaceClass, RuleBasis } from '@/domain/classes/race-class';

const BASIS_LABELS: Record<RuleBasis['kind'], string> = {
  published: 'Stated in the source',
  derived: 'Inferred or second-hand',
  estimate: 'Our estimate, with no source',
};

const BASIS_SUBJECTS = [
  { field: 'displacement', title: 'Limits' },
  { field: 'year', title: 'Model years' },
  { field: 'mods', title: 'Mods' },
  { field: 'name', title: 'Class name' },
] as const;

interface ClassSourcesCardProps {
  raceClass: RaceClass;
  organization: Organization;
}

export function ClassSourcesCard({
  raceClass: { basis, nextEditionChange },
  organization,
}: Readonly<ClassSourcesCardProps>): ReactNode {
  return (
    <Card>
      <LabeledSection label={organization.name} text={organization.note} />
      {BASIS_SUBJECTS.map(({ field, title }) => {
        const subjectBasis = basis[field];
        return (
          subjectBasis && (
            <Disclosure key={field} title={title} subtitle={BASIS_LABELS[subjectBasis.kind]}>
              <CardSection>
                <Text variant="caption">{subjectBasis.note}</Text>
              </CardSection>
              <SourceLinks sourceIds={subjectBasis.sourceIds} />
            </Disclosure>
          )
        );
      })}
      {nextEditionChange && (
        <Disclosure title="Next season" subtitle={BASIS_LABELS.published}>
          <SourceLinks sourceIds={nextEditionChange.sourceIds} />
        </Disclosure>
      )}
    </Card>
  );
}

function SourceLinks({ sourceIds }: Readonly<{ sourceIds: readonly string[] }>): ReactNode {
  return RACE_CLASS_CATALOG.sources
    .filter(({ id }) => sourceIds.includes(id))
    .map(({ id, title, publisher, year, url }) => (
      <LinkRow
        key={id}
        title={title}
        titleVariant="captionBold"
        titleColor="link"
        subtitle={`${publisher} · ${year ?? 'undated'}`}
        url={url}
      />
    ));
}
