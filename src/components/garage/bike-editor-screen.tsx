import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { MissingScreen } from '@/components/navigation/missing-screen';
import { DeferredContent } from '@/components/ui/deferred-content';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-fields';
import { SectionHeading } from '@/components/ui/section-heading';
import type { Bike, BikeDetails } from '@/domain/garage/bike';
import { useAddBike } from '@/hooks/use-add-bike';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { useStores } from '@/hooks/use-stores';
import { pickChangedFields } from '@/utils/pick-changed-fields';

import { BikeColorField } from './bike-color-field';
import { BikeEngineFields } from './bike-engine-fields';
import { BikeIdentityFields } from './bike-identity-fields';
import { BikeModFields } from './bike-mod-fields';
import { BikeTireFields } from './bike-tire-fields';
import { useBikeForm } from './use-bike-form';

/** Edits the bike named by the `bikeId` parameter, or adds one when there is none. */
export function BikeEditorScreen(): ReactNode {
  const { bikeId } = useLocalSearchParams<{ bikeId?: string }>();
  const bikes = useRecords('bike');
  if (!bikeId) return <BikeEditor />;
  const bike = bikes.get(bikeId);
  return bike ? <BikeEditor bike={bike} /> : <MissingScreen subject="bike" />;
}

function BikeEditor({ bike }: Readonly<{ bike?: Bike }>): ReactNode {
  const { journal } = useStores();
  const addBike = useAddBike();
  // Saving only the rider's changes keeps an edit that sync brings in while the form is open.
  const [initialBike] = useState(bike);
  const form = useBikeForm(initialBike);
  const { control } = form;
  const editor = useEditor(useFormState({ control }).isDirty);

  function saveBike(details: BikeDetails): Promise<void> {
    return editor.commit(() =>
      initialBike
        ? journal.update('bike', initialBike.id, pickChangedFields(initialBike, details))
        : addBike(details),
    );
  }

  return (
    <EditorScreen
      title={bike ? 'Edit bike' : 'New bike'}
      editor={editor}
      saveLabel="Save bike"
      onSave={() => void form.handleSubmit(saveBike)()}
    >
      <BikeIdentityFields form={form} />
      <FormTextField
        control={control}
        name="nickname"
        label="Nickname"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <SectionHeading title="Color" />
      <BikeColorField form={form} />
      <DeferredContent>
        <BikeEngineFields form={form} />
        <BikeTireFields form={form} />
        <BikeModFields form={form} />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Gearing, spring rates, parts to order"
          multiline
        />
      </DeferredContent>
    </EditorScreen>
  );
}
