import type { ReactNode } from 'react';

import { useGoBack } from '@/hooks/use-go-back';

import { FailureScreen } from './failure-screen';

/** Is shown for an unknown route, or for a record that was deleted, perhaps on another phone. */
export function MissingScreen({ subject = 'page' }: Readonly<{ subject?: string }>): ReactNode {
  const goBack = useGoBack();
  return (
    <FailureScreen
      title={`This ${subject} isn’t here`}
      message="It may have been deleted, or the link may be out of date."
      actionLabel="Go back"
      onAction={goBack}
    />
  );
}
