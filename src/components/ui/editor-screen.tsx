import type { ReactNode } from 'react';

import { SAVE_FAILURE_MESSAGE, SAVE_FAILURE_TITLE } from '@/hooks/notices';
import type { Editor } from '@/hooks/use-editor';

import { Banner } from './banner';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { DeferredContent } from './deferred-content';
import { ModalScreen } from './modal-screen';
import { ScreenFooter } from './screen';
import { FormContent } from './scroll-content';

interface EditorScreenProps {
  title: string;
  editor: Editor;
  /** The label of the button in thumb reach, such as "Save bike". */
  saveLabel: string;
  /** Replaces "Save" in the header, for a form that stores no record. */
  headerSaveLabel?: string;
  onSave: () => void;
  children: ReactNode;
}

/** A form in a modal route, with Cancel and Save. */
export function EditorScreen({
  title,
  editor,
  saveLabel,
  headerSaveLabel = 'Save',
  onSave,
  children,
}: Readonly<EditorScreenProps>): ReactNode {
  return (
    <ModalScreen
      title={title}
      leadingAction={{ label: 'Cancel', onPress: editor.cancel }}
      trailingAction={{
        label: headerSaveLabel,
        onPress: onSave,
        isEmphasized: true,
        isDisabled: editor.isSaving,
      }}
    >
      <DeferredContent>
        <FormContent>{children}</FormContent>
        <ScreenFooter>
          {editor.hasFailed && (
            <Banner tone="danger" title={SAVE_FAILURE_TITLE} message={SAVE_FAILURE_MESSAGE} />
          )}
          <Button label={saveLabel} onPress={onSave} isBusy={editor.isSaving} />
        </ScreenFooter>
      </DeferredContent>
      {editor.discardPrompt && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...editor.discardPrompt}
        />
      )}
    </ModalScreen>
  );
}
