import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import type { TireWear } from '@/domain/wear/tire-wear';
import { ZONE_LABELS, ZONES } from '@/domain/wear/wear-photo';

/** The reason for each finding that the rider has not replaced. */
export function EvidenceCard({ wear }: Readonly<{ wear: TireWear }>): ReactNode {
  const findings = ZONES.flatMap((zone) => {
    const { photoFinding, correction } = wear.zones[zone];
    return photoFinding && !photoFinding.problem && !correction ? [photoFinding] : [];
  });
  if (findings.length === 0) return null;
  return (
    <>
      <SectionHeading title="What the photos show" />
      <Card>
        {findings.map(({ zone, evidence }) => (
          <CardSection key={zone}>
            <Text variant="label">{ZONE_LABELS[zone]}</Text>
            <Text variant="caption">{evidence}</Text>
          </CardSection>
        ))}
      </Card>
    </>
  );
}
