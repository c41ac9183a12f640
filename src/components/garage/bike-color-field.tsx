import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BIKE_PAINTS } from '@/components/drawings/bike-drawing';
import { BikeScene } from '@/components/drawings/bike-scene';
import { Card } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { BIKE_COLORS } from '@/domain/garage/bike';
import { useColors } from '@/hooks/use-colors';
import { capitalizeText } from '@/utils/capitalize-text';

import type { BikeFieldsProps } from './use-bike-form';

export function BikeColorField({ form: { control } }: Readonly<BikeFieldsProps>): ReactNode {
  const colors = useColors();
  const { field } = useController({ control, name: 'color' });
  return (
    <Card>
      <BikeScene color={field.value} />
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {BIKE_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={capitalizeText(color)}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={styles.target}
          >
            <View
              style={[
                styles.ring,
                { borderColor: colors[color === field.value ? 'text' : 'surface'] },
              ]}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: BIKE_PAINTS[color].body, borderColor: colors.border },
                ]}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const SWATCH_SIZE = 34;

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm, rowGap: SPACING.xs },
  target: { width: '25%', alignItems: 'center' },
  ring: { padding: 2, borderRadius: RADII.round, borderWidth: 3 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
  },
});
