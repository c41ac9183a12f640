import { useRouter } from 'expo-router';
import { type ComponentType, createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  type ColorName,
  RADII,
  SPACING,
  type TextVariant,
  type Tone,
  TONE_COLORS,
} from '@/constants/theme';
import type { CompoundAdvice } from '@/domain/tires/advise-compound';
import { getBasisLabel } from '@/domain/tires/citations';
import { describeTargetScope } from '@/domain/tires/describe-pressures';
import { formatWarmerSetting } from '@/domain/tires/describe-warmers';
import { getCompoundName } from '@/domain/tires/tire-catalog';
import { VERDICT_LABELS } from '@/domain/tires/verdict';
import { useColors } from '@/hooks/use-colors';
import { useUnits } from '@/hooks/use-units';
import { formatCount } from '@/utils/format-count';
import { formatRange, formatValue } from '@/utils/units';

import { DurabilityMeter } from './durability-meter';
import { VERDICT_TONES } from './verdict-chip';
import { WindowBar } from './window-bar';

interface CellProps {
  advice: CompoundAdvice;
  trackC: number;
}

/** Is true when the table's columns have room for the larger type. */
export const WideColumnsContext = createContext(false);

interface CellTextProps {
  wideVariant?: TextVariant;
  narrowVariant?: TextVariant;
  color?: ColorName;
  children: ReactNode;
}

function CellText({
  wideVariant = 'caption',
  narrowVariant = 'dense',
  color = 'textMuted',
  children,
}: Readonly<CellTextProps>): ReactNode {
  const variant = use(WideColumnsContext) ? wideVariant : narrowVariant;
  return (
    <Text variant={variant} color={color} style={styles.text}>
      {children}
    </Text>
  );
}

function CellValue({ children }: Readonly<{ children: string }>): ReactNode {
  return (
    <CellText wideVariant="subheading" color="text">
      {children}
    </CellText>
  );
}

/** A chip that spans its cell, because Chip's capitals and padding do not fit a narrow column. */
function CellTag({ tone, label }: Readonly<{ tone: Tone; label: string }>): ReactNode {
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[fill] }]}>
      <CellText wideVariant="captionBold" color={text}>
        {label}
      </CellText>
    </View>
  );
}

export function NameCell({
  advice: { compound },
  isFitted,
}: Readonly<Omit<CellProps, 'trackC'> & { isFitted: boolean }>): ReactNode {
  return (
    <>
      {isFitted && <CellTag tone="warning" label="On your bike" />}
      <CellText>{compound.maker}</CellText>
      <CellValue>{compound.shortName}</CellValue>
    </>
  );
}

function VerdictCell({ advice: { verdict } }: Readonly<CellProps>): ReactNode {
  // The space lets the longest label wrap after its slash.
  const label = VERDICT_LABELS[verdict].replace('/', '/ ');
  return <CellTag tone={VERDICT_TONES[verdict]} label={label} />;
}

function WindowCell({ advice, trackC }: Readonly<CellProps>): ReactNode {
  const { compound, verdict } = advice;
  const range = formatRange(compound.minTrackC, compound.maxTrackC, useUnits().temperature, 0);
  return (
    <>
      <View style={styles.bar}>
        <WindowBar window={compound} trackC={trackC} verdict={verdict} />
      </View>
      <CellValue>{range}</CellValue>
      <CellText>{getBasisLabel(compound.basis.window)}</CellText>
    </>
  );
}

function WarmersCell({ advice: { compound } }: Readonly<CellProps>): ReactNode {
  const setting = formatWarmerSetting(compound, useUnits().temperature);
  return (
    <>
      <CellValue>{compound.warmersRequired ? 'Required' : 'Optional'}</CellValue>
      {setting !== null && <CellText color="text">{setting}</CellText>}
      <CellText>{getBasisLabel(compound.basis.warmers)}</CellText>
    </>
  );
}

function PressureFigure({ psi }: Readonly<{ psi: number | null }>): ReactNode {
  const { pressure } = useUnits();
  if (psi === null) return <CellValue>Ask vendor</CellValue>;
  return (
    <CellText wideVariant="headline" narrowVariant="heading" color="text">
      {formatValue(psi, pressure)}
      <CellText> {pressure.symbol}</CellText>
    </CellText>
  );
}

function HotPressureCell({ advice: { pressures } }: Readonly<CellProps>): ReactNode {
  return (
    <>
      <PressureFigure psi={pressures.hotPsi} />
      {pressures.kind === 'catalog' && (
        <CellText>{getBasisLabel(pressures.basis.hotPressure)}</CellText>
      )}
      {pressures.kind !== 'missing' && <CellText>{describeTargetScope(pressures)}</CellText>}
    </>
  );
}

function ColdPressureCell({ advice: { pressures } }: Readonly<CellProps>): ReactNode {
  return (
    <>
      <PressureFigure psi={pressures.coldPsi} />
      {pressures.kind === 'catalog' && (
        <CellText>{getBasisLabel(pressures.basis.coldPressure)}</CellText>
      )}
    </>
  );
}

function DurabilityCell({ advice: { compound } }: Readonly<CellProps>): ReactNode {
  return (
    <>
      <View style={[styles.bar, styles.meter]}>
        <DurabilityMeter rating={compound.durabilityRating} />
      </View>
      <CellText>{getBasisLabel(compound.basis.durability)}</CellText>
    </>
  );
}

function SourcesCell({ advice: { compound } }: Readonly<CellProps>): ReactNode {
  const router = useRouter();
  const label = formatCount(compound.sourceIds.length, 'source');
  return (
    <Touchable
      aria-label={`${label} for ${getCompoundName(compound)}`}
      onPress={() => router.push({ pathname: '/sources', params: { ids: compound.id } })}
      style={styles.link}
    >
      <CellText wideVariant="captionBold" color="link">
        {label}
      </CellText>
    </Touchable>
  );
}

export const COMPARE_ROWS: readonly { label: string; Cell: ComponentType<CellProps> }[] = [
  { label: 'Verdict', Cell: VerdictCell },
  { label: 'Track window', Cell: WindowCell },
  { label: 'Warmers', Cell: WarmersCell },
  { label: 'Hot pressure', Cell: HotPressureCell },
  { label: 'Cold pressure', Cell: ColdPressureCell },
  { label: 'Durability', Cell: DurabilityCell },
  { label: 'Sources', Cell: SourcesCell },
];

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  tag: { alignSelf: 'stretch', paddingVertical: SPACING.xs, borderRadius: RADII.chip },
  bar: { alignSelf: 'stretch', paddingHorizontal: SPACING.xs },
  meter: { alignItems: 'center', paddingVertical: SPACING.xs },
  link: { alignSelf: 'stretch', justifyContent: 'center' },
});
