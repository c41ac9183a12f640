import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { TireField } from '@/components/tires/tire-field';
import { Card } from '@/components/ui/card';
import { FieldPair } from '@/components/ui/field-pair';
import { FormTextField } from '@/components/ui/form-fields';
import { SectionHeading } from '@/components/ui/section-heading';
import type { TextFieldProps } from '@/components/ui/text-field';

import { type BikeFieldsProps, setBikeFields } from './use-bike-form';

const SIZE_FIELD_PROPS: Partial<TextFieldProps> = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  keyboardType: 'numbers-and-punctuation',
};

export function BikeTireFields({ form }: Readonly<BikeFieldsProps>): ReactNode {
  const { control } = form;
  const [catalogId, frontId, frontName, rearId, rearName] = useWatch({
    control,
    name: [
      'catalogId',
      'fittedTireFrontId',
      'fittedTireFrontName',
      'fittedTireRearId',
      'fittedTireRearName',
    ],
  });
  const frontTire = { compoundId: frontId, name: frontName };
  const rearTire = { compoundId: rearId, name: rearName };
  return (
    <>
      <SectionHeading
        title="Tires"
        detail={catalogId === null ? 'Sizes are on the sidewall' : 'Sizes estimated: check yours'}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="frontTireSize"
          label="Front size"
          returnKeyType="next"
          {...SIZE_FIELD_PROPS}
        />
        <FormTextField
          control={control}
          name="rearTireSize"
          label="Rear size"
          {...SIZE_FIELD_PROPS}
        />
      </FieldPair>
      <Card>
        <TireField
          axle="front"
          value={frontTire}
          otherTire={rearTire}
          onChange={({ compoundId, name }) =>
            setBikeFields(form, { fittedTireFrontId: compoundId, fittedTireFrontName: name })
          }
        />
        <TireField
          axle="rear"
          value={rearTire}
          otherTire={frontTire}
          onChange={({ compoundId, name }) =>
            setBikeFields(form, { fittedTireRearId: compoundId, fittedTireRearName: name })
          }
        />
      </Card>
    </>
  );
}
