import { SAVE_FAILURE_MESSAGE, SAVE_FAILURE_TITLE, showNotice } from './notices';
import { useServices } from './use-services';

/** Returns a function that awaits a storage write, shows a failure and resolves to its success. */
export function useWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const { crashReporter } = useServices();
  return (write) =>
    write.then(
      () => true,
      (error: unknown) => {
        crashReporter.reportError('storage.write', error);
        showNotice('danger', SAVE_FAILURE_TITLE, SAVE_FAILURE_MESSAGE);
        return false;
      },
    );
}
