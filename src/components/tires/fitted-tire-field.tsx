import type { ReactNode } from 'react';

import type { Bike } from '@/domain/garage/bike';
import { type Axle, getOtherAxle } from '@/domain/tires/axle';
import {
  chooseTire,
  getFittedTire,
  getFittedTireFields,
  type TireSelection,
} from '@/domain/tires/tire-selection';
import { useStores } from '@/hooks/use-stores';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useWrite } from '@/hooks/use-write';

import { TireField } from './tire-field';

/** A Card row that saves the chosen tire on `bike` at once. */
export function FittedTireField({ bike, axle }: Readonly<{ bike: Bike; axle: Axle }>): ReactNode {
  const { journal } = useStores();
  const { compounds } = useTireCatalog();
  const write = useWrite();
  const tires = { front: getFittedTire(bike, 'front'), rear: getFittedTire(bike, 'rear') };

  function saveTire(tire: TireSelection): void {
    const changes = getFittedTireFields({
      ...tires,
      ...chooseTire(tires, { axle, tire }, compounds),
    });
    void write(journal.update('bike', bike.id, changes));
  }

  return (
    <TireField
      axle={axle}
      value={tires[axle]}
      otherTire={tires[getOtherAxle(axle)]}
      onChange={saveTire}
    />
  );
}
