import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { TireCameraDrawing } from '@/components/drawings/tire-camera-drawing';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoicePill } from '@/components/ui/choice-pill';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { ModalScreen } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { getDaySessions } from '@/domain/journal/journal-order';
import type { TrackDay } from '@/domain/journal/track-day';
import { AXLES } from '@/domain/tires/axle';
import { goBack } from '@/hooks/go-back';
import { useRecordTables } from '@/hooks/use-records';

import { TireWearRow } from './tire-wear-row';
import { WearGuideRow } from './wear-guide-row';

/** Asks which of the day's sessions and which tire the photos are for. */
export function TireChooser({ day }: Readonly<{ day: TrackDay }>): ReactNode {
  const sessions = getDaySessions(useRecordTables(), day.id);
  const [selectedId, setSelectedId] = useState<string>();
  const session = sessions.find(({ id }) => id === selectedId) ?? sessions.at(-1);

  return (
    <ModalScreen title="Tire wear" leadingAction={{ label: 'Close', onPress: goBack }}>
      <ScrollContent>
        {session ? (
          <>
            <EmptyState
              drawing={<TireCameraDrawing />}
              title="Which tire?"
              message="Three photos each: left edge, center and right edge."
            >
              <Column gap="xs">
                <Text variant="label">After session</Text>
                <Row isWrapping role="radiogroup" aria-label="After session">
                  {sessions.map(({ id, number }) => (
                    <ChoicePill
                      key={id}
                      label={String(number)}
                      accessibilityLabel={`Session ${number}`}
                      isSelected={id === session.id}
                      onPress={() => setSelectedId(id)}
                    />
                  ))}
                </Row>
              </Column>
            </EmptyState>
            <Card>
              {AXLES.map((tire) => (
                <TireWearRow
                  key={session.id + tire}
                  subject={{ day, session, tire }}
                  onPress={() => router.setParams({ sessionId: session.id, tire })}
                />
              ))}
            </Card>
          </>
        ) : (
          <EmptyState
            drawing={<TireCameraDrawing />}
            title="Log a session first"
            message="Photos are saved with a session, and read together with its pressures."
          >
            <Button
              label="Add session"
              onPress={() =>
                router.push({ pathname: '/session-editor', params: { dayId: day.id } })
              }
            />
          </EmptyState>
        )}
        <Card>
          <WearGuideRow />
        </Card>
      </ScrollContent>
    </ModalScreen>
  );
}
