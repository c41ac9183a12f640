import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

const RATINGS = [1, 2, 3, 4, 5];

export function DurabilityMeter({ rating }: Readonly<{ rating: number }>): ReactNode {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={`${rating} of ${RATINGS.length}`} style={styles.meter}>
      {RATINGS.map((step) => (
        <View
          key={step}
          style={[
            styles.segment,
            { backgroundColor: step <= rating ? colors.text : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { width: 88, maxWidth: '100%', flexDirection: 'row', gap: 3, padding: 2 },
  segment: { flex: 1, height: 10, transform: [{ skewX: '-15deg' }] },
});
