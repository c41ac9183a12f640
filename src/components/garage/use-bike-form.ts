import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { BikeDetails } from '@/domain/garage/bike';
import { bikeFormSchema, type BikeFormValues, getBikeFormValues } from '@/domain/garage/bike-form';

export type BikeForm = UseFormReturn<BikeFormValues, unknown, BikeDetails>;

export interface BikeFieldsProps {
  form: BikeForm;
}

/** Creates the form for `bike`, or for a new bike when it is undefined. */
export function useBikeForm(bike: BikeDetails | undefined): BikeForm {
  return useForm({ resolver: zodResolver(bikeFormSchema), defaultValues: getBikeFormValues(bike) });
}

/** Sets several fields as an edit by the rider, and clears the errors that the edit corrects. */
export function setBikeFields(form: BikeForm, changes: Partial<BikeFormValues>): void {
  for (const name of Object.keys(changes) as (keyof BikeFormValues)[]) {
    const value = changes[name];
    if (value === undefined) continue;
    form.setValue(name, value, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    });
  }
}
