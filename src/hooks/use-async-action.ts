import { useRef, useState } from 'react';

interface AsyncAction {
  isRunning: boolean;
  /** Runs `action` unless one is already running, and passes its failure to `onError`. */
  run: (action: () => Promise<unknown>, onError: (error: unknown) => void) => void;
}

export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the first has rendered.
  const isRunningRef = useRef(false);

  function run(action: () => Promise<unknown>, onError: (error: unknown) => void): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action()
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, run };
}
