import type { ReactNode } from 'react';

import { CardSection } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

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
