import { showNotice } from './notices';
import { useServices } from './use-services';

/** Returns a function that opens `url` in the in-app browser, and says so when it cannot. */
export function useOpenWebPage(): (url: string) => void {
  const { openWebPage } = useServices();
  return (url) => {
    openWebPage(url).catch(() => showNotice('warning', 'Couldn’t open the page', url));
  };
}
