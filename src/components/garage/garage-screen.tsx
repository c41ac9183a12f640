import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BikeScene } from '@/components/drawings/bike-scene';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListContent } from '@/components/ui/list-content';
import { ListRow } from '@/components/ui/list-row';
import { TabScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { Bike } from '@/domain/garage/bike';
import { useBikes } from '@/hooks/use-bikes';

import { BikeCard } from './bike-card';
import { DeleteBikeDialog } from './delete-bike-dialog';
import { SwipeToDelete } from './swipe-to-delete';

function addBike(): void {
  router.push('/bike-editor');
}

export function GarageScreen(): ReactNode {
  // The newest bike comes first, so that it is in view after it is added.
  const bikes = useBikes().toReversed();
  const [bikeToDelete, setBikeToDelete] = useState<Bike | null>(null);

  if (bikes.length === 0) {
    return (
      <TabScreen title="Garage">
        <ScrollContent>
          <EmptyState
            drawing={<BikeScene color="white" />}
            title="Your garage is empty"
            message="Add a bike to get its tire pressures, see where it can race and keep its lap times."
          >
            <Button label="Add a bike" onPress={addBike} />
          </EmptyState>
          <Card>
            <ListRow
              title="Type “r6” and it fills in"
              subtitle="Engine and tire sizes for common track bikes"
              leading={<Icon name="search" />}
            />
            <ListRow
              title="Start from the tires you have"
              subtitle="They get their own verdict and pressures"
              leading={<Icon name="gauge" />}
            />
            <ListRow
              title="List your mods"
              subtitle="See which race classes each one costs"
              leading={<Icon name="check" />}
            />
          </Card>
        </ScrollContent>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title="Garage"
      action={
        <IconButton icon="add" variant="filled" accessibilityLabel="Add a bike" onPress={addBike} />
      }
    >
      <ListContent
        data={bikes}
        keyExtractor={(bike) => bike.id}
        renderItem={({ item: bike }) => (
          <SwipeToDelete onSwipe={() => setBikeToDelete(bike)}>
            <BikeCard
              bike={bike}
              onEdit={() => router.push({ pathname: '/bike-editor', params: { bikeId: bike.id } })}
              onDelete={() => setBikeToDelete(bike)}
            />
          </SwipeToDelete>
        )}
      />
      {bikeToDelete && (
        <DeleteBikeDialog bike={bikeToDelete} onClose={() => setBikeToDelete(null)} />
      )}
    </TabScreen>
  );
}
