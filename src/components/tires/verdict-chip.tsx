import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import type { Tone } from '@/constants/theme';
import { type Verdict, VERDICT_LABELS } from '@/domain/tires/verdict';

export const VERDICT_TONES: Record<Verdict, Tone> = {
  recommended: 'success',
  marginal: 'warning',
  not_recommended: 'danger',
  too_hot: 'danger',
  too_cold: 'tooCold',
};

export function VerdictChip({ verdict }: Readonly<{ verdict: Verdict }>): ReactNode {
  return <Chip tone={VERDICT_TONES[verdict]} label={VERDICT_LABELS[verdict]} />;
}
