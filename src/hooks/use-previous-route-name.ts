import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

/** Returns the name of the route below this screen in its stack. */
export function usePreviousRouteName(): string | undefined {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1]?.name,
  );
}
