import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from './text';

export function FieldError({ message }: Readonly<{ message: string | undefined }>): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="captionBold" color="textDanger">
      {message}
    </Text>
  );
}
