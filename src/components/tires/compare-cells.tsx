import { router } from 'expo-router';
import { type ComponentType, createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  type ColorName,
  RADII,
  SIZES,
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
  wideVariant = 'dense',
  narrowVariant = 'dense',
  color = 'textMuted',
  children,
}: Readonly<CellTextProps>): ReactNode {
  const isWide = use(WideColumnsContext);
  return (
    <Text
      variant={isWide ? wideVariant : narrowVariant}
      color={color}
      style={!isWide && styles.centered}
    >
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

/** A small chip, because Chip's type and padding do not fit a column. */
function CellTag({ tone, label }: Readonly<{ tone: Tone; label: string }>): ReactNode {
  const colors = useColors();
  const { fill, text } = TONE_COLORS[tone];
  const shape = use(WideColumnsContext) ? styles.wideTag : styles.narrowTag;
  return (
    <View
      style={[styles.tag, shape, { backgroundColor: colors[fill], borderColor: colors.onStatus }]}
    >
      <CellText color={text}>{label}</CellText>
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
      <CellText wideVariant="caption">{compound.maker}</CellText>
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
      <CellText wideVariant="captionBold"> {pressure.symbol}</CellText>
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
      <View style={styles.meter}>
        <DurabilityMeter rating={compound.durabilityRating} />
      </View>
      <CellText>{getBasisLabel(compound.basis.durability)}</CellText>
    </>
  );
}

function SourcesCell({ advice: { compound } }: Readonly<CellProps>): ReactNode {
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
  centered: { textAlign: 'center' },
  tag: { paddingVertical: SPACING.xs, borderRadius: RADII.chip },
  narrowTag: { alignSelf: 'stretch' },
  wideTag: { paddingHorizontal: SPACING.sm, borderWidth: SIZES.border },
  bar: { alignSelf: 'stretch', paddingHorizontal: SPACING.xs / 2 },
  meter: { maxWidth: '85%', paddingVertical: SPACING.xs },
  link: { alignSelf: 'stretch', justifyContent: 'center' },
});
