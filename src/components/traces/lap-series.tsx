import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import type { LapPair } from '@/domain/traces/lap-choices';
import { useColors } from '@/hooks/use-colors';

export type LapRole = keyof LapPair;

/** The dashes tell the laps apart without color. */
export const SERIES_STYLES: Record<LapRole, { color: ColorName; dashes?: string }> = {
  lap: { color: 'link' },
  reference: { color: 'text', dashes: '4 3' },
};

export function getLapName(pair: LapPair, lapRole: LapRole): string {
  const { session, lapNumber } = pair[lapRole];
  return session.id === pair.lap.session.id ? `Lap ${lapNumber}` : 'Your best';
}

/** A lap's name after a sample of its line in the chart. */
export function SeriesLabel({
  pair,
  lapRole,
}: Readonly<{ pair: LapPair; lapRole: LapRole }>): ReactNode {
  const colors = useColors();
  const { color, dashes } = SERIES_STYLES[lapRole];
  return (
    <Row gap="xs">
      <Svg aria-hidden width={18} height={4}>
        <Path d="M0 2H18" stroke={colors[color]} strokeWidth={3} strokeDasharray={dashes} />
      </Svg>
      <Text variant="label">{getLapName(pair, lapRole)}</Text>
    </Row>
  );
}
