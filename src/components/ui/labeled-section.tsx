import type { ReactNode } from 'react';

import { CardSection } from './card';
import { Text } from './text';

/** A Card section with a label above one paragraph. */
export function LabeledSection({
  label,
  text,
}: Readonly<{ label: string; text: string }>): ReactNode {
  return (
    <CardSection>
      <Text variant="label">{label}</Text>
      <Text variant="caption">{text}</Text>
    </CardSection>
  );
}
