import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TreadArch } from '@/components/drawings/tread-arch';
import { Card, CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { scaleWithFont } from '@/constants/scale-with-font';
import { SIZES, SPACING } from '@/constants/theme';
import { describeZone, getZoneSeverities } from '@/domain/wear/describe-wear';
import type { TireWear, ZoneWear } from '@/domain/wear/tire-wear';
import { type Zone, ZONE_LABELS, ZONES } from '@/domain/wear/wear-photo';
import { useColors } from '@/hooks/use-colors';

import { WearPhoto } from './wear-photo';

const ARCH_WIDTH = 230;
const MIN_CELL_WIDTH = 94;
/** A longer title takes two lines, or it would push the third zone off a small phone's row. */
const MAX_TITLE_LINE_LENGTH = 10;

const ACTION_LABELS = {
  capture: 'Take it',
  retake: 'Retake',
  correct: 'Not right?',
  identify: 'Pick one',
};

interface ZoneActions {
  onCorrect: (zone: Zone) => void;
  onCapture: (zone: Zone) => void;
}

/** The tread's three zones, each with its photo and finding. */
export function FindingsCard({
  wear,
  ...actions
}: Readonly<ZoneActions & { wear: TireWear }>): ReactNode {
  return (
    <Card>
      <CardSection style={styles.arch}>
        <TreadArch width={ARCH_WIDTH} tones={getZoneSeverities(wear)} />
      </CardSection>
      <Row isWrapping align="stretch" style={styles.zones}>
        {ZONES.map((zone) => (
          <ZoneCell key={zone} zone={zone} zoneWear={wear.zones[zone]} {...actions} />
        ))}
      </Row>
      {ZONES.map((zone) => {
        const { photoFinding, correction } = wear.zones[zone];
        if (!photoFinding?.problem || correction) return null;
        return (
          <CardSection key={zone}>
            <Text variant="caption">
              <Text variant="captionBold">{ZONE_LABELS[zone]}: </Text>
              {photoFinding.evidence}
            </Text>
          </CardSection>
        );
      })}
    </Card>
  );
}

function ZoneCell({
  zone,
  zoneWear,
  onCorrect,
  onCapture,
}: Readonly<ZoneActions & { zone: Zone; zoneWear: ZoneWear }>): ReactNode {
  const colors = useColors();
  const { qualifier, title, action } = describeZone(zoneWear);
  const zoneLabel = ZONE_LABELS[zone];
  const onAction = action === 'capture' || action === 'retake' ? onCapture : onCorrect;
  return (
    <View
      style={[styles.cell, !action && styles.cellWithoutAction, { borderColor: colors.divider }]}
    >
      <WearPhoto photoId={zoneWear.photoId} label={`${zoneLabel} photo`} style={styles.photo} />
      <View accessible role="group" aria-label={`${zoneLabel}: ${qualifier} ${title}`}>
        <Text variant="label" style={styles.zoneLabel}>
          {zoneLabel}
        </Text>
        <Text variant="caption" color="textMuted">
          {qualifier}
        </Text>
        <Text variant="subheading">
          {title.length > MAX_TITLE_LINE_LENGTH ? title.replace(' ', '\n') : title}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton
            label={ACTION_LABELS[action]}
            accessibilityLabel={`${ACTION_LABELS[action]} ${zoneLabel}`}
            onPress={() => onAction(zone)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arch: { alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  // The card clips the border of the first cell in each line.
  zones: { gap: 0, marginLeft: -SIZES.divider },
  cell: {
    flexGrow: 1,
    flexBasis: scaleWithFont(MIN_CELL_WIDTH),
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    borderLeftWidth: SIZES.divider,
  },
  cellWithoutAction: { paddingBottom: SPACING.md },
  photo: { height: 72, marginBottom: SPACING.sm },
  zoneLabel: { letterSpacing: 0.3 },
  action: { marginTop: 'auto' },
});
