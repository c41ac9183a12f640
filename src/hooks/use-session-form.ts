import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';

import type { AdvisedSetup } from '@/domain/journal/advised-setup';
import { getSessionLaps } from '@/domain/journal/best-lap';
import { findPreviousSession } from '@/domain/journal/journal-order';
import { appendTypedLaps } from '@/domain/journal/lap-edits';
import { parseLapEntry } from '@/domain/journal/lap-entry';
import { buildNewSession } from '@/domain/journal/new-session';
import { findNewBest, findPersonalBest, type NewBest } from '@/domain/journal/personal-bests';
import type { Session } from '@/domain/journal/session';
import {
  createSessionFormSchema,
  getSessionFields,
  getSessionFormValues,
  type SessionFormValues,
} from '@/domain/journal/session-form';
import { getNextStartTime } from '@/domain/journal/session-time';
import type { TrackDay } from '@/domain/journal/track-day';
import type { RecordInput } from '@/domain/records/record-kinds';
import { getLocalTime } from '@/domain/tracks/local-time';
import { isSameScope } from '@/domain/weather/resolve-weather';
import { saveSession } from '@/services/save-session';
import { pickChangedFields } from '@/utils/pick-changed-fields';

import { goBack } from './go-back';
import { showNotice } from './notices';
import { useDayContext } from './use-day-context';
import { type Editor, useEditor } from './use-editor';
import { useRecordTables } from './use-records';
import { useServices } from './use-services';
import { useStores } from './use-stores';
import { useUnits } from './use-units';

export type SessionForm = UseFormReturn<SessionFormValues>;

export interface SessionFormOptions {
  day: TrackDay;
  /** The session to edit. Without one, the form starts the day's next session. */
  session?: Session;
  advisedSetup?: AdvisedSetup;
}

interface SessionFormState {
  form: SessionForm;
  editor: Editor;
  /** The session as it was when the form opened. */
  initialSession: RecordInput<'session'>;
  save: () => void;
  /** Is set after a save that beat the personal best, which leaves the editor open to show it. */
  newBest: NewBest | null;
}

export function useSessionForm({
  day,
  session,
  advisedSetup,
}: SessionFormOptions): SessionFormState {
  const { createId } = useServices();
  const { journal, adviceInputs, nextSessionNotes } = useStores();
  const tables = useRecordTables();
  const { timeZone } = useDayContext(day);
  const zonedDate = { date: day.date, timeZone };

  const [initialSession] = useState((): RecordInput<'session'> => {
    if (session) return session;
    const startTime = getNextStartTime(zonedDate, tables.session.getChildren(day.id), Date.now());
    const inputs = adviceInputs.state.getState();
    const newSession = buildNewSession(tables, {
      id: createId(),
      day,
      startTime,
      ridingStyle: inputs,
    });
    const trackC = isSameScope(inputs.measuredScope, day) ? inputs.measuredTrackC : null;
    const notes = nextSessionNotes.getInitialNotes(
      findPreviousSession(tables, day, newSession)?.id,
    );
    return { ...newSession, notes, trackC, ...advisedSetup };
  });
  const [initialValues] = useState(() =>
    getSessionFormValues(initialSession, getSessionLaps(tables, initialSession.id), timeZone),
  );
  const units = useUnits();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createSessionFormSchema(units)),
  });
  const editor = useEditor(useFormState({ control: form.control }).isDirty);
  const [newBest, setNewBest] = useState<NewBest | null>(null);

  function saveValues(values: SessionFormValues): Promise<void> {
    const { timesMs } = parseLapEntry(values.lapText, values.laps.length);
    const { laps } = pickChangedFields(
      { laps: initialValues.laps },
      { laps: appendTypedLaps(values.laps, timesMs, createId) },
    );
    const changes = pickChangedFields(
      getSessionFields(initialValues, zonedDate),
      getSessionFields(values, zonedDate),
    );
    const previousBest = laps && findPersonalBest(tables, day);
    const today = getLocalTime(Date.now(), timeZone).date;
    return editor.commit(
      () =>
        saveSession(journal, { session: initialSession, isNew: !session, changes, laps, today }),
      () => {
        const best = findNewBest(journal.state.getState().tables, day, previousBest);
        if (best) {
          setNewBest(best);
          return;
        }
        goBack();
        // The Tires tab, to which the editor then returns, does not list sessions.
        if (advisedSetup) showNotice('success', `Session ${values.number} is in your journal`);
      },
    );
  }

  return {
    form,
    editor,
    initialSession,
    save: () => void form.handleSubmit(saveValues)(),
    newBest,
  };
}
