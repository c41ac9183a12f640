import { useState } from 'react';

import type { Editor } from './use-editor';
import { useServices } from './use-services';
import { useWrite } from './use-write';

/** The counterpart of `useEditor` for a form that closes by a callback instead of navigation. */
export function useSheetEditor(isDirty: boolean, onClose: () => void): Editor {
  const { haptics } = useServices();
  const awaitWrite = useWrite();
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function commit(write: () => Promise<unknown>, leave = onClose): Promise<void> {
    setStatus('saving');
    if (await awaitWrite(write())) {
      haptics.playSuccess();
      leave();
    } else {
      setStatus('failed');
    }
  }

  return {
    isSaving: status === 'saving',
    hasFailed: status === 'failed',
    discardPrompt: isDiscarding
      ? { onConfirm: onClose, onCancel: () => setIsDiscarding(false) }
      : null,
    cancel: () => (isDirty ? setIsDiscarding(true) : onClose()),
    commit,
  };
}
