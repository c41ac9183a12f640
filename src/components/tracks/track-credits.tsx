import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';

export function TrackCredits(): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      Figures are for the usual motorcycle layout, from press and club pages, and organizers vary
      it. “Est.” marks one that no source states. Positions © OpenStreetMap contributors (ODbL), by
      way of Open Racetrack DB. Start/finish lines © 2024 zaggy.ai (MIT).
    </Text>
  );
}
