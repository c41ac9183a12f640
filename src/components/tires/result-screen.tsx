import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LastTimeHere } from '@/components/journal/last-time-here';
import { SessionFromAdviceButton } from '@/components/journal/session-from-advice-button';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DeferredContent } from '@/components/ui/deferred-content';
import { Column } from '@/components/ui/layout';
import { ListContent } from '@/components/ui/list-content';
import { ListRow } from '@/components/ui/list-row';
import { DetailScreen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { ThroughTheDay } from '@/components/weather/through-the-day';
import { getBikeShortName } from '@/domain/garage/bike';
import { describeColdDay, describeNoWarmersAllowance } from '@/domain/tires/describe-pressures';
import { rankTireSets } from '@/domain/tires/rank-tire-sets';
import { describeConditions, summarizeRanking } from '@/domain/tires/summarize-ranking';
import { TIRE_TYPE_LABELS } from '@/domain/tires/tire-catalog';
import { hasFittedTire } from '@/domain/tires/tire-selection';
import { isSetFitted, type TireSet } from '@/domain/tires/tire-set';
import { useIncrementalCount } from '@/hooks/use-incremental-count';
import { useTireAdviceInputs } from '@/hooks/use-tire-advice-inputs';

import { FittedTiresCard } from './fitted-tires-card';
import { NoRecommendationCard } from './no-recommendation-card';
import { TireSetCard } from './tire-set-card';
import { TireSummaryCard } from './tire-summary-card';

export function ResultScreen(): ReactNode {
  const { conditions, options } = useTireAdviceInputs();
  return (
    <DetailScreen
      title={describeConditions(conditions, options.units.temperature)}
      backLabel="Tires"
      backHref="/"
      action={{ label: 'Compare', onPress: () => router.push('/compare') }}
    >
      <RankedSets />
    </DetailScreen>
  );
}

function openSet({ id }: TireSet): void {
  router.push({ pathname: '/tire-set', params: { id } });
}

function RankedSets(): ReactNode {
  const { bike, conditions, compounds, options } = useTireAdviceInputs();
  // The top set is painted first, then the rest of the header, and then the rows below the fold.
  const areRowsMounted = useIncrementalCount(2) === 2;
  const sets = rankTireSets(conditions, compounds, options);
  const { topSet, equalSetNames, rows } = summarizeRanking(sets, conditions);
  const isTopSetFitted = bike !== undefined && topSet !== null && isSetFitted(topSet, bike);
  const hasOtherTires = bike !== undefined && !isTopSetFitted && hasFittedTire(bike);
  const coldDayNote = describeColdDay(conditions);
  const allTires = sets.flatMap(({ front, rear }) => [front, rear]);
  const allowance = describeNoWarmersAllowance(allTires, options.units.pressure);

  const header = (
    <>
      {topSet ? (
        <TireSetCard
          set={topSet}
          conditions={conditions}
          bike={bike}
          onOpen={() => openSet(topSet)}
        >
          {bike && hasOtherTires && (
            <ListRow
              titleVariant="captionBold"
              title={`Your ${getBikeShortName(bike)} has other tires. Their advice is below.`}
            />
          )}
          {equalSetNames !== null && (
            <ListRow titleVariant="caption" label="Suit equally well" title={equalSetNames} />
          )}
        </TireSetCard>
      ) : (
        <NoRecommendationCard conditions={conditions} />
      )}
      {topSet && <SessionFromAdviceButton set={topSet} />}
      <DeferredContent>
        {!isTopSetFitted && <FittedTiresCard />}
        {coldDayNote !== null && <Banner tone="info" title="Cold day" message={coldDayNote} />}
        <ThroughTheDay topSet={topSet} sets={sets} />
        <LastTimeHere />
      </DeferredContent>
    </>
  );

  return (
    <ListContent
      data={areRowsMounted ? rows : []}
      keyExtractor={({ set }) => set.id}
      ListHeaderComponent={header}
      renderItem={({ item: { set, heading } }) => (
        <Column gap="md">
          {heading !== null && <SectionHeading title={heading} />}
          <TireSummaryCard
            label={`${set.maker} · ${TIRE_TYPE_LABELS[set.type]}`}
            title={set.name}
            verdict={set.verdict}
            reason={set.reason}
            window={set.window}
            trackC={conditions.trackC}
            tires={[set.front, set.rear]}
            onPress={() => openSet(set)}
          />
        </Column>
      )}
      ListFooterComponent={
        <>
          <Button label="All sources" variant="secondary" onPress={() => router.push('/sources')} />
          <Text variant="caption" color="textMuted">
            {allowance !== null && `Cold includes ${allowance} `}
            These are starting points for the track. The maker’s current sheet and your tire vendor
            come first. Go back to road pressures before you ride home.
          </Text>
        </>
      }
    />
  );
}
