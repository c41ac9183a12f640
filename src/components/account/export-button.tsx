import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useJournalExport } from '@/hooks/use-journal-export';

/** Offers a copy of the journal before a step that removes it. */
export function ExportButton(): ReactNode {
  const { isExporting, errorMessage, exportJournal } = useJournalExport();
  return (
    <Column gap="xs">
      <Button
        label="Export a copy first"
        variant="secondary"
        isBusy={isExporting}
        onPress={exportJournal}
      />
      <Text variant="caption" color="textMuted">
        An export leaves out GPS traces and photos.
      </Text>
      <FieldError message={errorMessage} />
    </Column>
  );
}
