import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { ListContent } from '@/components/ui/list-content';
import { DetailScreen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { TIRE_CHOICE_GUIDANCE } from '@/domain/tires/guidance';
import { findCompound } from '@/domain/tires/tire-catalog';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { useRidingConditions } from '@/hooks/use-riding-conditions';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

import { CompoundSourcesCard } from './compound-sources-card';
import { GuidanceCard } from './guidance-card';

/** The citations of the compounds in the comma-separated `ids` parameter, or of all of them. */
export function SourcesScreen(): ReactNode {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const { compounds, versionDate } = useTireCatalog();
  const { conditions } = useRidingConditions();
  const requestedCompounds = ids.split(',').flatMap((id) => findCompound(compounds, id) ?? []);
  return (
    <DetailScreen
      title="Sources"
      backLabel="Result"
      backLabelsByRoute={{ compare: 'Compare', 'tire-set': 'Tire set' }}
      backHref="/result"
    >
      <ListContent
        data={requestedCompounds.length > 0 ? requestedCompounds : compounds}
        keyExtractor={(compound) => compound.id}
        renderItem={({ item }) => <CompoundSourcesCard compound={item} bikeSizes={conditions} />}
        ListHeaderComponent={
          <Banner
            tone="info"
            title="Your tire vendor comes first"
            message="No pressure here was read from a maker’s own table. They come from copies, riders’ charts and press tests."
          />
        }
        ListFooterComponent={
          <>
            <SectionHeading title="Trackday guidance" />
            {TIRE_CHOICE_GUIDANCE.map((guidance) => (
              <GuidanceCard key={guidance.title} guidance={guidance} />
            ))}
            <Text variant="caption" color="textMuted">
              Tire data as of {formatCalendarDate(versionDate, 'MMMM d, yyyy')}.
            </Text>
          </>
        }
      />
    </DetailScreen>
  );
}
