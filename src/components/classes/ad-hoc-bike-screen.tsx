import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useStore } from 'zustand';

import { BikeEngineFields } from '@/components/garage/bike-engine-fields';
import { BikeIdentityFields } from '@/components/garage/bike-identity-fields';
import { BikeModFields } from '@/components/garage/bike-mod-fields';
import { useBikeForm } from '@/components/garage/use-bike-form';
import { EditorScreen } from '@/components/ui/editor-screen';
import type { BikeDetails } from '@/domain/garage/bike';
import { useEditor } from '@/hooks/use-editor';
import { useStores } from '@/hooks/use-stores';

/** Takes a bike to check without adding it to the garage. With `mode=edit` it edits the last one. */
export function AdHocBikeScreen(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: 'edit' }>();
  const { classFinder } = useStores();
  const previousBike = useStore(classFinder.state, ({ adHocBike }) => adHocBike ?? undefined);
  const form = useBikeForm(mode === 'edit' ? previousBike : undefined);
  const editor = useEditor(useFormState({ control: form.control }).isDirty);

  function selectBike(adHocBike: BikeDetails): Promise<void> {
    return editor.commit(() => classFinder.update({ bikeId: null, adHocBike }));
  }

  return (
    <EditorScreen
      title="Check a bike"
      editor={editor}
      headerSaveLabel="Done"
      saveLabel="Find classes"
      onSave={() => void form.handleSubmit(selectBike)()}
    >
      <BikeIdentityFields form={form} />
      <BikeEngineFields form={form} />
      <BikeModFields form={form} />
    </EditorScreen>
  );
}
