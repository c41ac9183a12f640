import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SIZES, SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { GAP_STYLES } from '@/constants/theme-styles';
import { useColors } from '@/hooks/use-colors';

import { Divider, Row } from './layout';
import { Text } from './text';

interface CardProps {
  /** A colored band across the top, such as a verdict. */
  band?: CardBandProps;
  /** The card's sections. A divider is drawn between each two. */
  children: ReactNode;
}

export function Card({ band, children }: Readonly<CardProps>): ReactNode {
  const colors = useColors();
  const sections = Children.toArray(children).filter((child) => isValidElement(child));
  const cardColors = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `${SIZES.shadow}px ${SIZES.shadow}px 0 ${colors.border}`,
  };
  return (
    <View style={[styles.card, cardColors]}>
      <View style={styles.content}>
        {band && <CardBand {...band} />}
        {sections.map((section, index) => (
          <Fragment key={section.key}>
            {index > 0 && <Divider />}
            {section}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface CardBandProps {
  tone: Tone;
  label: string;
  detail?: string;
}

function CardBand({ tone, label, detail }: Readonly<CardBandProps>): ReactNode {
  const colors = useColors();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <Row
      isWrapping
      justify="space-between"
      style={[styles.band, { backgroundColor: colors[fill], borderColor: colors.border }]}
    >
      <Text variant="label" color={text}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color={text}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

interface CardSectionProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function CardSection({
  gap = 'xs',
  style,
  ...viewProps
}: Readonly<CardSectionProps>): ReactNode {
  return <View style={[styles.section, GAP_STYLES[gap], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: SIZES.border },
  content: { borderRadius: RADII.card - SIZES.border, overflow: 'hidden' },
  band: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
    borderBottomWidth: SIZES.border,
  },
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
