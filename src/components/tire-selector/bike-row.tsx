import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { type Bike, getBikeFullName } from '@/domain/garage/bike';
import { useColors } from '@/hooks/use-colors';

interface BikeRowProps {
  bike: Bike | undefined;
  onChooseBike: () => void;
}

/** The selected bike, or the prompt to add the first one. */
export function BikeRow({ bike, onChooseBike }: Readonly<BikeRowProps>): ReactNode {
  const colors = useColors();
  if (!bike) {
    return (
      <View style={{ backgroundColor: colors.warningSurface }}>
        <ListRow
          title="No bike yet"
          subtitle="Pressures depend on tire size."
          trailing={
            <Text variant="bodyBold" color="link">
              Add a bike
            </Text>
          }
          onPress={() => router.push('/bike-editor')}
        />
      </View>
    );
  }
  return (
    <ListRow
      label={bike.nickname ? `Bike · ${bike.nickname}` : 'Bike'}
      title={getBikeFullName(bike)}
      trailing={
        <Text variant="bodyBold" color="link">
          Change
        </Text>
      }
      onPress={onChooseBike}
    />
  );
}
