import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useJournalExport } from '@/hooks/use-journal-export';

/** Offers a copy of the journal before a step that removes it. */
export function ExportButton(): ReactNode {
  const { isExporting, errorMessage, exportJournal } = useJournalExport();
  return (
    <>
      <Button
        label="Export a copy first"
        variant="secondary"
        isBusy={isExporting}
        onPress={exportJournal}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
