import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { ListRow } from '@/components/ui/list-row';
import { describeTrack } from '@/domain/tracks/describe-track';
import type { Track } from '@/domain/tracks/track';
import { useUnits } from '@/hooks/use-units';

import { TrackBadge } from './track-badge';

interface TrackRowProps {
  track: Track;
  outline: string | undefined;
  isSelected: boolean;
  onSelect: () => void;
  onEdit?: () => void;
}

export function TrackRow({
  track,
  outline,
  isSelected,
  onSelect,
  onEdit,
}: Readonly<TrackRowProps>): ReactNode {
  const { distance } = useUnits();
  const location = [track.state, track.configuration].filter(Boolean).join(' · ');
  return (
    <Card>
      <CheckRow
        role="radio"
        title={track.name}
        subtitle={location || undefined}
        footnote={describeTrack(track, distance)}
        leading={<TrackBadge track={track} outline={outline} />}
        isChecked={isSelected}
        onPress={onSelect}
      />
      {onEdit && (
        <ListRow
          title="Edit or delete"
          titleVariant="bodyBold"
          titleColor="link"
          aria-label={`Edit or delete ${track.name}`}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
