import { type ReactNode, useState } from 'react';

import { TrackRow } from './track-row';

import { ListContent } from '@/components/ui/list-content';
import { Sheet } from '@/components/ui/modal-screen';
import { TextField } from '@/components/ui/text-field';
import { searchTracks } from '@/domain/tracks/search-tracks';
import type { Track } from '@/domain/tracks/track';
import { useTrackOutlines } from '@/hooks/use-track-outlines';
import { useTracks } from '@/hooks/use-tracks';

interface TrackPickerSheetProps {
  selectedTrackId: string | null;
  onSelect: (track: Track) => void;
  onClose: () => void;
}

export function TrackPickerSheet({
  selectedTrackId,
  onSelect,
  onClose,
}: Readonly<TrackPickerSheetProps>): ReactNode {
  const { presets, customTracks } = useTracks();
  const outlines = useTrackOutlines();
  const [query, setQuery] = useState('');
  return (
    <Sheet title="Choose a track" onClose={onClose}>
      <ListContent
        data={searchTracks([...presets, ...customTracks], query)}
        keyExtractor={(track) => track.id}
        ListHeaderComponent={
          <TextField
            label="Search tracks"
            isLabelHidden
            icon="search"
            value={query}
            onChangeText={setQuery}
          />
        }
        renderItem={({ item }) => (
          <TrackRow
            track={item}
            outline={outlines.get(item.id)}
            isSelected={item.id === selectedTrackId}
            onSelect={() => onSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}
