import type { ReactNode } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { TEXT_STYLES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ChartLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  text: string;
  anchor?: TextAnchor;
}

/** A tick label or caption inside a chart's Svg. */
export function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
}: Readonly<ChartLabelProps>): ReactNode {
  const { fontFamily, fontSize } = TEXT_STYLES.tick;
  return (
    <SvgText
      transform={`translate(${x} ${y})`}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={useColors().textMuted}
    >
      {text}
    </SvgText>
  );
}
