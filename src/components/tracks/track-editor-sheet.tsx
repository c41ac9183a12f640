import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Modal } from 'react-native';

import { TrackLayoutFields } from './track-layout-fields';
import { TrackLocationFields } from './track-location-fields';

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

interface TrackEditorSheetProps {
  /** The custom track to edit. Without it a new one is created. */
  track: Track | undefined;
  suggestedName: string;
  onSave: (track: Track) => void;
  onClose: () => void;
}

/** It is a sheet and not a route, because it opens over the Track Picker, which is a sheet. */
export function TrackEditorSheet({
  track,
  suggestedName,
  onSave,
  onClose,
}: Readonly<TrackEditorSheetProps>): ReactNode {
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

  const title = track ? 'Edit track' : 'New track';
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal={!isDirty}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={editor.cancel}
    >
      <EditorScreen
        title={title}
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
    </Modal>
  );
}
