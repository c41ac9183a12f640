import type { ReactNode } from 'react';

import { TreadArch } from '@/components/drawings/tread-arch';
import { ListRow } from '@/components/ui/list-row';
import { AXLE_LABELS } from '@/domain/tires/axle';
import { countPhotos, getZoneSeverities, summarizeWear } from '@/domain/wear/describe-wear';
import type { TireWear } from '@/domain/wear/tire-wear';
import { useTireWear, type WearSubject } from '@/hooks/use-tire-wear';

const ARCH_WIDTH = 60;

interface TireWearRowProps {
  subject: WearSubject;
  onPress: (wear: TireWear) => void;
}

/** A Card row with one tire's finding and its first suggestion. */
export function TireWearRow({ subject, onPress }: Readonly<TireWearRowProps>): ReactNode {
  const { wear } = useTireWear(subject);
  const hasPhotos = countPhotos(wear) > 0;
  return (
    <ListRow
      label={`${AXLE_LABELS[subject.tire]} tire`}
      title={hasPhotos ? summarizeWear(wear) : 'Add photos'}
      subtitle={wear.suggestions[0]?.title ?? (wear.isBlistered ? 'Don’t ride on it' : undefined)}
      leading={<TreadArch width={ARCH_WIDTH} tones={getZoneSeverities(wear)} />}
      icon={hasPhotos ? 'forward' : 'camera'}
      onPress={() => onPress(wear)}
    />
  );
}
