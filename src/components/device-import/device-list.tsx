import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { LapTimerDrawing } from '@/components/drawings/lap-timer-drawing';
import { Card, CardSection } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { NearbyDevice } from '@/services/lap-device/lap-device';

interface DeviceListProps {
  devices: readonly NearbyDevice[];
  isFinished: boolean;
  onSelect: (device: NearbyDevice) => void;
  onScan: () => void;
}

/** Never connects by itself: in a paddock, the first lap timer found can be a neighbor's. */
export function DeviceList({
  devices,
  isFinished,
  onSelect,
  onScan,
}: Readonly<DeviceListProps>): ReactNode {
  const colors = useColors();
  return (
    <ScrollContent>
      <EmptyState
        drawing={<LapTimerDrawing scene="searching" />}
        title="Pick your lap timer"
        message="Keep your RaceBox Mini S or Micro powered and close by, and quit the RaceBox app."
      />
      <SectionHeading title="Nearby" />
      <Card>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            leading={<Icon name="bluetooth" color="link" size={24} />}
            title={device.model}
            subtitle={`Serial ${device.serial}`}
            icon="forward"
            onPress={() => onSelect(device)}
          />
        ))}
        {isFinished ? (
          <ListRow
            title="Search again"
            titleVariant="bodyBold"
            titleColor="link"
            onPress={onScan}
          />
        ) : (
          <CardSection>
            <Row gap="md">
              <ActivityIndicator aria-hidden color={colors.textMuted} />
              <Text color="textMuted">Searching…</Text>
            </Row>
          </CardSection>
        )}
      </Card>
    </ScrollContent>
  );
}
