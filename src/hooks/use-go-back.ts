import { router } from 'expo-router';

/** Returns a function that leaves the screen, also when a link opened it with no history. */
export function useGoBack(): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
