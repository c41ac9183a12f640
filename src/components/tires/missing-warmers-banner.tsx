import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { type Axle, AXLES } from '@/domain/tires/axle';
import { findCompound } from '@/domain/tires/tire-catalog';
import type { TireSelection } from '@/domain/tires/tire-selection';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

interface MissingWarmersBannerProps {
  getTire: (axle: Axle) => TireSelection;
  hasWarmers: boolean;
}

/** Warns about a tire that needs warmers and has none, whose pressure can still be on target. */
export function MissingWarmersBanner({
  getTire,
  hasWarmers,
}: Readonly<MissingWarmersBannerProps>): ReactNode {
  const { compounds } = useTireCatalog();
  const [first, second] = AXLES.filter(
    (axle) => findCompound(compounds, getTire(axle).compoundId)?.warmersRequired,
  );
  if (hasWarmers || !first) return null;
  return (
    <Banner
      tone="warning"
      title={second ? 'These tires need warmers' : `The ${first} tire needs warmers`}
      message="Without them a race tire can lose grip with no warning, even at the right pressure. Use warmers, or fit a tire made to run without."
    />
  );
}
