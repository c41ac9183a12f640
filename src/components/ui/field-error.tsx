import type { ReactNode } from 'react';

import { Text } from './text';

export function FieldError({ message }: Readonly<{ message: string | undefined }>): ReactNode {
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="captionBold" color="textDanger">
      {message}
    </Text>
  );
}
