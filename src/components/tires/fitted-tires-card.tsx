import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionFromFittedButton } from '@/components/journal/session-from-advice-button';
import { Card, CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { FittedDayNote } from '@/components/weather/fitted-day-note';
import { getBikeShortName } from '@/domain/garage/bike';
import {
  adviseFittedTires,
  type FittedAdvice,
  type FittedTire,
} from '@/domain/tires/advise-fitted-tires';
import { AXLE_LABELS, AXLES } from '@/domain/tires/axle';
import { VERDICT_LABELS } from '@/domain/tires/verdict';
import { useTireAdviceInputs } from '@/hooks/use-tire-advice-inputs';

import { FittedTireField } from './fitted-tire-field';
import { PressureSections } from './pressure-sections';
import { SourcesFooter } from './sources-footer';
import { VERDICT_TONES, VerdictChip } from './verdict-chip';

const PROMPT_TEXT = 'Get a verdict and pressures for the tires you already have.';

/** The verdict and pressures of the tires on the selected bike, or a prompt to name them. */
export function FittedTiresCard(): ReactNode {
  const { bike, conditions, compounds, options } = useTireAdviceInputs();
  if (!bike) {
    return (
      <Card>
        <ListRow
          title="Add your bike"
          subtitle={PROMPT_TEXT}
          icon="forward"
          onPress={() => router.push('/bike-editor')}
        />
      </Card>
    );
  }

  const advice = adviseFittedTires(bike, conditions, compounds, options.units.temperature);
  const { tires, rating } = advice;
  const emptyAxleFields = AXLES.filter((axle) => !tires.some((tire) => tire.axle === axle)).map(
    (axle) => <FittedTireField key={axle} bike={bike} axle={axle} />,
  );
  if (tires.length === 0) {
    return (
      <Card>
        <ListRow title={`What’s on your ${getBikeShortName(bike)}?`} subtitle={PROMPT_TEXT} />
        {emptyAxleFields}
      </Card>
    );
  }

  const band = {
    tone: rating ? VERDICT_TONES[rating.verdict] : ('neutral' as const),
    label: getBandLabel(advice),
    detail: `On your ${getBikeShortName(bike)}`,
  };
  return (
    <>
      <Card band={band}>
        <CardSection>
          <TireNames tires={tires} />
          <Text variant="caption" color="textMuted">
            {rating?.reason ?? 'Outlap can rate only the tires in its catalog.'}
          </Text>
          <FittedDayNote tires={tires} />
        </CardSection>
        {emptyAxleFields}
        {!conditions.isWet && (
          <PressureSections tires={tires} bike={bike} hasWarmers={conditions.hasWarmers} />
        )}
        {rating && <SourcesFooter name="your tires" tires={tires} />}
      </Card>
      <SessionFromFittedButton tires={tires} />
    </>
  );
}

/** Names the axle when only one tire is rated, so that the band does not speak for the other. */
function getBandLabel({ tires, rating }: FittedAdvice): string {
  if (!rating) return 'Not rated';
  const [first, second] = tires.filter(({ verdict }) => verdict !== null);
  const label = VERDICT_LABELS[rating.verdict];
  return first && !second ? `${AXLE_LABELS[first.axle]}: ${label}` : label;
}

/** Names a matching pair once. Each tire gets a chip only when the band cannot speak for both. */
function TireNames({ tires }: Readonly<{ tires: readonly FittedTire[] }>): ReactNode {
  const [front, rear] = tires;
  const hasMixedVerdicts = new Set(tires.flatMap(({ verdict }) => verdict ?? [])).size > 1;
  if (rear && front?.label === rear.label && !hasMixedVerdicts) {
    return <Text variant="heading">{rear.label}</Text>;
  }
  return (
    <>
      {tires.map(({ axle, label, verdict }) => (
        <Row key={axle} isWrapping justify="space-between" gap="xs">
          <Text variant="subheading">
            {AXLE_LABELS[axle]}: {label}
          </Text>
          {hasMixedVerdicts && verdict && <VerdictChip verdict={verdict} />}
        </Row>
      ))}
    </>
  );
}
