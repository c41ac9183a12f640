import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { type Bike, getBikeShortName } from '@/domain/garage/bike';
import { useRecords } from '@/hooks/use-records';
import { useStores } from '@/hooks/use-stores';
import { useWrite } from '@/hooks/use-write';
import { formatCount } from '@/utils/format-count';

export function DeleteBikeDialog({
  bike,
  onClose,
}: Readonly<{ bike: Bike; onClose: () => void }>): ReactNode {
  const { journal } = useStores();
  const write = useWrite();
  const dayCount = useRecords('trackDay')
    .getAll()
    .filter((day) => day.bikeId === bike.id).length;
  const message =
    dayCount === 0
      ? 'It leaves your garage. This can’t be undone.'
      : `Your journal keeps its ${formatCount(dayCount, 'track day')}, with the bike marked “(removed)”.`;
  return (
    <ConfirmDialog
      title={`Delete ${getBikeShortName(bike)}?`}
      message={message}
      confirmLabel="Delete bike"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void write(journal.remove('bike', bike.id));
      }}
    />
  );
}
