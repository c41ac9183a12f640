import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/navigation/missing-screen';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { DetailScreen, ScreenFooter } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { useClassFinder } from '@/hooks/use-class-finder';
import { useOpenWebPage } from '@/hooks/use-open-web-page';

import { ClassLimitsCard } from './class-limits-card';
import { ClassModsCard } from './class-mods-card';
import { ClassSourcesCard } from './class-sources-card';
import { ClassVerdictCard } from './class-verdict-card';
import { RulesNotice } from './rules-notice';

export function ClassDetailScreen(): ReactNode {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const { bike } = useClassFinder();
  const openWebPage = useOpenWebPage();
  const raceClass = RACE_CLASS_CATALOG.classes.find(({ id }) => id === classId);
  const organization = RACE_CLASS_CATALOG.organizations.find(
    ({ id }) => id === raceClass?.organizationId,
  );
  if (!raceClass || !organization) return <MissingScreen subject="class" />;

  const { nextEditionChange } = raceClass;
  return (
    <DetailScreen title={organization.shortName} backLabel="Classes" backHref="/classes">
      <ScrollContent>
        <ClassVerdictCard raceClass={raceClass} bike={bike} />
        <RulesNotice />
        <SectionHeading title="Limits" />
        <ClassLimitsCard raceClass={raceClass} />
        <SectionHeading title="Mods" />
        <ClassModsCard raceClass={raceClass} bikeMods={bike?.mods ?? []} />
        {nextEditionChange && (
          <Card band={{ tone: 'neutral', label: `Changes for ${nextEditionChange.year}` }}>
            <CardSection>
              <Text>{nextEditionChange.note}</Text>
            </CardSection>
          </Card>
        )}
        <SectionHeading title="Sources" />
        <ClassSourcesCard raceClass={raceClass} organization={organization} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={organization.rulebookUrl === null ? 'Open the club’s site' : 'Open the rulebook'}
          icon="external"
          onPress={() => openWebPage(organization.rulebookUrl ?? organization.siteUrl)}
        />
      </ScreenFooter>
    </DetailScreen>
  );
}
