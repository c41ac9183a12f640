import type { ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { Session } from '@/domain/journal/session';
import { AXLE_FIELDS, getSessionTire } from '@/domain/journal/session-changes';
import { type Axle, AXLE_LABELS, AXLES } from '@/domain/tires/axle';
import { getTireLabel } from '@/domain/tires/tire-selection';
import { useSettingFormats } from '@/hooks/use-setting-formats';
import { formatValue } from '@/utils/units';

const CELL_WIDTH = 140;

/** A Card section with a session's tires and pressures, front beside rear. */
export function LoggedTires({ session }: Readonly<{ session: Session }>): ReactNode {
  return (
    <SplitRow minCellWidth={CELL_WIDTH}>
      {AXLES.map((axle) => (
        <LoggedTire key={axle} session={session} axle={axle} />
      ))}
    </SplitRow>
  );
}

function LoggedTire({ session, axle }: Readonly<{ session: Session; axle: Axle }>): ReactNode {
  const { pressureUnit, compounds } = useSettingFormats();
  const [main, other] = [
    { name: 'hot', psi: session[AXLE_FIELDS[axle].hotPsi] },
    { name: 'cold', psi: session[AXLE_FIELDS[axle].coldPsi] },
  ].flatMap(({ name, psi }) =>
    psi === null ? [] : [{ name, value: formatValue(psi, pressureUnit) }],
  );
  return (
    <Column gap="xs">
      <Column>
        <Metric
          label={AXLE_LABELS[axle]}
          value={main?.value ?? '–'}
          unit={main && `${pressureUnit.symbol} ${main.name}`}
        />
        {other && (
          <Text variant="caption" color="textMuted">
            <Text variant="captionBold">{other.value}</Text> {other.name}
          </Text>
        )}
      </Column>
      <Text variant="caption">
        {getTireLabel(getSessionTire(session, axle), compounds) ?? 'Tire not logged'}
      </Text>
    </Column>
  );
}
