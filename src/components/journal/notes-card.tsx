import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function NotesCard({ notes }: Readonly<{ notes: string }>): ReactNode {
  if (notes === '') return null;
  return (
    <Card>
      <CardSection>
        <Text variant="label">Notes</Text>
        <Text>{notes}</Text>
      </CardSection>
    </Card>
  );
}
