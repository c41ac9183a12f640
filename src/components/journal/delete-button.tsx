import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Row } from '@/components/ui/layout';
import { TextButton } from '@/components/ui/text-button';

interface DeleteButtonProps {
  /** What is deleted, such as "track day". */
  subject: string;
  consequence: string;
  onDelete: () => void;
}

/** Asks before it deletes. */
export function DeleteButton({
  subject,
  consequence,
  onDelete,
}: Readonly<DeleteButtonProps>): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row justify="center">
      <TextButton
        label={`Delete ${subject}`}
        color="textDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${subject}?`}
          message={`${consequence} This can’t be undone.`}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
