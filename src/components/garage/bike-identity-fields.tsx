import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { FieldPair } from '@/components/ui/field-pair';
import { FormNumberField, FormTextField } from '@/components/ui/form-fields';
import { CATALOG_BIKES } from '@/data/bikes';
import { YEAR_UNIT, yearInputSchema } from '@/domain/garage/bike-form';
import {
  type CatalogBike,
  formatModelYears,
  getCatalogBike,
  getYearDistance,
} from '@/domain/garage/catalog-bike';
import { getCatalogFigures } from '@/domain/garage/catalog-figures';
import { formatEngine } from '@/domain/garage/engine';

import { CatalogSuggestions } from './catalog-suggestions';
import { updateCatalogMatch } from './update-catalog-match';
import { type BikeFieldsProps, setBikeFields } from './use-bike-form';

/** Year, make and model, which complete from the catalog. */
export function BikeIdentityFields({ form }: Readonly<BikeFieldsProps>): ReactNode {
  const { control } = form;
  const [typedYear, make, model, catalogId] = useWatch({
    control,
    name: ['year', 'make', 'model', 'catalogId'],
  });
  const { dirtyFields } = useFormState({ control, name: ['make', 'model'] });
  const year = yearInputSchema.safeParse(typedYear).data ?? null;
  const catalogBike = getCatalogBike(CATALOG_BIKES, catalogId);
  const isNameEdited = dirtyFields.make === true || dirtyFields.model === true;
  const updateMatch = (): void => updateCatalogMatch(form);

  function selectBike(bike: CatalogBike): void {
    setBikeFields(form, {
      catalogId: bike.id,
      make: bike.make,
      model: bike.model,
      ...getCatalogFigures(bike),
    });
    if (year === null) form.setFocus('year');
    else Keyboard.dismiss();
  }

  return (
    <>
      <FieldPair>
        <FormNumberField
          control={control}
          name="year"
          onEdit={updateMatch}
          label="Year"
          unit={YEAR_UNIT}
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="make"
          onEdit={updateMatch}
          label="Make"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="model"
        onEdit={updateMatch}
        label="Model"
        icon="search"
        placeholder="Try r6, zx6r or gixxer 600"
        hint={getModelHint(catalogBike)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!catalogBike && isNameEdited && (
        <CatalogSuggestions make={make} model={model} year={year} onSelect={selectBike} />
      )}
      {catalogBike && year !== null && getYearDistance(catalogBike, year) > 0 && (
        <Banner
          tone="warning"
          message={`We don’t list a ${year} ${catalogBike.model}, so we used the nearest years. Check the engine figures below.`}
        />
      )}
    </>
  );
}

function getModelHint(catalogBike: CatalogBike | undefined): string {
  if (!catalogBike) return 'Pick a match to fill in the rest, or type in any bike.';
  return `Matched: ${formatEngine(catalogBike)} · ${formatModelYears(catalogBike)}`;
}
