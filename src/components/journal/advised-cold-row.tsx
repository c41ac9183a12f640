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
import { useRecordTables } from '@/hooks/use-records';
import { useSettingFormats } from '@/hooks/use-setting-formats';
import { formatMeasurement } from '@/utils/units';

interface AdvisedColdRowProps {
  day: TrackDay;
  /** The form of a session that is not saved yet. */
  values: SessionFormValues;
  axle: Axle;
  onSelect: (coldPsi: number) => void;
}

/** Offers the cold pressure that was advised after the previous session, until it is changed. */
export function AdvisedColdRow({
  day,
  values,
  axle,
  onSelect,
}: Readonly<AdvisedColdRowProps>): ReactNode {
  const tables = useRecordTables();
  const { compounds, pressureUnit } = useSettingFormats();
  const previous = findPreviousSession(tables, day, { id: '', number: values.number });
  const coldPsi = values[AXLE_FIELDS[axle].coldPsi];
  if (previous?.[AXLE_FIELDS[axle].coldPsi] !== coldPsi) return null;

  const tire = getSessionTire(values, axle);
  const nextColdPsi = getNextColdPsi(tables, previous, { axle, tire }, compounds);
  if (nextColdPsi === null || nextColdPsi === coldPsi) return null;
  const source =
    previous.trackDayId === day.id ? `session ${previous.number}` : 'your last session';
  return (
    <ListRow
      leading={<Icon name="gauge" />}
      title={`${AXLE_LABELS[axle]}: ${formatMeasurement(nextColdPsi, pressureUnit)} cold`}
      subtitle={`Advised after ${source}`}
      trailing={
        <Text variant="bodyBold" color="link">
          Use it
        </Text>
      }
      onPress={() => onSelect(nextColdPsi)}
    />
  );
}
