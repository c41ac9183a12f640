import { type ReactNode, useState } from 'react';

import { ChoicePill } from '@/components/ui/choice-pill';
import { FieldError } from '@/components/ui/field-error';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/modal-screen';
import { ScreenFooter } from '@/components/ui/screen';
import type { Axle } from '@/domain/tires/axle';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/domain/tires/select-comparison';
import { findCompound } from '@/domain/tires/tire-catalog';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { toggleItem } from '@/utils/toggle-item';

import { CompoundList } from './compound-list';

interface ComparePickerSheetProps {
  axle: Axle;
  initialIds: readonly string[];
  onDone: (compoundIds: string[]) => void;
  onClose: () => void;
}

function getCountError(count: number): string | undefined {
  if (count < MIN_COMPARED_COUNT) return `Choose at least ${MIN_COMPARED_COUNT} tires.`;
  return count > MAX_COMPARED_COUNT
    ? `Only ${MAX_COMPARED_COUNT} tires fit. Tap one below to remove it.`
    : undefined;
}

export function ComparePickerSheet({
  axle,
  initialIds,
  onDone,
  onClose,
}: Readonly<ComparePickerSheetProps>): ReactNode {
  const { compounds } = useTireCatalog();
  const [query, setQuery] = useState('');
  const [ids, setIds] = useState([...initialIds]);
  const error = getCountError(ids.length);
  const toggleCompound = (compoundId: string): void => setIds(toggleItem(ids, compoundId));
  const doneAction = {
    label: 'Done',
    isEmphasized: true,
    isDisabled: error !== undefined,
    onPress: () => onDone(ids),
  };
  return (
    <Sheet isAboveKeyboard title={`Choose ${axle}s`} onClose={onClose} action={doneAction}>
      <CompoundList
        axle={axle}
        role="checkbox"
        searchLabel="Search tires"
        query={query}
        onChangeQuery={setQuery}
        checkedIds={ids}
        onPress={toggleCompound}
      />
      <ScreenFooter>
        <FieldError message={error} />
        <Row isWrapping gap="xs">
          {ids
            .flatMap((id) => findCompound(compounds, id) ?? [])
            .map(({ id, shortName }) => (
              <ChoicePill
                key={id}
                role="checkbox"
                label={`${shortName}  ×`}
                accessibilityLabel={shortName}
                isSelected
                onPress={() => toggleCompound(id)}
              />
            ))}
        </Row>
      </ScreenFooter>
    </Sheet>
  );
}
