import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { goBack } from './go-back';
import { useServices } from './use-services';

export interface Editor {
  isSaving: boolean;
  hasFailed: boolean;
  /** Is set while the rider is asked whether to leave an edited form. */
  discardPrompt: { onConfirm: () => void; onCancel: () => void } | null;
  cancel: () => void;
  /** Runs `write`, then `leave`, which closes the editor by default. A failure keeps the form. */
  commit: (write: () => Promise<unknown>, leave?: () => void) => Promise<void>;
}

type EditorStatus = 'editing' | 'saving' | 'failed' | 'closed';

/** Saves and closes a modal form, and asks before a swipe, Back or Cancel loses its edits. */
export function useEditor(isDirty: boolean): Editor {
  const { crashReporter, haptics } = useServices();
  const [status, setStatus] = useState<EditorStatus>('editing');
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const allowRemoval = usePreventRemove(isDirty && status !== 'closed', setBlockedNavigation);

  async function commit(write: () => Promise<unknown>, leave = goBack): Promise<void> {
    setStatus('saving');
    try {
      await write();
    } catch (error) {
      crashReporter.reportError('editor.write', error);
      setStatus('failed');
      return;
    }
    haptics.playSuccess();
    setStatus('closed');
    allowRemoval();
    leave();
  }

  function discardChanges(): void {
    setStatus('closed');
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return {
    isSaving: status === 'saving' || status === 'closed',
    hasFailed: status === 'failed',
    discardPrompt: blockedNavigation && {
      onConfirm: discardChanges,
      onCancel: () => setBlockedNavigation(null),
    },
    cancel: goBack,
    commit,
  };
}
