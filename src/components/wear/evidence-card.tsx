import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { LabeledSection } from '@/components/ui/labeled-section';
import { SectionHeading } from '@/components/ui/section-heading';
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
          <LabeledSection key={zone} label={ZONE_LABELS[zone]} text={evidence} />
        ))}
      </Card>
    </>
  );
}
