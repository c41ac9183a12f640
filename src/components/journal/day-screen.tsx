import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportButton } from '@/components/device-import/import-button';
import { MissingScreen } from '@/components/navigation/missing-screen';
import { Button } from '@/components/ui/button';
import { DeferredContent } from '@/components/ui/deferred-content';
import { DetailScreen, ScreenFooter } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { AddWearPhotosButton } from '@/components/wear/add-wear-photos-button';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { useDeletableRecord } from '@/hooks/use-deletable-record';

import { DaySessions } from './day-sessions';
import { DaySummaryCard } from './day-summary-card';
import { DeleteButton } from './delete-button';
import { NotesCard } from './notes-card';

export function DayScreen({ dayId }: Readonly<{ dayId: string }>): ReactNode {
  const [day, deleteDay] = useDeletableRecord('trackDay', dayId);
  if (!day) return <MissingScreen subject="track day" />;
  return (
    <DetailScreen
      title={formatCalendarDate(day.date)}
      backLabel="Journal"
      backHref="/journal"
      action={{
        label: 'Edit',
        onPress: () => router.push({ pathname: '/day-editor', params: { dayId } }),
      }}
    >
      <ScrollContent>
        <DaySummaryCard day={day} />
        <DeferredContent>
          <DaySessions day={day} />
          <ImportButton dayId={dayId} />
          <AddWearPhotosButton dayId={dayId} />
          <NotesCard notes={day.notes} />
          <DeleteButton
            subject="track day"
            consequence="Its sessions, laps and photos go with it."
            onDelete={() => void deleteDay('/journal')}
          />
        </DeferredContent>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label="Add session"
          icon="add"
          onPress={() => router.push({ pathname: '/session-editor', params: { dayId } })}
        />
      </ScreenFooter>
    </DetailScreen>
  );
}
