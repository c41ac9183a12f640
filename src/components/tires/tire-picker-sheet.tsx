import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/modal-screen';
import { MAX_NAME_LENGTH } from '@/domain/records/record-fields';
import { type Axle, AXLE_LABELS } from '@/domain/tires/axle';
import { isTireSelected, NO_TIRE, type TireSelection } from '@/domain/tires/tire-selection';

import { CompoundList } from './compound-list';

interface TirePickerSheetProps {
  axle: Axle;
  value: TireSelection;
  onSelect: (tire: TireSelection) => void;
  onClose: () => void;
}

/** Picks a catalog tire, or takes the search text as the name of an unlisted one. */
export function TirePickerSheet({
  axle,
  value,
  onSelect,
  onClose,
}: Readonly<TirePickerSheetProps>): ReactNode {
  const [query, setQuery] = useState(value.name);
  const typedName = query.trim().replaceAll(/\s+/g, ' ');
  const isNameTooLong = typedName.length > MAX_NAME_LENGTH;
  const clearAction = { label: 'Clear', onPress: () => onSelect(NO_TIRE) };
  return (
    <Sheet
      isAboveKeyboard
      title={`${AXLE_LABELS[axle]} tire`}
      onClose={onClose}
      action={isTireSelected(value) ? clearAction : undefined}
    >
      <CompoundList
        axle={axle}
        role="radio"
        searchLabel="Search or type a tire"
        searchError={isNameTooLong ? `Use at most ${MAX_NAME_LENGTH} characters.` : undefined}
        query={query}
        onChangeQuery={setQuery}
        checkedIds={value.compoundId === null ? [] : [value.compoundId]}
        onPress={(compoundId) => onSelect({ compoundId, name: '' })}
        footer={
          typedName === '' || isNameTooLong ? null : (
            <Card>
              <ListRow
                title={`Use “${typedName}”`}
                subtitle="For a tire that isn’t listed. You can add your vendor’s pressures for it."
                icon="add"
                onPress={() => onSelect({ compoundId: null, name: typedName })}
              />
            </Card>
          )
        }
      />
    </Sheet>
  );
}
