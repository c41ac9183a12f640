import { showNotice } from './notices';
import { useServices } from './use-services';

/** Returns a function that opens the app's page in the phone's settings, or says that it cannot. */
export function useOpenSystemSettings(): () => void {
  const { openSystemSettings } = useServices();
  return () => {
    openSystemSettings().catch(() =>
      showNotice(
        'warning',
        'Couldn’t open your phone’s settings',
        'Find Outlap in its list of apps.',
      ),
    );
  };
}
