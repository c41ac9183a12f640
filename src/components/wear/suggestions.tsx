import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BasisRow } from '@/components/tires/sources-footer';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { Sheet } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { Tone } from '@/constants/theme';
import { AXLE_FIELDS } from '@/domain/journal/session-changes';
import { describeVerdictBasis } from '@/domain/wear/session-verdict';
import { hasTemperatureWear } from '@/domain/wear/tire-wear';
import type { WearSuggestion } from '@/domain/wear/wear-analysis';
import type { TireWearControls, WearSubject } from '@/hooks/use-tire-wear';
import { useUnits } from '@/hooks/use-units';
import { formatCount } from '@/utils/format-count';

import { NextSessionButton } from './next-session-button';
import { WearSourcesCard } from './wear-sources-card';

const BANDS: Record<WearSuggestion['kind'], { tone: Tone; label: string }> = {
  stop: { tone: 'danger', label: 'Don’t ride on it' },
  change: { tone: 'warning', label: 'One change at a time' },
  check: { tone: 'warning', label: 'Check before you change' },
  keep: { tone: 'neutral', label: 'Leave it for now' },
};

interface SuggestionsProps {
  subject: WearSubject;
  controls: TireWearControls;
}

export function Suggestions({
  subject,
  controls: { wear, sessionVerdict },
}: Readonly<SuggestionsProps>): ReactNode {
  const { temperature } = useUnits();
  const { day, session, tire } = subject;
  const [first, ...others] = wear.suggestions;
  if (!first) return null;
  const lacksHotPressure = session[AXLE_FIELDS[tire].hotPsi] === null;
  const basisNote = describeVerdictBasis(sessionVerdict, temperature);
  const editSession = (): void =>
    router.push({ pathname: '/session-editor', params: { dayId: day.id, sessionId: session.id } });
  return (
    <>
      <SectionHeading title={first.kind === 'stop' ? 'Before you ride' : 'Try next session'} />
      <SuggestionCard suggestion={first} isLeading />
      <NextSessionButton session={session} tire={tire} suggestion={first} />
      {lacksHotPressure && first.kind !== 'stop' && (
        <Button label="Log hot pressure" variant="secondary" icon="gauge" onPress={editSession} />
      )}
      {others.map((suggestion) => (
        <SuggestionCard key={suggestion.title} suggestion={suggestion} />
      ))}
      {basisNote !== null && first.kind !== 'stop' && hasTemperatureWear(wear) && (
        <Banner
          tone="info"
          message={basisNote}
          action={{ label: 'Log track temperature', onPress: editSession }}
        />
      )}
    </>
  );
}

function SuggestionCard({
  suggestion: { kind, title, detail, sources },
  isLeading = false,
}: Readonly<{ suggestion: WearSuggestion; isLeading?: boolean }>): ReactNode {
  const [isSourcesOpen, setIsSourcesOpen] = useState(false);
  const sourcesLabel = formatCount(sources.length, 'source');
  return (
    <>
      <Card band={isLeading ? BANDS[kind] : undefined}>
        <CardSection>
          <Text role="heading" variant={isLeading ? 'headline' : 'subheading'}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </CardSection>
        <BasisRow text="Trackday guidance">
          <TextButton
            label={sourcesLabel}
            accessibilityLabel={`${sourcesLabel} for ${title}`}
            onPress={() => setIsSourcesOpen(true)}
          />
        </BasisRow>
      </Card>
      {isSourcesOpen && (
        <Sheet title="Sources" closeLabel="Close" onClose={() => setIsSourcesOpen(false)}>
          <ScrollContent>
            <SectionHeading title={title} />
            <WearSourcesCard sources={sources} />
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
