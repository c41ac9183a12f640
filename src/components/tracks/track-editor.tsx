import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EditorScreen } from '@/components/ui/editor-screen';
import { convertCustomTrack, type Track } from '@/domain/tracks/track';
import {
  createTrackFormSchema,
  getNewTrackFields,
  getTrackFields,
  getTrackFormValues,
} from '@/domain/tracks/track-form';
import { useServices } from '@/hooks/use-services';
import { useSheetEditor } from '@/hooks/use-sheet-editor';
import { useStores } from '@/hooks/use-stores';
import { useUnits } from '@/hooks/use-units';

import { TrackLayoutFields } from './track-layout-fields';
import { TrackLocationFields } from './track-location-fields';

export interface TrackEditorTarget {
  /** The custom track to edit. Without it a new one is created. */
  track?: Track;
  suggestedName?: string;
}

export interface TrackEditorHandle {
  /** Closes the editor, and asks first when it has changes. */
  cancel: () => void;
}

interface TrackEditorProps extends TrackEditorTarget {
  ref: Ref<TrackEditorHandle>;
  onSave: (track: Track) => void;
  onClose: () => void;
}

export function TrackEditor({
  ref,
  track,
  suggestedName = '',
  onSave,
  onClose,
}: Readonly<TrackEditorProps>): ReactNode {
  const { createId, locale } = useServices();
  const { journal } = useStores();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createTrackFormSchema(useUnits().distance)),
    defaultValues: getTrackFormValues(
      track ?? getNewTrackFields(suggestedName, locale.getTimeZone()),
    ),
  });
  const { isDirty } = useFormState({ control });
  const editor = useSheetEditor(isDirty, onClose);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  useImperativeHandle(ref, () => ({ cancel: editor.cancel }));

  const saveTrack = handleSubmit((values) => {
    const input = { ...getTrackFields(values), id: track?.id ?? createId() };
    return editor.commit(
      () => journal.save('customTrack', input),
      () => onSave(convertCustomTrack({ ...input, deleted: false })),
    );
  });

  function deleteTrack(trackId: string): void {
    setIsConfirmingDeletion(false);
    void editor.commit(() => journal.remove('customTrack', trackId));
  }

  return (
    <>
      <EditorScreen
        title={track ? 'Edit track' : 'New track'}
        editor={editor}
        saveLabel="Save track"
        onSave={() => void saveTrack()}
      >
        <TrackLayoutFields control={control} />
        <TrackLocationFields control={control} />
        {track && (
          <Button
            label="Delete track"
            variant="secondary"
            icon="delete"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </EditorScreen>
      {track && isConfirmingDeletion && (
        <ConfirmDialog
          title={`Delete ${track.name}?`}
          message="Your track days and lap times there stay in your journal."
          confirmLabel="Delete"
          onConfirm={() => deleteTrack(track.id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
