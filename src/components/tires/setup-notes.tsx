import type { ReactNode } from 'react';

import { CardSection } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import {
  describeHotReference,
  describeNoWarmersAllowance,
  joinAxleTexts,
} from '@/domain/tires/describe-pressures';
import { describeWarmerUse } from '@/domain/tires/describe-warmers';
import { useUnits } from '@/hooks/use-units';

import type { PaneTire } from './pressure-panes';

interface SetupNotesProps {
  tires: readonly PaneTire[];
  hasWarmers: boolean;
  /** Shown after the notes, such as the link that enters a vendor's target. */
  children?: ReactNode;
}

/** How to read and set the pressures above it: the warmers, and what hot and cold mean. */
export function SetupNotes({ tires, hasWarmers, children }: Readonly<SetupNotesProps>): ReactNode {
  const { pressure, temperature } = useUnits();
  const catalogTires = tires.filter(({ pressures }) => pressures.kind === 'catalog');
  const warmerText = joinAxleTexts(tires, ({ compound, pressures }) =>
    compound ? describeWarmerUse({ compound, pressures }, hasWarmers, temperature) : null,
  );
  const hotText = joinAxleTexts(catalogTires, (tire) => describeHotReference(tire.pressures));
  return (
    <CardSection>
      <Note subject="Warmers:" text={warmerText} />
      <Note subject="Hot means" text={hotText} />
      <Note subject="Cold includes" text={describeNoWarmersAllowance(tires, pressure)} />
      {children}
    </CardSection>
  );
}

function Note({ subject, text }: Readonly<{ subject: string; text: string | null }>): ReactNode {
  if (text === null) return null;
  // A text for each axle has one line each, and starts below the subject.
  const separator = /^(?:Front|Rear):/.test(text) ? '\n' : ' ';
  return (
    <Text variant="caption" color="textMuted">
      <Text variant="captionBold">{subject}</Text>
      {separator}
      {text}
    </Text>
  );
}
