import type { ReactNode } from 'react';

import { goBack } from '@/hooks/go-back';

import { FailureScreen } from './failure-screen';

/** Is shown for an unknown route, or for a record that was deleted, perhaps on another phone. */
export function MissingScreen({ subject = 'page' }: Readonly<{ subject?: string }>): ReactNode {
  return (
    <FailureScreen
      title={`This ${subject} isn’t here`}
      message="It may have been deleted, or the link may be out of date."
      actionLabel="Go back"
      onAction={goBack}
    />
  );
}
