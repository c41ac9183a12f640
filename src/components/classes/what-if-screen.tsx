import { type ReactNode, useState } from 'react';

import { BikeDrawing } from '@/components/drawings/bike-drawing';
import { ModChecklist } from '@/components/garage/mod-checklist';
import { MissingScreen } from '@/components/navigation/missing-screen';
import { Card, CardSection } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { NumberField } from '@/components/ui/number-field';
import { DetailScreen } from '@/components/ui/screen';
import { FormContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { compareBuilds } from '@/domain/classes/compare-builds';
import { formatClassCount } from '@/domain/classes/limiting-mod-text';
import type { RaceClass } from '@/domain/classes/race-class';
import { isRuleConfirmed } from '@/domain/classes/rulebook-basis';
import { type BikeDetails, getBikeFullName } from '@/domain/garage/bike';
import {
  type BikeFormValues,
  DISPLACEMENT_UNIT,
  displacementInputSchema,
  getBikeFormValues,
  getDisplacementAsBuilt,
} from '@/domain/garage/bike-form';
import { useClassFinder } from '@/hooks/use-class-finder';

import { ClassNameList } from './class-name-list';
import { RulesNotice } from './rules-notice';
import { StateFilter } from './state-filter';

const BIKE_WIDTH = 88;

const CHANGE_BANDS = [
  { status: 'ineligible', tone: 'danger', label: 'You would lose' },
  { status: 'eligible', tone: 'success', label: 'You would gain' },
  { status: 'unconfirmed', tone: 'warning', label: 'Ask the club' },
] as const;

const MIN_COUNT_WIDTH = 140;

export function WhatIfScreen(): ReactNode {
  const { bike, classes } = useClassFinder();
  return bike ? <WhatIf bike={bike} classes={classes} /> : <MissingScreen subject="bike" />;
}

function WhatIf({
  bike,
  classes,
}: Readonly<{ bike: BikeDetails; classes: readonly RaceClass[] }>): ReactNode {
  const [edits, setEdits] = useState<Partial<Pick<BikeFormValues, 'mods' | 'builtDisplacementCc'>>>(
    {},
  );
  const build = { ...getBikeFormValues(bike), ...edits };
  const typedDisplacement = displacementInputSchema.safeParse(build.builtDisplacementCc);
  const displacementCc = getDisplacementAsBuilt({
    ...build,
    builtDisplacementCc: typedDisplacement.data ?? null,
  });
  const changes = compareBuilds(bike, { ...bike, mods: build.mods, displacementCc }, classes);

  return (
    <DetailScreen
      title="What if"
      backLabel="Classes"
      backHref="/classes"
      action={{ label: 'Reset', onPress: () => setEdits({}) }}
    >
      <FormContent>
        <Card>
          <ListRow
            title={getBikeFullName(bike)}
            subtitle="Your saved bike stays as it is."
            accessory={<BikeDrawing color={bike.color} width={BIKE_WIDTH} />}
          />
          <SplitRow minCellWidth={MIN_COUNT_WIDTH}>
            <ChangeCount label="Lost" sign="−" classes={changes.ineligible} />
            <ChangeCount label="Gained" sign="+" classes={changes.eligible} />
          </SplitRow>
        </Card>
        <StateFilter />
        <SectionHeading title="Mods" detail="Tap to fit or remove" />
        <ModChecklist mods={build.mods} onChange={(mods) => setEdits({ ...edits, mods })} />
        {build.mods.includes('displacement_change') && (
          <NumberField
            label="New displacement"
            hint="Class limits apply to the engine as built."
            error={typedDisplacement.error?.issues[0]?.message}
            unit={DISPLACEMENT_UNIT}
            value={build.builtDisplacementCc}
            onChange={(builtDisplacementCc) => setEdits({ ...edits, builtDisplacementCc })}
          />
        )}
        {CHANGE_BANDS.filter(({ status }) => changes[status].length > 0).map(
          ({ status, tone, label }) => (
            <Card
              key={status}
              band={{
                tone,
                label,
                detail: formatClassCount(changes[status]),
              }}
            >
              <CardSection>
                <ClassNameList classes={changes[status]} />
              </CardSection>
            </Card>
          ),
        )}
        <RulesNotice />
      </FormContent>
    </DetailScreen>
  );
}

interface ChangeCountProps {
  label: string;
  sign: '+' | '−';
  classes: readonly RaceClass[];
}

function ChangeCount({ label, sign, classes }: Readonly<ChangeCountProps>): ReactNode {
  const confirmedCount = classes.filter(isRuleConfirmed).length;
  const isUnchanged = classes.length === 0;
  return (
    <Column accessible aria-live="polite">
      <Text variant="label">{label}</Text>
      <Text variant="metricValue" color={!isUnchanged && sign === '−' ? 'textDanger' : 'text'}>
        {isUnchanged ? '0' : `${sign}${classes.length}`}
      </Text>
      <Text variant="caption" color="textMuted">
        {confirmedCount} confirmed, {classes.length - confirmedCount}&nbsp;likely
      </Text>
    </Column>
  );
}
