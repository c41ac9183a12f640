import type { ReactNode } from 'react';

import { PressureAnswer } from '@/components/pressure-check/pressure-answer';
import { MissingWarmersBanner } from '@/components/tires/missing-warmers-banner';
import { Card, CardSection } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { SectionHeading } from '@/components/ui/section-heading';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { describeSessionConditions } from '@/domain/journal/describe-conditions';
import { getHotReadings } from '@/domain/journal/hot-readings';
import type { Session } from '@/domain/journal/session';
import { getSessionTire } from '@/domain/journal/session-changes';
import { ADJUSTERS, formatSuspensionSetting } from '@/domain/journal/suspension';
import type { TrackDay } from '@/domain/journal/track-day';
import { AXLE_LABELS, AXLES } from '@/domain/tires/axle';
import { useDayContext } from '@/hooks/use-day-context';
import { useUnits } from '@/hooks/use-units';

import { LoggedTires } from './logged-tires';

/** The tires, pressures and suspension that a session was ridden with. */
export function SessionSetup({
  day,
  session,
}: Readonly<{ day: TrackDay; session: Session }>): ReactNode {
  const { temperature } = useUnits();
  const { bike } = useDayContext(day);
  const hasSuspension = Object.values(session.suspension).some((setting) => setting !== null);
  return (
    <>
      <SectionHeading title="Setup" />
      <Card>
        <LoggedTires session={session} />
        {hasSuspension && (
          <SplitRow minCellWidth="auto">
            {AXLES.map((axle) => (
              <Column key={axle} gap="xs">
                <Text variant="label">{AXLE_LABELS[axle]} suspension</Text>
                {ADJUSTERS.map(({ name, keys }) => {
                  const setting = session.suspension[keys[axle]];
                  return (
                    <Text key={name} variant="caption" color="textMuted">
                      {name}{' '}
                      <Text variant="captionBold">
                        {setting ? formatSuspensionSetting(setting) : '–'}
                      </Text>
                    </Text>
                  );
                })}
              </Column>
            ))}
          </SplitRow>
        )}
        <CardSection>
          <Text variant="caption" color="textMuted">
            {describeSessionConditions(day, session, temperature)}
          </Text>
        </CardSection>
      </Card>
      <MissingWarmersBanner
        getTire={(axle) => getSessionTire(session, axle)}
        hasWarmers={session.hasWarmers}
      />
      {getHotReadings(session, day, bike).map((reading) => (
        <PressureAnswer key={reading.setup.axle} {...reading} />
      ))}
    </>
  );
}
