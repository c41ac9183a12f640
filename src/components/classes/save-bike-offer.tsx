import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { BikeDetails } from '@/domain/garage/bike';
import { showNotice } from '@/hooks/notices';
import { useAddBike } from '@/hooks/use-add-bike';
import { useClassFinder } from '@/hooks/use-class-finder';
import { useWrite } from '@/hooks/use-write';

/** Offers to move the ad hoc bike into the garage. */
export function SaveBikeOffer({ bike }: Readonly<{ bike: BikeDetails }>): ReactNode {
  const { update } = useClassFinder();
  const addBike = useAddBike();
  const write = useWrite();
  const [isSaving, setIsSaving] = useState(false);

  async function saveBike(): Promise<void> {
    setIsSaving(true);
    const isSaved = await write(
      addBike(bike).then((bikeId) => update({ bikeId, adHocBike: null })),
    );
    setIsSaving(false);
    if (isSaved) showNotice('success', `${bike.model} is in your garage`);
  }

  return (
    <Row isWrapping justify="space-between" style={styles.offer}>
      <Text variant="caption" color="textMuted">
        Not in your garage
      </Text>
      <TextButton label="Save to garage" isDisabled={isSaving} onPress={() => void saveBike()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: SPACING.lg },
});
