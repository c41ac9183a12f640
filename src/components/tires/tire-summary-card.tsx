import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { scaleWithFont } from '@/constants/scale-with-font';
import { SPACING } from '@/constants/theme';
import type { CompoundAdvice } from '@/domain/tires/advise-compound';
import { joinAxleTexts } from '@/domain/tires/describe-pressures';
import type { TrackWindow } from '@/domain/tires/tire-catalog';
import type { Verdict } from '@/domain/tires/verdict';
import { useUnits } from '@/hooks/use-units';
import { formatValue } from '@/utils/units';

import { getPaneLabel, TargetDetails } from './pressure-panes';
import { SourcesFooter } from './sources-footer';
import { VerdictChip } from './verdict-chip';
import { WindowBar } from './window-bar';

interface TireSummaryCardProps {
  label: string;
  title: string;
  verdict: Verdict;
  reason: string;
  window: TrackWindow;
  trackC: number;
  tires: readonly CompoundAdvice[];
  note?: string | null;
  onPress?: () => void;
}

/** A set or a compound in a list, with its verdict, reason, pressures and sources. */
export function TireSummaryCard({
  label,
  title,
  verdict,
  reason,
  window,
  trackC,
  tires,
  note,
  onPress,
}: Readonly<TireSummaryCardProps>): ReactNode {
  // The screen says once that a wet track has no pressures.
  const dryTires = tires.filter(
    ({ pressures }) => pressures.kind !== 'missing' || pressures.cause !== 'wet',
  );
  const missingText = joinAxleTexts(dryTires, (tire) => tire.missingPressureNote);
  const body = (
    <CardSection gap="sm">
      <Column>
        <Row isWrapping justify="space-between" style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <VerdictChip verdict={verdict} />
        </Row>
        <Row gap="xs">
          <Text variant="heading">{title}</Text>
          {onPress && <Icon name="forward" color="textMuted" size={16} />}
        </Row>
      </Column>
      <WindowBar window={window} trackC={trackC} verdict={verdict} />
      <Text variant="caption" color="textMuted">
        {reason}
      </Text>
      {Boolean(note) && <Text variant="caption">{note}</Text>}
      {dryTires.some(({ hotPsi }) => hotPsi !== null) && (
        <Row isWrapping align="flex-start">
          {dryTires.map((tire) => (
            <PressureSummary key={tire.axle} tire={tire} hasLabel={tires.length > 1} />
          ))}
        </Row>
      )}
      {missingText !== null && <Text variant="caption">{missingText}</Text>}
    </CardSection>
  );
  return (
    <Card>
      {onPress ? <Touchable onPress={onPress}>{body}</Touchable> : body}
      <SourcesFooter name={title} tires={tires} />
    </Card>
  );
}

interface PressureSummaryProps {
  tire: CompoundAdvice;
  hasLabel: boolean;
}

function PressureSummary({ tire, hasLabel }: Readonly<PressureSummaryProps>): ReactNode {
  const { pressure } = useUnits();
  const { pressures } = tire;
  return (
    <Column style={styles.pressure}>
      {hasLabel && <Text variant="label">{getPaneLabel(tire)}</Text>}
      {pressures.kind === 'missing' ? (
        <Text variant="subheading">No figure</Text>
      ) : (
        <>
          <Metric value={formatValue(pressures.hotPsi, pressure)} unit={`${pressure.symbol} hot`} />
          <TargetDetails target={pressures} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: { rowGap: SPACING.xs },
  label: { flexGrow: 1, flexBasis: scaleWithFont(110) },
  pressure: { flexGrow: 1, flexShrink: 1, flexBasis: scaleWithFont(120) },
});
