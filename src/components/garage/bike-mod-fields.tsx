import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormNumberField } from '@/components/ui/form-fields';
import { SectionHeading } from '@/components/ui/section-heading';
import { DISPLACEMENT_UNIT } from '@/domain/garage/bike-form';
import type { Mod } from '@/domain/garage/mods';

import { ModChecklist } from './mod-checklist';
import { type BikeFieldsProps, setBikeFields } from './use-bike-form';

export function BikeModFields({ form }: Readonly<BikeFieldsProps>): ReactNode {
  const mods = useWatch({ control: form.control, name: 'mods' });

  function changeMods(nextMods: Mod[]): void {
    setBikeFields(form, { mods: nextMods });
    // An invalid value in the hidden field would block the save with no visible error.
    if (!nextMods.includes('displacement_change')) {
      setBikeFields(form, { builtDisplacementCc: null });
    }
  }

  return (
    <>
      <SectionHeading title="Mods" detail="Tap all that aren’t stock" />
      <ModChecklist mods={mods} onChange={changeMods} />
      {mods.includes('displacement_change') && (
        <FormNumberField
          control={form.control}
          name="builtDisplacementCc"
          label="New displacement"
          hint="Class limits apply to the engine as built."
          unit={DISPLACEMENT_UNIT}
        />
      )}
    </>
  );
}
