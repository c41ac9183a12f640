import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { scaleWithFont } from '@/constants/scale-with-font';

import { Row } from './layout';

/** Two fields side by side. */
export function FieldPair({
  children: [first, second],
}: Readonly<{ children: [ReactNode, ReactNode] }>): ReactNode {
  return (
    <Row isWrapping align="flex-start" gap="md">
      <View style={styles.field}>{first}</View>
      <View style={styles.field}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: scaleWithFont(130) },
});
