import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/text-button';
import type { Bike } from '@/domain/garage/bike';
import type { AxlePressures } from '@/domain/tires/describe-pressures';
import type { TireSelection } from '@/domain/tires/tire-selection';

interface VendorTargetLinkProps {
  bike: Bike | null | undefined;
  tires: readonly (AxlePressures & { tire: TireSelection })[];
}

/** Opens the editor of the vendor's targets for `tires`. They are saved on a bike, so it needs one. */
export function VendorTargetLink({ bike, tires }: Readonly<VendorTargetLinkProps>): ReactNode {
  const router = useRouter();
  if (!bike || bike.deleted) {
    return (
      <TextButton
        label="Add a bike to save a vendor’s target"
        onPress={() => router.push('/bike-editor')}
      />
    );
  }
  const hasTarget = tires.some(({ pressures }) => pressures.kind === 'vendor');
  const tireParams = tires.map(({ axle, tire }): [string, string] =>
    tire.compoundId === null ? [`${axle}Name`, tire.name] : [`${axle}Id`, tire.compoundId],
  );
  const params = { bikeId: bike.id, ...Object.fromEntries(tireParams) };
  return (
    <TextButton
      label={hasTarget ? 'Edit your vendor’s target' : 'Enter your vendor’s target'}
      onPress={() => router.push({ pathname: '/vendor-target', params })}
    />
  );
}
