import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { MissingScreen } from '@/components/navigation/missing-screen';
import { DeferredContent } from '@/components/ui/deferred-content';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-fields';
import { SectionHeading } from '@/components/ui/section-heading';
import { decodeAdvisedSetup } from '@/domain/journal/advised-setup';
import { getSuspension } from '@/domain/journal/session-form';
import { formatStartTime } from '@/domain/journal/session-time';
import type { TrackDay } from '@/domain/journal/track-day';
import { useDayContext } from '@/hooks/use-day-context';
import { useRecords } from '@/hooks/use-records';
import {
  type SessionForm,
  type SessionFormOptions,
  useSessionForm,
} from '@/hooks/use-session-form';

import { FittedTiresNote } from './fitted-tires-note';
import { LapEntryCard } from './lap-entry-card';
import { NewBestScreen } from './new-best-screen';
import { SessionDetailFields } from './session-detail-fields';
import { SessionTireFields } from './session-tire-fields';
import { SettingChangesCard } from './setting-changes';
import { SuspensionFields } from './suspension-fields';

/** Edits the session `sessionId`, or adds one to the day `dayId` with an optional advised `setup`. */
export function SessionEditorScreen(): ReactNode {
  const { dayId, sessionId, setup } = useLocalSearchParams<{
    dayId: string;
    sessionId?: string;
    setup?: string;
  }>();
  const sessions = useRecords('session');
  const session = sessionId === undefined ? undefined : sessions.get(sessionId);
  const day = useRecords('trackDay').get(session?.trackDayId ?? dayId);
  if (sessionId !== undefined && !session) return <MissingScreen subject="session" />;
  if (!day) return <MissingScreen subject="track day" />;
  return <SessionEditor day={day} session={session} advisedSetup={decodeAdvisedSetup(setup)} />;
}

function SessionEditor(options: Readonly<SessionFormOptions>): ReactNode {
  const { day, session } = options;
  const { form, editor, initialSession, save, newBest } = useSessionForm(options);
  const { timeZone } = useDayContext(day);
  if (newBest) return <NewBestScreen newBest={newBest} onClose={editor.cancel} />;
  return (
    <EditorScreen
      title={`Session ${initialSession.number}`}
      editor={editor}
      saveLabel="Save session"
      onSave={save}
    >
      <SectionHeading
        title="Pressures"
        detail={`Out at ${formatStartTime(initialSession.startTime, timeZone)}`}
      />
      <SessionTireFields form={form} day={day} carriedSetup={session ? null : initialSession} />
      <FittedTiresNote form={form} day={day} sessionId={initialSession.id} />
      <SectionHeading title="Laps" />
      <LapEntryCard form={form} />
      <DeferredContent>
        <SectionHeading title="Suspension" />
        <SuspensionFields form={form} />
        <SectionHeading title="Changes and notes" />
        <PendingChanges form={form} day={day} sessionId={initialSession.id} />
        <FormTextField
          control={form.control}
          name="changes"
          label="What else changed"
          placeholder="Gearing, ride height, a new line"
          multiline
        />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="How the bike felt"
          multiline
        />
        <SectionHeading title="Details" />
        <SessionDetailFields form={form} day={day} />
      </DeferredContent>
    </EditorScreen>
  );
}

function PendingChanges({
  form,
  day,
  sessionId,
}: Readonly<{ form: SessionForm; day: TrackDay; sessionId: string }>): ReactNode {
  const session = useWatch({
    control: form.control,
    compute: (values) => ({
      ...values,
      id: sessionId,
      suspension: getSuspension(values.suspension),
    }),
  });
  return <SettingChangesCard day={day} session={session} />;
}
