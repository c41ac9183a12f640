import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { TextButton } from './text-button';

const TONE_STYLES = {
  info: { fill: 'surface', icon: 'info' },
  success: { fill: 'successSurface', icon: 'check' },
  warning: { fill: 'warningSurface', icon: 'alert' },
  danger: { fill: 'dangerSurface', icon: 'alert' },
} satisfies Record<string, { fill: ColorName; icon: IconName }>;

interface BannerProps {
  tone: keyof typeof TONE_STYLES;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A persistent message, with an optional next step. */
export function Banner({ tone, title, message, action }: Readonly<BannerProps>): ReactNode {
  const colors = useColors();
  const { fill, icon } = TONE_STYLES[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      gap="md"
      style={[
        styles.banner,
        action && styles.withAction,
        { backgroundColor: colors[fill], borderColor: colors.border },
      ]}
    >
      <Icon name={icon} />
      <Column isFlexible>
        {title !== undefined && <Text variant="bodyBold">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && <TextButton {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.card, borderWidth: SIZES.border },
  withAction: { paddingBottom: 0 },
});
