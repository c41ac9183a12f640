import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { formatLapGap } from '@/domain/journal/lap-time';
import type { ComparisonSample } from '@/domain/traces/compare-laps';
import type { LapPair } from '@/domain/traces/lap-choices';
import { useUnits } from '@/hooks/use-units';
import { clampNumber } from '@/utils/clamp-number';
import { appendSymbol, formatMeasurement } from '@/utils/units';

import { getLapName } from './lap-series';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SAMPLES_PER_ACTION = 10;

interface CursorReadoutProps {
  pair: LapPair;
  samples: readonly ComparisonSample[];
  cursorIndex: SharedValue<number>;
  initialIndex: number;
}

/** The figures at the cursor. For a screen reader it is also the slider that moves the cursor. */
export function CursorReadout({
  pair,
  samples,
  cursorIndex,
  initialIndex,
}: Readonly<CursorReadoutProps>): ReactNode {
  const { distance, speed } = useUnits();
  const [index, setIndex] = useState(initialIndex);
  useAnimatedReaction(
    () => cursorIndex.get(),
    (currentIndex) => scheduleOnRN(setIndex, currentIndex),
  );
  const sample = samples[index];
  if (!sample) return null;

  const maxIndex = samples.length - 1;
  function stepCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? SAMPLES_PER_ACTION : -SAMPLES_PER_ACTION;
    cursorIndex.set(clampNumber(index + step, 0, maxIndex));
  }

  const position = appendSymbol(distance.toDisplay(sample.distanceM / 1000).toFixed(2), distance);
  const figures: { label: string; value: string; color: ColorName }[] = [
    {
      label: getLapName(pair, 'lap'),
      value: formatMeasurement(sample.speedKmh, speed),
      color: 'link',
    },
    {
      label: getLapName(pair, 'reference'),
      value: formatMeasurement(sample.referenceSpeedKmh, speed),
      color: 'text',
    },
    { label: `Gap at ${position}`, value: `${formatLapGap(sample.gapMs)} s`, color: 'text' },
  ];
  return (
    <CardSection
      accessible
      // iOS derives no adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label="Position on the lap"
      aria-valuemin={0}
      aria-valuemax={maxIndex}
      aria-valuenow={index}
      aria-valuetext={figures.map(({ label, value }) => `${label}: ${value}`).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepCursor}
    >
      <Row isWrapping align="flex-end" gap="md">
        {figures.map(({ label, value, color }, figureIndex) => (
          <Column key={figureIndex} style={styles.figure}>
            <Text variant="tick" color="textMuted" isTabular>
              {label}
            </Text>
            <Text variant="subheading" color={color} isTabular>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </CardSection>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps the figures still while their digits change, and lets large text wrap.
  figure: { minWidth: '29%' },
});
