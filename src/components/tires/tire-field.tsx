import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { type Axle, AXLE_LABELS } from '@/domain/tires/axle';
import { getTireLabel, type TireSelection } from '@/domain/tires/tire-selection';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

import { TirePickerSheet } from './tire-picker-sheet';

interface TireFieldProps {
  axle: Axle;
  value: TireSelection;
  /** The tire on the other axle, which the picker offers first. */
  otherTire: TireSelection;
  onChange: (tire: TireSelection) => void;
}

/** A Card row that shows the tire on `axle` and opens the picker. */
export function TireField({
  axle,
  value,
  otherTire,
  onChange,
}: Readonly<TireFieldProps>): ReactNode {
  const { compounds } = useTireCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = `${AXLE_LABELS[axle]} tire`;
  const tireLabel = getTireLabel(value, compounds);
  return (
    <>
      <ListRow
        label={label}
        title={tireLabel ?? 'Not set'}
        titleColor={tireLabel === null ? 'link' : 'text'}
        aria-label={`${label}, ${tireLabel ?? 'not set'}`}
        icon="forward"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TirePickerSheet
          axle={axle}
          value={value}
          otherTire={otherTire}
          onSelect={(tire) => {
            setIsPickerOpen(false);
            onChange(tire);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
