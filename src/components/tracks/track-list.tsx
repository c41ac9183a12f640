import { type ReactNode, useState } from 'react';

import { SignpostDrawing } from '@/components/drawings/signpost-drawing';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListContent } from '@/components/ui/list-content';
import { ModalScreen } from '@/components/ui/modal-screen';
import { ScreenFooter } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { searchTracks } from '@/domain/tracks/search-tracks';
import type { Track } from '@/domain/tracks/track';
import { useTrackOutlines } from '@/hooks/use-track-outlines';
import { useTracks } from '@/hooks/use-tracks';

import { TrackCredits } from './track-credits';
import { TrackRow } from './track-row';

export interface TrackChoiceProps {
  selectedTrackId: string | null;
  onSelect: (track: Track) => void;
  /** Adds the choice of no track, for the weather at the phone's location. */
  onSelectNone?: () => void;
  onClose: () => void;
}

interface TrackListProps extends TrackChoiceProps {
  onAdd: (suggestedName: string) => void;
  onEdit: (track: Track) => void;
}

export function TrackList({
  selectedTrackId,
  onSelect,
  onSelectNone,
  onClose,
  onAdd,
  onEdit,
}: Readonly<TrackListProps>): ReactNode {
  const { presets, customTracks } = useTracks();
  const outlines = useTrackOutlines();
  const [query, setQuery] = useState('');
  const tracks = searchTracks([...customTracks, ...presets], query);
  return (
    <ModalScreen
      isAboveKeyboard
      title="Choose a track"
      leadingAction={{ label: 'Cancel', onPress: onClose }}
    >
      <ListContent
        data={tracks}
        keyExtractor={(track) => track.id}
        renderItem={({ item: track }) => (
          <TrackRow
            track={track}
            outline={outlines.get(track.id)}
            isSelected={track.id === selectedTrackId}
            onSelect={() => onSelect(track)}
            onEdit={track.isPreset ? undefined : () => onEdit(track)}
          />
        )}
        ListHeaderComponent={
          <>
            <TextField
              label="Search tracks"
              isLabelHidden
              icon="search"
              placeholder="Name or state"
              autoCorrect={false}
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
            />
            {onSelectNone && query === '' && (
              <Card>
                <CheckRow
                  role="radio"
                  title="No track"
                  subtitle="Use the weather where I am"
                  leading={<Icon name="location" />}
                  isChecked={selectedTrackId === null}
                  onPress={onSelectNone}
                />
              </Card>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            drawing={<SignpostDrawing />}
            title="No track by that name"
            message="Check the spelling, or add it as a track of your own."
          />
        }
        ListFooterComponent={tracks.length > 0 ? <TrackCredits /> : null}
      />
      <ScreenFooter>
        <Button
          label="Add a custom track"
          variant="secondary"
          icon="add"
          onPress={() => onAdd(tracks.length === 0 ? query.trim() : '')}
        />
      </ScreenFooter>
    </ModalScreen>
  );
}
