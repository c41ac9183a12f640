import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Row } from './layout';
import { Text } from './text';

export function SectionHeading({
  title,
  detail,
}: Readonly<{ title: string; detail?: string }>): ReactNode {
  return (
    <Row isWrapping align="baseline" justify="space-between" style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm, rowGap: 0 },
});
