import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatLapGain, formatLapTime } from '@/domain/journal/lap-time';
import type { LapChoice, LapPair } from '@/domain/traces/lap-choices';
import { formatDateWithYear } from '@/domain/tracks/local-time';

import { getLapName, type LapRole, SeriesLabel } from './lap-series';

const LAP_ROLES: readonly LapRole[] = ['lap', 'reference'];
const PICKER_TITLES: Record<LapRole, string> = { lap: 'Pick a lap', reference: 'Compare with' };

interface LapPairCardProps {
  pair: LapPair;
  choices: readonly LapChoice[];
  onChange: (pair: LapPair) => void;
}

function describeDifference({ lap, reference }: LapPair): string {
  const differenceMs = lap.timeMs - reference.timeMs;
  if (differenceMs === 0) return 'Same lap time';
  const comparative = differenceMs < 0 ? 'faster' : 'slower';
  return `Lap ${lap.lapNumber} was ${formatLapGain(Math.abs(differenceMs))} ${comparative}`;
}

/** The two laps and their difference. Each lap opens a picker. */
export function LapPairCard({ pair, choices, onChange }: Readonly<LapPairCardProps>): ReactNode {
  const [openRole, setOpenRole] = useState<LapRole | null>(null);
  const { lap, reference } = pair;
  const ownChoices = choices.filter(({ session }) => session === lap.session);

  /** Choosing the lap that the other side shows swaps the two. */
  function selectChoice(choice: LapChoice): void {
    setOpenRole(null);
    onChange(
      openRole === 'lap'
        ? { lap: choice, reference: choice === reference ? lap : reference }
        : { lap: choice === lap ? reference : lap, reference: choice },
    );
  }

  function getOptions(lapRole: LapRole): readonly LapChoice[] {
    if (lapRole === 'lap') return ownChoices;
    // A lap of another session cannot take the first side in a swap.
    return reference.session === lap.session ? choices : choices.filter((choice) => choice !== lap);
  }

  const tone = lap.timeMs <= reference.timeMs ? 'success' : 'warning';
  return (
    <>
      <Card band={{ tone, label: describeDifference(pair) }}>
        <SplitRow minCellWidth="auto">
          {LAP_ROLES.map((lapRole) => (
            <Touchable
              key={lapRole}
              aria-label={`${PICKER_TITLES[lapRole]}: ${getLapName(pair, lapRole)}, ${formatLapTime(pair[lapRole].timeMs)}`}
              onPress={() => setOpenRole(lapRole)}
            >
              <SeriesLabel pair={pair} lapRole={lapRole} />
              <Row gap="xs">
                <Text variant="headline">{formatLapTime(pair[lapRole].timeMs)}</Text>
                <Icon name="expand" color="link" size={16} />
              </Row>
            </Touchable>
          ))}
        </SplitRow>
      </Card>
      {openRole && (
        <Sheet title={PICKER_TITLES[openRole]} onClose={() => setOpenRole(null)}>
          <ScrollContent>
            <Card>
              {getOptions(openRole).map((choice) => (
                <CheckRow
                  key={choice.id}
                  role="radio"
                  title={`Lap ${choice.lapNumber} · ${formatLapTime(choice.timeMs)}`}
                  subtitle={choice.session === lap.session ? undefined : describeSource(choice)}
                  trailing={choice.isPersonalBest && <Chip tone="bestLap" label="Personal best" />}
                  isChecked={choice === pair[openRole]}
                  onPress={() => selectChoice(choice)}
                />
              ))}
            </Card>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

function describeSource({ day, session }: LapChoice): string {
  return `${formatDateWithYear(day.date)} · Session ${session.number}`;
}
