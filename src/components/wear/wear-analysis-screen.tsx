import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { getSessionHref } from '@/components/journal/journal-links';
import { MissingScreen } from '@/components/navigation/missing-screen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DetailScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { AXLE_LABELS } from '@/domain/tires/axle';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { PATTERN_GUIDES, WEAR_DISCLAIMER } from '@/domain/wear/wear-guide';
import type { Zone } from '@/domain/wear/wear-photo';
import { useTireWear, type WearSubject } from '@/hooks/use-tire-wear';

import { AnalysisStatus } from './analysis-status';
import { CorrectionSheet } from './correction-sheet';
import { EvidenceCard } from './evidence-card';
import { FindingsCard } from './findings-card';
import { Suggestions } from './suggestions';
import { useWearSubject } from './use-wear-subject';
import { WearGuideRow } from './wear-guide-row';
import { getCaptureHref } from './wear-links';

export function WearAnalysisScreen(): ReactNode {
  const subject = useWearSubject();
  return subject ? <WearAnalysis subject={subject} /> : <MissingScreen subject="session" />;
}

function WearAnalysis({ subject }: Readonly<{ subject: WearSubject }>): ReactNode {
  const { day, session, tire } = subject;
  const controls = useTireWear(subject);
  const { wear } = controls;
  const [correctedZone, setCorrectedZone] = useState<Zone | null>(null);
  const openCapture = (zone?: Zone): void =>
    router.push(getCaptureHref({ sessionId: session.id, tire }, zone));

  return (
    <DetailScreen
      title={`${AXLE_LABELS[tire]} tire wear`}
      backLabel="Session"
      backLabelsByRoute={{ 'days/[dayId]': formatCalendarDate(day.date, 'MMM d') }}
      backHref={getSessionHref(session.id)}
      action={{ label: 'Retake', onPress: () => openCapture() }}
    >
      <ScrollContent>
        <FindingsCard wear={wear} onCorrect={setCorrectedZone} onCapture={openCapture} />
        {wear.isBlistered && wear.suggestions.length === 0 && (
          <Banner
            tone="danger"
            title="Don’t ride on it"
            message={PATTERN_GUIDES.blistering.cause}
          />
        )}
        <AnalysisStatus controls={controls} onCapture={() => openCapture()} />
        <Suggestions subject={subject} controls={controls} />
        <Text variant="caption" color="textMuted">
          {WEAR_DISCLAIMER}
        </Text>
        <EvidenceCard wear={wear} />
        <Card>
          <WearGuideRow />
        </Card>
      </ScrollContent>
      {correctedZone && (
        <CorrectionSheet
          tire={tire}
          zone={correctedZone}
          zoneWear={wear.zones[correctedZone]}
          onSelect={(pattern) => {
            controls.correctZone(correctedZone, pattern);
            setCorrectedZone(null);
          }}
          onClose={() => setCorrectedZone(null)}
        />
      )}
    </DetailScreen>
  );
}
