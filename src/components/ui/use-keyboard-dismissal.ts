import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Blurs the focused field on mount. Under a Modal it would keep the keyboard, or bring it back. */
export function useKeyboardDismissal(): void {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
}
