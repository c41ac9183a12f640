import { router } from 'expo-router';

/** Leaves the screen, also when a link opened it with no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
