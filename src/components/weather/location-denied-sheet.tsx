import type { ReactNode } from 'react';

import { LocationOffDrawing } from '@/components/drawings/location-off-drawing';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/modal-screen';
import { CenteredContent } from '@/components/ui/scroll-content';
import { useOpenSystemSettings } from '@/hooks/use-open-system-settings';

export function LocationDeniedSheet({ onClose }: Readonly<{ onClose: () => void }>): ReactNode {
  const openSystemSettings = useOpenSystemSettings();

  function openSettings(): void {
    onClose();
    openSystemSettings();
  }

  return (
    <Sheet title="Weather" closeLabel="Close" onClose={onClose}>
      <CenteredContent>
        <EmptyState
          drawing={<LocationOffDrawing />}
          title="Location access is off"
          message="Outlap uses your approximate location only to fetch the weather. Allow it in Settings, or choose a listed track and fetch again."
        >
          <Button label="Open Settings" onPress={openSettings} />
          <Button label="Enter it myself" variant="secondary" onPress={onClose} />
        </EmptyState>
      </CenteredContent>
    </Sheet>
  );
}
