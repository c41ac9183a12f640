import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import type { BikeDetails } from '@/domain/garage/bike';
import { showNotice } from '@/hooks/notices';
import { useAddBike } from '@/hooks/use-add-bike';
import { useClassFinder } from '@/hooks/use-class-finder';
import { useWrite } from '@/hooks/use-write';

/** Offers to move the ad hoc bike into the garage. */
export function SaveBikeOffer({ bike }: Readonly<{ bike: BikeDetails }>): ReactNode {
  const { update } = useClassFinder();
  const addBike = useAddBike();
  const write = useWrite();
  const [isSaving, setIsSaving] = useState(false);

  async function saveBike(): Promise<void> {
    setIsSaving(true);
    const isSaved = await write(
      addBike(bike).then((bikeId) => update({ bikeId, adHocBike: null })),
    );
    setIsSaving(false);
    if (isSaved) showNotice('success', `${bike.model} is in your garage`);
  }

  return (
    <Banner
      tone="info"
      message="This bike isn’t in your garage."
      action={isSaving ? undefined : { label: 'Save to garage', onPress: () => void saveBike() }}
    />
  );
}
