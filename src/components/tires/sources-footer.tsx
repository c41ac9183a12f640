import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { scaleWithFont } from '@/constants/scale-with-font';
import { SPACING } from '@/constants/theme';
import { countSources } from '@/domain/tires/citations';
import { describePressureBasis, joinAxleTexts } from '@/domain/tires/describe-pressures';
import { capitalizeText } from '@/utils/capitalize-text';
import { formatCount } from '@/utils/format-count';

import type { PaneTire } from './pressure-panes';

interface BasisRowProps {
  text: string;
  /** The link to the sources. */
  children: ReactNode;
}

/** A card's last row: where its figures come from, and a link to the sources. */
export function BasisRow({ text, children }: Readonly<BasisRowProps>): ReactNode {
  return (
    <Row isWrapping justify="space-between" style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

interface SourcesFooterProps {
  /** Names the tires for screen readers. */
  name: string;
  tires: readonly PaneTire[];
}

export function SourcesFooter({ name, tires }: Readonly<SourcesFooterProps>): ReactNode {
  const compounds = [...new Set(tires.flatMap(({ compound }) => compound ?? []))];
  const label = formatCount(countSources(compounds), 'source');
  const ids = compounds.map(({ id }) => id).join(',');
  const basis = joinAxleTexts(tires, ({ pressures }) => describePressureBasis(pressures));
  return (
    <BasisRow text={capitalizeText(basis ?? 'about this tire')}>
      <TextButton
        label={label}
        accessibilityLabel={`${label} for ${name}`}
        onPress={() => router.push({ pathname: '/sources', params: { ids } })}
      />
    </BasisRow>
  );
}

const MIN_TEXT_WIDTH = scaleWithFont(150);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, rowGap: 0 },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, paddingVertical: SPACING.sm },
});
