import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { describeProgress } from '@/domain/journal/describe-progress';
import { formatLapTime } from '@/domain/journal/lap-time';
import type { PersonalBest } from '@/domain/journal/personal-bests';
import { useDayContext } from '@/hooks/use-day-context';
import { formatCount } from '@/utils/format-count';

import { LapSparkline } from './lap-trend-chart';

/** Shows the best at the most recently ridden track, and opens Personal Bests. */
export function LatestBestCard({
  personalBests,
}: Readonly<{ personalBests: readonly PersonalBest[] }>): ReactNode {
  const [latest] = personalBests;
  const trackCount = new Set(personalBests.map(({ day }) => day.trackId)).size;
  const detail = latest ? `${formatCount(trackCount, 'track')} ›` : '›';
  return (
    <Touchable onPress={() => router.push('/journal/bests')}>
      <Card band={{ tone: 'bestLap', label: 'Personal bests', detail }}>
        <CardSection>
          {latest ? (
            <LatestBest best={latest} />
          ) : (
            <Text color="textMuted">Add lap times to a session to set your first.</Text>
          )}
        </CardSection>
      </Card>
    </Touchable>
  );
}

function LatestBest({ best }: Readonly<{ best: PersonalBest }>): ReactNode {
  const { trackName, scopeLabel } = useDayContext(best.day);
  return (
    <Column>
      <Text variant="caption" color="textMuted">
        {trackName} · {scopeLabel}
      </Text>
      <Row isWrapping justify="space-between" gap="xs">
        <Column>
          <Text variant="metricValue">{formatLapTime(best.timeMs)}</Text>
          <Text variant="captionBold">{describeProgress(best)}</Text>
        </Column>
        {best.dayBests.length > 1 && (
          <LapSparkline timesMs={best.dayBests.map(({ timeMs }) => timeMs)} />
        )}
      </Row>
    </Column>
  );
}
