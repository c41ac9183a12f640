import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { Session } from '@/domain/journal/session';
import { MAX_NOTES_LENGTH } from '@/domain/records/record-fields';
import type { Axle } from '@/domain/tires/axle';
import { appendNote, findNextSession, formatSuggestionNote } from '@/domain/wear/next-session-note';
import type { WearSuggestion } from '@/domain/wear/wear-analysis';
import { showNotice } from '@/hooks/notices';
import { useRecordTables } from '@/hooks/use-records';
import { useStores } from '@/hooks/use-stores';
import { useWrite } from '@/hooks/use-write';

interface NextSessionButtonProps {
  session: Session;
  tire: Axle;
  suggestion: WearSuggestion;
}

/** Copies the suggestion into the next session's notes, and then says where it is. */
export function NextSessionButton({
  session,
  tire,
  suggestion,
}: Readonly<NextSessionButtonProps>): ReactNode {
  const { nextSessionNotes } = useStores();
  const write = useWrite();
  const { notes } = useStore(nextSessionNotes.pending.state);
  const nextSession = findNextSession(useRecordTables(), session);
  const note = formatSuggestionNote(tire, suggestion);

  function addNote(): void {
    if (appendNote(nextSession?.notes ?? '', note).length > MAX_NOTES_LENGTH) {
      showNotice('warning', 'The next session’s notes are full', 'Shorten them and try again.');
    } else {
      void write(nextSessionNotes.addNote(session, tire, note));
    }
  }

  if (nextSession?.notes.includes(note)) {
    const subject =
      nextSession.trackDayId === session.trackDayId
        ? `session ${nextSession.number}`
        : 'this bike’s next session';
    return <Banner tone="success" message={`Added to the notes of ${subject}.`} />;
  }
  if (notes.some(({ sessionId, text }) => sessionId === session.id && text === note)) {
    return <Banner tone="success" message="Saved. It will be in the notes of your next session." />;
  }
  // Below the advice to stop, "use" could be read as permission to use the tire.
  const label = suggestion.kind === 'stop' ? 'Add to next session’s notes' : 'Use in next session';
  return <Button label={label} onPress={addNote} />;
}
