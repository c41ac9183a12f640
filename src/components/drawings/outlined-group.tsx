import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { DRAWING_COLORS } from '@/constants/theme';

/** Gives its children the outline that all drawings have. */
export function OutlinedGroup({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return (
    <G stroke={DRAWING_COLORS.ink} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
      {children}
    </G>
  );
}
