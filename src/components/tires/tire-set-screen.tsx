import { useLocalSearchParams, router } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionFromAdviceButton } from '@/components/journal/session-from-advice-button';
import { MissingScreen } from '@/components/navigation/missing-screen';
import { CardSection } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { DetailScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { adviseCompound } from '@/domain/tires/advise-compound';
import { describeVerdict } from '@/domain/tires/describe-verdict';
import { rankTireSets } from '@/domain/tires/rank-tire-sets';
import { getCompoundAxles, type TireCompound } from '@/domain/tires/tire-catalog';
import { getVerdict } from '@/domain/tires/verdict';
import { useTireAdviceInputs } from '@/hooks/use-tire-advice-inputs';
import { capitalizeText } from '@/utils/capitalize-text';

import { DurabilityMeter } from './durability-meter';
import { TireSetCard } from './tire-set-card';
import { TireSummaryCard } from './tire-summary-card';

const POSITION_LABELS: Record<TireCompound['position'], string> = {
  front: 'Front',
  rear: 'Rear',
  both: 'Front and rear',
};

/** One set, followed by every compound of its product line. */
export function TireSetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { bike, conditions, compounds, options } = useTireAdviceInputs();
  const sets = rankTireSets({ ...conditions, tireType: 'both' }, compounds, options);
  const set = sets.find((candidate) => candidate.id === id);
  if (!set) return <MissingScreen subject="tire" />;

  const { compound: front } = set.front;
  const { compound: rear } = set.rear;
  const lineCompounds = compounds.filter(({ productLine }) => productLine === front.productLine);
  const isSingleCompound = lineCompounds.length === 1;
  const comparedIds = [...new Set([front, rear, ...lineCompounds])].map((compound) => compound.id);
  const openComparison = (): void =>
    router.push({ pathname: '/compare', params: { ids: comparedIds.join(',') } });

  return (
    <DetailScreen
      title={front.productLine}
      backLabel="Result"
      backHref="/result"
      action={{ label: 'Compare', onPress: openComparison }}
    >
      <ScrollContent>
        <TireSetCard set={set} conditions={conditions} bike={bike}>
          {isSingleCompound && (
            <ListRow
              title="Durability"
              titleVariant="bodyBold"
              subtitle={capitalizeText(front.basis.durability.summary)}
              trailing={<DurabilityMeter rating={front.durabilityRating} />}
            />
          )}
          {isSingleCompound && front.note !== null && (
            <CardSection>
              <Text variant="caption">{front.note}</Text>
            </CardSection>
          )}
        </TireSetCard>
        <SessionFromAdviceButton set={set} />
        {!isSingleCompound && (
          <>
            <SectionHeading title="Every compound in this line" />
            {lineCompounds.map((compound) => (
              <CompoundCard
                key={compound.id}
                compound={compound}
                isPicked={compound === front || compound === rear}
              />
            ))}
          </>
        )}
      </ScrollContent>
    </DetailScreen>
  );
}

interface CompoundCardProps {
  compound: TireCompound;
  isPicked: boolean;
}

function CompoundCard({ compound, isPicked }: Readonly<CompoundCardProps>): ReactNode {
  const { conditions, options } = useTireAdviceInputs();
  const tires = getCompoundAxles(compound).map((axle) =>
    adviseCompound(compound, axle, conditions, options),
  );
  const position = POSITION_LABELS[compound.position];
  return (
    <TireSummaryCard
      label={isPicked ? `${position} · In this set` : position}
      title={compound.shortName}
      verdict={getVerdict(compound, conditions)}
      reason={describeVerdict(tires, conditions, options.units.temperature)}
      window={compound}
      trackC={conditions.trackC}
      tires={tires}
      note={compound.note}
    />
  );
}
