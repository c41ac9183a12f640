import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { getNextColdPsi } from '@/domain/journal/hot-readings';
import { findPreviousSession } from '@/domain/journal/journal-order';
import { AXLE_FIELDS, getSessionTire } from '@/domain/journal/session-changes';
import type { SessionFormValues } from '@/domain/journal/session-form';
import type { TrackDay } from '@/domain/journal/track-day';
import { type Axle, AXLE_LABELS } from '@/domain/tires/axle';
import { getTirePressures } from '@/domain/tires/calculate-pressures';
import { useDayContext } from '@/hooks/use-day-context';
import { useRecordTables } from '@/hooks/use-records';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useUnits } from '@/hooks/use-units';
import { formatMeasurement } from '@/utils/units';

interface AdvisedColdRowProps {
  day: TrackDay;
  /** The form of a session that is not saved yet. */
  values: SessionFormValues;
  axle: Axle;
  onSelect: (coldPsi: number) => void;
}

interface ColdOffer {
  coldPsi: number;
  origin: string;
}

function useColdOffer({
  day,
  values,
  axle,
}: Omit<AdvisedColdRowProps, 'onSelect'>): ColdOffer | null {
  const tables = useRecordTables();
  const { compounds } = useTireCatalog();
  const { bike } = useDayContext(day);
  const fields = AXLE_FIELDS[axle];
  const coldPsi = values[fields.coldPsi];
  const tire = getSessionTire(values, axle);
  if (coldPsi === null) {
    const setup = { tire, axle, bike, hasWarmers: values.hasWarmers, isWet: day.isWet };
    const startPsi = getTirePressures(setup, compounds).coldPsi;
    // After a hot reading the session has been ridden, so its start can no longer be chosen.
    if (startPsi === null || values[fields.hotPsi] !== null) return null;
    return { coldPsi: startPsi, origin: 'Starting pressure for this tire' };
  }

  const previous = findPreviousSession(tables, day, { id: '', number: values.number });
  if (previous?.[fields.coldPsi] !== coldPsi) return null;
  const nextColdPsi = getNextColdPsi(tables, previous, { axle, tire }, compounds);
  if (nextColdPsi === null || nextColdPsi === coldPsi) return null;
  const source =
    previous.trackDayId === day.id ? `session ${previous.number}` : 'your last session';
  return { coldPsi: nextColdPsi, origin: `Advised after ${source}` };
}

/**
 * Offers the cold pressure that was advised after the previous session until it is changed, or the
 * tire's starting pressure while the field is blank.
 */
export function AdvisedColdRow({ onSelect, ...props }: Readonly<AdvisedColdRowProps>): ReactNode {
  const { pressure } = useUnits();
  const offer = useColdOffer(props);
  if (!offer) return null;
  return (
    <ListRow
      leading={<Icon name="gauge" />}
      title={`${AXLE_LABELS[props.axle]}: ${formatMeasurement(offer.coldPsi, pressure)} cold`}
      subtitle={offer.origin}
      trailing={
        <Text variant="bodyBold" color="link">
          Use it
        </Text>
      }
      onPress={() => onSelect(offer.coldPsi)}
    />
  );
}
