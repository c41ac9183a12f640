import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { TextButton } from '@/components/ui/text-button';
import type { Bike } from '@/domain/garage/bike';
import type { AxlePressures } from '@/domain/tires/describe-pressures';
import type { TireSelection } from '@/domain/tires/tire-selection';

interface VendorTargetLinkProps {
  bike: Bike | null | undefined;
  tires: readonly (AxlePressures & { tire: TireSelection })[];
  /** Shows a full button, for a card on which this is the next step. */
  isProminent?: boolean;
}

/** Opens the editor of the vendor's targets for `tires`. They are saved on a bike, so it needs one. */
export function VendorTargetLink({
  bike,
  tires,
  isProminent = false,
}: Readonly<VendorTargetLinkProps>): ReactNode {
  const hasTarget = tires.some(({ pressures }) => pressures.kind === 'vendor');
  const tireParams = tires.map(({ axle, tire }): [string, string] =>
    tire.compoundId === null ? [`${axle}Name`, tire.name] : [`${axle}Id`, tire.compoundId],
  );
  const action =
    bike && !bike.deleted
      ? {
          label: hasTarget ? 'Edit your vendor’s target' : 'Enter your vendor’s target',
          onPress: () =>
            router.push({
              pathname: '/vendor-target',
              params: { bikeId: bike.id, ...Object.fromEntries(tireParams) },
            }),
        }
      : { label: 'Add a bike to save a target', onPress: () => router.push('/bike-editor') };
  return isProminent ? <Button {...action} /> : <TextButton {...action} />;
}
