import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/modal-screen';
import { SPACING } from '@/constants/theme';
import { MAX_NAME_LENGTH } from '@/domain/records/record-fields';
import { type Axle, AXLE_LABELS, getOtherAxle } from '@/domain/tires/axle';
import {
  canFitAxle,
  getTireLabel,
  isSameTire,
  isTireSelected,
  NO_TIRE,
  type TireSelection,
} from '@/domain/tires/tire-selection';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

import { CompoundList } from './compound-list';

interface TirePickerSheetProps {
  axle: Axle;
  value: TireSelection;
  otherTire: TireSelection;
  onSelect: (tire: TireSelection) => void;
  onClose: () => void;
}

/** Picks a catalog tire, or takes the search text as the name of an unlisted one. */
export function TirePickerSheet({
  axle,
  value,
  otherTire,
  onSelect,
  onClose,
}: Readonly<TirePickerSheetProps>): ReactNode {
  const [query, setQuery] = useState('');
  const { compounds } = useTireCatalog();
  // A search hides the offer, which leaves room for the matches above the keyboard.
  const offersOtherTire =
    query === '' && canFitAxle(otherTire, axle, compounds) && !isSameTire(otherTire, value);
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
      {offersOtherTire && (
        <View style={styles.otherTire}>
          <Card>
            <ListRow
              label={`Same as the ${getOtherAxle(axle)}`}
              title={getTireLabel(otherTire, compounds) ?? ''}
              icon="add"
              onPress={() => onSelect(otherTire)}
            />
          </Card>
        </View>
      )}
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

const styles = StyleSheet.create({
  otherTire: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
