import { type ReactNode, useRef, useState } from 'react';

import { SheetFrame } from '@/components/ui/modal-screen';
import type { Track } from '@/domain/tracks/track';

import { TrackEditor, type TrackEditorHandle, type TrackEditorTarget } from './track-editor';
import { type TrackChoiceProps, TrackList } from './track-list';

/** The list and the editor share one sheet, so that saving a new track has only one to close. */
export function TrackPickerSheet(props: Readonly<TrackChoiceProps>): ReactNode {
  const { onSelect, onClose } = props;
  const [editorTarget, setEditorTarget] = useState<TrackEditorTarget | null>(null);
  const editorRef = useRef<TrackEditorHandle>(null);

  function finishEditing(savedTrack: Track): void {
    if (editorTarget?.track) setEditorTarget(null);
    else onSelect(savedTrack);
  }

  return (
    <SheetFrame
      title="Tracks"
      canSwipeAway={editorTarget === null}
      onRequestClose={() => (editorRef.current ? editorRef.current.cancel() : onClose())}
    >
      {editorTarget ? (
        <TrackEditor
          ref={editorRef}
          {...editorTarget}
          onSave={finishEditing}
          onClose={() => setEditorTarget(null)}
        />
      ) : (
        <TrackList
          {...props}
          onAdd={(suggestedName) => setEditorTarget({ suggestedName })}
          onEdit={(track) => setEditorTarget({ track })}
        />
      )}
    </SheetFrame>
  );
}
