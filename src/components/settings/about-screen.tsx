import type { ReactNode } from 'react';

import { BikeScene } from '@/components/drawings/bike-scene';
import { Card, CardSection } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { EmptyState } from '@/components/ui/empty-state';
import { LinkRow } from '@/components/ui/link-row';
import { ListRow } from '@/components/ui/list-row';
import { DetailScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { TIRE_CATALOG } from '@/data/tires';
import { formatDateWithYear } from '@/domain/tracks/local-time';
import { useServices } from '@/hooks/use-services';

import { CREDITS, TRACK_DATA_LICENSE_TEXT, WEATHER_LICENSE_URL } from './credits';

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices();
  return (
    <DetailScreen title="About" backLabel="Settings" backHref="/settings">
      <ScrollContent>
        <EmptyState
          drawing={<BikeScene color="red" />}
          title={`Outlap ${appVersion}`}
          message="No ads, and your journal belongs to you."
        />
        <SectionHeading title="Data" />
        <Card>
          <DataRow
            title="Tire data"
            subtitle="Check with your tire vendor"
            versionDate={TIRE_CATALOG.versionDate}
          />
          <DataRow
            title="Class rules"
            subtitle="Verify with the organization's rulebook"
            versionDate={RACE_CLASS_CATALOG.versionDate}
          />
        </Card>
        <SectionHeading title="Credits" />
        <Card>
          {CREDITS.map(({ subject, title, license, url }) => (
            <LinkRow key={url} label={subject} title={title} subtitle={license} url={url} />
          ))}
        </Card>
        <Card>
          <LinkRow title="CC BY 4.0 license" titleVariant="bodyBold" url={WEATHER_LICENSE_URL} />
          <Disclosure title="MIT License of track_data">
            <CardSection>
              <Text variant="caption">{TRACK_DATA_LICENSE_TEXT}</Text>
            </CardSection>
          </Disclosure>
        </Card>
      </ScrollContent>
    </DetailScreen>
  );
}

interface DataRowProps {
  title: string;
  subtitle: string;
  versionDate: string;
}

function DataRow({ versionDate, ...rowProps }: Readonly<DataRowProps>): ReactNode {
  const dateText = formatDateWithYear(versionDate);
  return <ListRow {...rowProps} label={`As of ${dateText}`} />;
}
