import { router, useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactNode } from 'react';

import { NumberPlatesDrawing } from '@/components/drawings/number-plates-drawing';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TabScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { checkClasses } from '@/domain/classes/class-results';
import type { BikeDetails } from '@/domain/garage/bike';
import { useClassFinder } from '@/hooks/use-class-finder';
import { useIncrementalCount } from '@/hooks/use-incremental-count';

import { ClassFinderOverview } from './class-finder-overview';
import { ClassResultsHeader } from './class-results-header';
import { OrganizationSection } from './organization-section';
import { RulesNotice } from './rules-notice';

export function ClassesScreen(): ReactNode {
  const { bike } = useClassFinder();
  return (
    <TabScreen title="Classes">{bike ? <ClassResults bike={bike} /> : <BikePrompt />}</TabScreen>
  );
}

function ClassResults({ bike }: Readonly<{ bike: BikeDetails }>): ReactNode {
  const { state, classes } = useClassFinder();
  const results = checkClasses(bike, classes);
  const sections = RACE_CLASS_CATALOG.organizations
    .map((organization) => ({
      organization,
      results: results.filter(({ raceClass }) => raceClass.organizationId === organization.id),
    }))
    .filter((section) => section.results.length > 0);
  return (
    <ScrollContent>
      <ClassResultsHeader bike={bike} results={results} />
      <OrganizationList key={state} sections={sections} />
    </ScrollContent>
  );
}

/** The few cards are each taller than the screen, so recycling them would stall a scroll. */
function OrganizationList({
  sections,
}: Readonly<{ sections: readonly ComponentProps<typeof OrganizationSection>[] }>): ReactNode {
  // A preloaded tab needs only the card that is in view when it opens.
  const mountedCount = useIncrementalCount(useIsFocused() ? sections.length : 1);
  return sections
    .slice(0, mountedCount)
    .map((section) => <OrganizationSection key={section.organization.id} {...section} />);
}

function BikePrompt(): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        drawing={<NumberPlatesDrawing />}
        title="Where can it race?"
        message="See a bike’s club racing classes in seven western states, and what each mod would cost you."
      >
        <Button label="Check a bike" onPress={() => router.push('/ad-hoc-bike')} />
      </EmptyState>
      <ClassFinderOverview />
      <RulesNotice />
    </ScrollContent>
  );
}
