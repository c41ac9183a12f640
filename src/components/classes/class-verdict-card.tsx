import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { LabeledSection } from '@/components/ui/labeled-section';
import { Text } from '@/components/ui/text';
import { checkEligibility } from '@/domain/classes/check-eligibility';
import type { RaceClass } from '@/domain/classes/race-class';
import { getRulebookLabel } from '@/domain/classes/rulebook-basis';
import { type BikeDetails, getBikeFullName } from '@/domain/garage/bike';
import { STATE_NAMES } from '@/domain/tracks/us-states';

import { getEligibilityVerdict } from './eligibility-verdict';

interface ClassVerdictCardProps {
  raceClass: RaceClass;
  /** Is undefined when a link opens the class before any bike is chosen. */
  bike: BikeDetails | undefined;
}

export function ClassVerdictCard({ raceClass, bike }: Readonly<ClassVerdictCardProps>): ReactNode {
  const { name, state, riderRequirement, caveat } = raceClass;
  const eligibility = bike && checkEligibility(bike, raceClass);
  const verdict = eligibility
    ? getEligibilityVerdict(eligibility.status, raceClass)
    : ({ tone: 'neutral', label: 'Race class' } as const);
  return (
    <Card band={{ ...verdict, detail: getRulebookLabel(raceClass) }}>
      <CardSection>
        <Text variant="label">{bike ? getBikeFullName(bike) : STATE_NAMES[state]}</Text>
        <Text role="heading" variant="headline">
          {name}
        </Text>
        {eligibility && <Text color="textMuted">{eligibility.reason}</Text>}
      </CardSection>
      {riderRequirement !== null && <LabeledSection label="Who can ride" text={riderRequirement} />}
      {caveat !== null && <LabeledSection label="Good to know" text={caveat} />}
    </Card>
  );
}
