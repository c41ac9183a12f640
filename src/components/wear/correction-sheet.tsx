import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { Axle } from '@/domain/tires/axle';
import type { ZoneWear } from '@/domain/wear/tire-wear';
import type { WearPattern } from '@/domain/wear/wear-analysis';
import { type Zone, ZONE_LABELS } from '@/domain/wear/wear-photo';

import { WearGuide } from './wear-guide';
import { WearPhoto } from './wear-photo';

interface CorrectionSheetProps {
  tire: Axle;
  zone: Zone;
  zoneWear: ZoneWear;
  /** Receives null when the rider returns to the photo's finding. */
  onSelect: (pattern: WearPattern | null) => void;
  onClose: () => void;
}

/** The wear guide as a picker, below the rider's own photo. */
export function CorrectionSheet({
  tire,
  zone,
  zoneWear,
  onSelect,
  onClose,
}: Readonly<CorrectionSheetProps>): ReactNode {
  return (
    <Sheet title={ZONE_LABELS[zone]} onClose={onClose}>
      <ScrollContent>
        <Card>
          <Column>
            <WearPhoto photoId={zoneWear.photoId} label="Your photo" style={styles.photo} />
            <CardSection>
              <Text role="heading" variant="headline">
                What do you see?
              </Text>
              <Text variant="caption" color="textMuted">
                Choose the closest match below. It replaces the finding and updates the suggestions.
              </Text>
              {zoneWear.correction && (
                <TextButton label="Undo my choice" onPress={() => onSelect(null)} />
              )}
            </CardSection>
          </Column>
        </Card>
        <WearGuide tire={tire} onSelect={onSelect} />
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2, borderRadius: 0 },
});
