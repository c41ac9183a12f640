import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StopwatchDrawing } from '@/components/drawings/stopwatch-drawing';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';

export function EmptyPersonalBests(): ReactNode {
  return (
    <Column gap="md">
      <EmptyState
        drawing={<StopwatchDrawing />}
        title="No lap times yet"
        message="Your best at each track, on each bike, shows up here."
      >
        <Button label="See your track days" onPress={() => router.dismissTo('/journal')} />
      </EmptyState>
      <Card>
        <ListRow
          title="Type your laps"
          subtitle="Add them to any session of a day"
          leading={<Icon name="add" />}
        />
        <ListRow
          title="Or import them"
          subtitle="Open a day and connect your RaceBox"
          leading={<Icon name="bluetooth" />}
        />
        <ListRow
          title="Watch your times fall"
          subtitle="A second day at a track starts its chart"
          leading={<Icon name="gauge" />}
        />
      </Card>
    </Column>
  );
}
