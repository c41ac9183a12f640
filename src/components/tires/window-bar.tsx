import type { ReactNode } from 'react';

import type { NumberRange } from '@/domain/records/measurements';
import type { TrackWindow } from '@/domain/tires/tire-catalog';
import type { Verdict } from '@/domain/tires/verdict';
import { useUnits } from '@/hooks/use-units';
import { formatDegrees, formatMeasurement, formatRange } from '@/utils/units';

import { RangeBar } from './range-bar';
import { VERDICT_TONES } from './verdict-chip';

/** All bars share one scale, so that windows can be compared down a list. */
const SCALE_RANGE_C: NumberRange = { min: -5, max: 68 };

interface WindowBarProps {
  window: TrackWindow;
  trackC: number;
  verdict: Verdict;
  hasLabels?: boolean;
}

/** The track temperature against a tire's window. */
export function WindowBar({
  window: { minTrackC, maxTrackC },
  trackC,
  verdict,
  hasLabels = false,
}: Readonly<WindowBarProps>): ReactNode {
  const { temperature } = useUnits();
  const labels = {
    min: formatDegrees(minTrackC, temperature),
    max: formatDegrees(maxTrackC, temperature),
    value: `Track ${formatDegrees(trackC, temperature)}`,
  };
  return (
    <RangeBar
      domain={SCALE_RANGE_C}
      range={{ min: minTrackC, max: maxTrackC }}
      value={trackC}
      tone={VERDICT_TONES[verdict]}
      summary={`Track ${formatMeasurement(trackC, temperature, 0)}, window ${formatRange(minTrackC, maxTrackC, temperature, 0)}`}
      labels={hasLabels ? labels : undefined}
    />
  );
}
