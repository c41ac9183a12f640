import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { MissingScreen } from '@/components/navigation/missing-screen';
import { Card, CardSection } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormNumberField } from '@/components/ui/form-fields';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { type Bike, getBikeShortName } from '@/domain/garage/bike';
import { type Axle, AXLE_LABELS, AXLES } from '@/domain/tires/axle';
import { getTireLabel, isTireSelected, type TireSelection } from '@/domain/tires/tire-selection';
import {
  applyVendorTargetForm,
  createVendorTargetFormSchema,
  getVendorTargetForm,
} from '@/domain/tires/vendor-target-form';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { useStores } from '@/hooks/use-stores';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useUnits } from '@/hooks/use-units';

type VendorTargetParams = Partial<Record<'bikeId' | `${Axle}Id` | `${Axle}Name`, string>>;

/** Edits the vendor's targets of the tires that the `<axle>Id` or `<axle>Name` parameters name. */
export function VendorTargetScreen(): ReactNode {
  const params = useLocalSearchParams<VendorTargetParams>();
  const bike = useRecords('bike').get(params.bikeId ?? '');
  if (!bike) return <MissingScreen subject="bike" />;
  const tires = {
    front: { compoundId: params.frontId ?? null, name: params.frontName ?? '' },
    rear: { compoundId: params.rearId ?? null, name: params.rearName ?? '' },
  };
  return <VendorTargetEditor bike={bike} tires={tires} />;
}

interface VendorTargetEditorProps {
  bike: Bike;
  tires: Record<Axle, TireSelection>;
}

function VendorTargetEditor({ bike, tires }: Readonly<VendorTargetEditorProps>): ReactNode {
  const { journal } = useStores();
  const { compounds } = useTireCatalog();
  const { pressure } = useUnits();
  const { control, handleSubmit } = useForm({
    defaultValues: getVendorTargetForm(bike.vendorTargets, tires),
    resolver: zodResolver(createVendorTargetFormSchema(pressure)),
  });
  const editor = useEditor(useFormState({ control }).isDirty);
  const saveTargets = handleSubmit((form) => {
    const vendorTargets = applyVendorTargetForm(bike.vendorTargets, tires, form);
    return editor.commit(() => journal.update('bike', bike.id, { vendorTargets }));
  });

  return (
    <EditorScreen
      title="Vendor’s target"
      editor={editor}
      saveLabel="Save target"
      onSave={() => void saveTargets()}
    >
      <Text color="textMuted">
        Ask whether each figure is hot or cold. They are saved on your {getBikeShortName(bike)} for
        these tires, and used in place of Outlap’s dry pressures. Leave a tire’s fields blank to
        remove its target.
      </Text>
      {AXLES.filter((axle) => isTireSelected(tires[axle])).map((axle) => (
        <Card key={axle}>
          <ListRow
            label={`${AXLE_LABELS[axle]} tire`}
            title={getTireLabel(tires[axle], compounds) ?? ''}
          />
          <CardSection>
            <Row align="flex-start" gap="md">
              <Column isFlexible>
                <FormNumberField
                  control={control}
                  name={`${axle}.hotPsi`}
                  label="Hot"
                  aria-label={`${AXLE_LABELS[axle]} hot target`}
                  hint="Just off the track"
                  unit={pressure}
                  returnKeyType="next"
                />
              </Column>
              <Column isFlexible>
                <FormNumberField
                  control={control}
                  name={`${axle}.coldPsi`}
                  label="Cold"
                  aria-label={`${AXLE_LABELS[axle]} cold target`}
                  hint="Before riding, optional"
                  unit={pressure}
                />
              </Column>
            </Row>
          </CardSection>
        </Card>
      ))}
    </EditorScreen>
  );
}
