import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BikePickerSheet } from '@/components/garage/bike-picker-sheet';
import { TrackPickerSheet } from '@/components/tracks/track-picker-sheet';
import { Button } from '@/components/ui/button';
import { RidingDaySheet } from '@/components/weather/riding-day-sheet';
import type { RidingSelection } from '@/hooks/use-riding-conditions';

export type SelectorSheetName = 'bike' | 'track' | 'day';

interface SelectorSheetProps {
  name: SelectorSheetName;
  selection: RidingSelection;
  onClose: () => void;
}

/** The Tire Selector's open picker. A choice is remembered, and closes it. */
export function SelectorSheet({
  name,
  selection,
  onClose,
}: Readonly<SelectorSheetProps>): ReactNode {
  const { bike, track, selectBike, updateInputs } = selection;

  const updateAndClose: typeof updateInputs = (changes) => {
    updateInputs(changes);
    onClose();
  };

  if (name === 'day') {
    return (
      <RidingDaySheet
        selection={selection}
        onSelect={(date) => updateAndClose({ date })}
        onClose={onClose}
      />
    );
  }
  if (name === 'track') {
    return (
      <TrackPickerSheet
        selectedTrackId={track?.id ?? null}
        onSelect={({ id }) => updateAndClose({ trackId: id })}
        onSelectNone={() => updateAndClose({ trackId: null })}
        onClose={onClose}
      />
    );
  }
  return (
    <BikePickerSheet
      selectedBikeId={bike?.id ?? null}
      onSelect={({ id }) => {
        selectBike(id);
        onClose();
      }}
      onClose={onClose}
    >
      <Button
        label="Add a bike"
        variant="secondary"
        icon="add"
        onPress={() => {
          onClose();
          router.push('/bike-editor');
        }}
      />
    </BikePickerSheet>
  );
}
