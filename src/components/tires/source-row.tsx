import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { getSourceKindLabel } from '@/domain/tires/citations';
import type { TireSource } from '@/domain/tires/tire-catalog';
import { useOpenWebPage } from '@/hooks/use-open-web-page';

interface SourceRowProps {
  source: TireSource;
  /** What the source supports. */
  label?: string;
}

/** A Card row that describes a source and opens it in the in-app browser. */
export function SourceRow({ source, label }: Readonly<SourceRowProps>): ReactNode {
  const openWebPage = useOpenWebPage();
  const origin = [source.publisher, source.year].filter((detail) => detail !== null).join(' · ');
  return (
    <Touchable role="link" onPress={() => openWebPage(source.url)} style={styles.row}>
      <Column isFlexible gap="xs">
        {label !== undefined && <Text variant="label">{label}</Text>}
        <Text variant="subheading">{source.title}</Text>
        <Row isWrapping>
          <Chip
            tone={source.isSecondarySource ? 'warning' : 'neutral'}
            label={getSourceKindLabel(source)}
          />
          <Text variant="captionBold" color="link">
            {origin}
          </Text>
        </Row>
        {source.caveat !== null && (
          <Text variant="caption" color="textMuted">
            {source.caveat}
          </Text>
        )}
      </Column>
      <Icon name="external" color="link" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
