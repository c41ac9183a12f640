import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PitBoardDrawing } from '@/components/drawings/pit-board-drawing';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { ListContent } from '@/components/ui/list-content';
import { ListRow } from '@/components/ui/list-row';
import { TabScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { WearGuideRow } from '@/components/wear/wear-guide-row';
import { sortDays } from '@/domain/journal/journal-order';
import { calculatePersonalBests } from '@/domain/journal/personal-bests';
import { getYear } from '@/domain/journal/track-day';
import { useRecordTables } from '@/hooks/use-records';
import { useTrackOutlines } from '@/hooks/use-track-outlines';

import { DayCard } from './day-card';
import { LatestBestCard } from './latest-best-card';

const ADD_DAY_LABEL = 'Add a track day';

function addDay(): void {
  router.push('/day-editor');
}

export function JournalScreen(): ReactNode {
  const isEmpty = useRecordTables().trackDay.getAll().length === 0;
  return (
    <TabScreen
      title="Journal"
      action={
        !isEmpty && (
          <IconButton
            icon="add"
            variant="filled"
            accessibilityLabel={ADD_DAY_LABEL}
            onPress={addDay}
          />
        )
      }
    >
      {isEmpty ? <EmptyJournal /> : <DayList />}
    </TabScreen>
  );
}

function DayList(): ReactNode {
  const tables = useRecordTables();
  const outlines = useTrackOutlines();
  const personalBests = calculatePersonalBests(tables);
  const bestDayIds = new Set(personalBests.map(({ day }) => day.id));
  const rows = sortDays(tables.trackDay.getAll())
    .toReversed()
    .map((day, index, days) => {
      const newerDay = days[index - 1];
      return {
        day,
        hasYearHeading: !newerDay || getYear(newerDay) !== getYear(day),
        isPersonalBest: bestDayIds.has(day.id),
        outline: outlines.get(day.trackId),
      };
    });
  return (
    <ListContent
      data={rows}
      keyExtractor={({ day }) => day.id}
      ListHeaderComponent={<LatestBestCard personalBests={personalBests} />}
      ListFooterComponent={
        <Card>
          <WearGuideRow />
        </Card>
      }
      renderItem={({ item: { hasYearHeading, ...cardProps } }) => (
        <Column gap="sm">
          {hasYearHeading && <SectionHeading title={getYear(cardProps.day)} />}
          <DayCard {...cardProps} />
        </Column>
      )}
    />
  );
}

function EmptyJournal(): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        drawing={<PitBoardDrawing />}
        title="No track days yet"
        message="Log your sessions in the paddock, with or without a signal."
      >
        <Button label={ADD_DAY_LABEL} onPress={addDay} />
      </EmptyState>
      <Card>
        <ListRow
          title="Remember what worked"
          subtitle="Tires, pressures and clicks for every session"
        />
        <ListRow title="Watch your times fall" subtitle="A personal best for each track and bike" />
      </Card>
      <Card>
        <WearGuideRow />
      </Card>
    </ScrollContent>
  );
}
