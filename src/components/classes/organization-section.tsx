import { Fragment, type ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { Column, Divider } from '@/components/ui/layout';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import type { ClassResult } from '@/domain/classes/class-results';
import type { Organization } from '@/domain/classes/race-class';
import { getCombinedRulebookLabel, isRuleConfirmed } from '@/domain/classes/rulebook-basis';
import { STATE_NAMES } from '@/domain/tracks/us-states';

import { ClassRow } from './class-row';

interface OrganizationSectionProps {
  organization: Organization;
  /** The results of the organization's classes. */
  results: readonly ClassResult[];
}

export function OrganizationSection({
  organization,
  results,
}: Readonly<OrganizationSectionProps>): ReactNode {
  const openResults = results.filter(({ status }) => status !== 'ineligible');
  const closedResults = results.filter(({ status }) => status === 'ineligible');
  const isConfirmed = closedResults.every(({ raceClass }) => isRuleConfirmed(raceClass));
  return (
    <Column gap="sm">
      <SectionHeading
        title={`${STATE_NAMES[organization.state]} · ${organization.shortName}`}
        detail={getCombinedRulebookLabel(results.map(({ raceClass }) => raceClass))}
      />
      <Card>
        {!organization.isSeasonConfirmed && (
          <CardSection>
            <Text variant="captionBold">
              We couldn’t confirm that this club races here in {RACE_CLASS_CATALOG.season}.
            </Text>
          </CardSection>
        )}
        {openResults.map((result) => (
          <ClassRow key={result.raceClass.id} {...result} />
        ))}
        {closedResults.length > 0 && (
          <Disclosure
            title={`${closedResults.length} you ${isConfirmed ? '' : 'likely '}can’t enter`}
          >
            {closedResults.map((result, index) => (
              <Fragment key={result.raceClass.id}>
                {index > 0 && <Divider />}
                <ClassRow {...result} />
              </Fragment>
            ))}
          </Disclosure>
        )}
      </Card>
    </Column>
  );
}
