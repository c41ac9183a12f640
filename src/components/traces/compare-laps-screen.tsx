import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { FlagDrawing } from '@/components/drawings/flag-drawing';
import { getSessionHref } from '@/components/journal/journal-links';
import { MissingScreen } from '@/components/navigation/missing-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { DetailScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { compareLaps } from '@/domain/traces/compare-laps';
import { type LapPair, listLapChoices, selectLapPair } from '@/domain/traces/lap-choices';
import { getTracePoints } from '@/domain/traces/trace';
import { useRecordTables } from '@/hooks/use-records';
import { useTrace } from '@/hooks/use-trace';

import { ComparisonCard } from './comparison-card';
import { LapPairCard } from './lap-pair-card';
import { TracePlaceholder } from './trace-placeholder';

export function CompareLapsScreen(): ReactNode {
  const params = useLocalSearchParams<{ sessionId: string; lapId?: string }>();
  const tables = useRecordTables();
  const [ids, setIds] = useState<{ lap?: string; reference?: string }>({ lap: params.lapId });
  const session = tables.session.get(params.sessionId);
  const day = session && tables.trackDay.get(session.trackDayId);
  if (!session || !day) return <MissingScreen subject="session" />;

  const choices = listLapChoices(tables, day, session);
  const pair = selectLapPair(choices, ids.lap, ids.reference);
  return (
    <DetailScreen
      title="Compare laps"
      backLabel={`Session ${session.number}`}
      backHref={getSessionHref(session.id)}
    >
      {/* iOS 26 goes back on a swipe from anywhere, which would compete with the cursor. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScrollContent>
        {pair ? (
          <>
            <LapPairCard
              pair={pair}
              choices={choices}
              onChange={({ lap, reference }) => setIds({ lap: lap.id, reference: reference.id })}
            />
            <Comparison {...pair} />
          </>
        ) : (
          <EmptyState
            drawing={<FlagDrawing color="yellow" />}
            title="Not enough laps"
            message="A comparison takes two laps from a lap timer that haven’t been struck."
          />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}

function Comparison({ lap, reference }: Readonly<LapPair>): ReactNode {
  const isSameSession = lap.session.id === reference.session.id;
  const [state, retry] = useTrace(lap.session);
  const [otherState, retryOther] = useTrace(isSameSession ? undefined : reference.session);
  const referenceState = isSameSession ? state : otherState;
  const outline = lap.session.traceOutline;
  if (state.status !== 'loaded') {
    return <TracePlaceholder status={state.status} outline={outline} onRetry={retry} />;
  }
  if (referenceState.status !== 'loaded') {
    return (
      <TracePlaceholder status={referenceState.status} outline={outline} onRetry={retryOther} />
    );
  }

  const { trace } = state;
  const samples = compareLaps({ ...lap, trace }, { ...reference, trace: referenceState.trace });
  if (!samples) {
    return (
      <EmptyState
        drawing={<FlagDrawing color="yellow" />}
        title="These laps don’t line up"
        message="They follow different layouts or directions. Pick another lap above."
      />
    );
  }
  return (
    <ComparisonCard
      key={`${lap.id}/${reference.id}`}
      pair={{ lap, reference }}
      samples={samples}
      points={getTracePoints(trace, lap)}
    />
  );
}
