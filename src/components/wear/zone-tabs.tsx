import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { TireWear } from '@/domain/wear/tire-wear';
import { type Zone, ZONE_LABELS, ZONES } from '@/domain/wear/wear-photo';
import { useColors } from '@/hooks/use-colors';

import { WearPhoto } from './wear-photo';

const SHORT_LABELS: Record<Zone, string> = { left: 'Left', centre: 'Center', right: 'Right' };

interface ZoneTabsProps {
  wear: TireWear;
  selectedZone: Zone;
  isDisabled: boolean;
  onSelect: (zone: Zone) => void;
}

/** The three steps, each with its photo so far. */
export function ZoneTabs({
  wear,
  selectedZone,
  isDisabled,
  onSelect,
}: Readonly<ZoneTabsProps>): ReactNode {
  const colors = useColors();
  return (
    <Row role="tablist" isWrapping style={styles.row}>
      {ZONES.map((zone) => {
        const { photoId } = wear.zones[zone];
        const isSelected = zone === selectedZone;
        const tabColors = {
          borderColor: colors.border,
          backgroundColor: isSelected ? colors.text : colors.surface,
        };
        return (
          <Touchable
            key={zone}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${ZONE_LABELS[zone]}, ${photoId === null ? 'no photo yet' : 'photo taken'}`}
            disabled={isDisabled}
            onPress={() => onSelect(zone)}
            style={[styles.tab, tabColors]}
          >
            <WearPhoto photoId={photoId} style={styles.photo} />
            <Text variant="captionBold" color={isSelected ? 'surface' : 'text'}>
              {SHORT_LABELS[zone]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  photo: { width: 33, height: 33 },
});
