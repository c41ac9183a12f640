import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { AXLES } from '@/domain/tires/axle';
import type { WearSubject } from '@/hooks/use-tire-wear';

import { TireWearRow } from './tire-wear-row';
import { WearGuideRow } from './wear-guide-row';
import { getCaptureHref, getWearHref } from './wear-links';

/** The wear of a session's two tires. */
export function SessionWear({ day, session }: Readonly<Omit<WearSubject, 'tire'>>): ReactNode {
  return (
    <>
      <SectionHeading title="Tire wear" />
      <Card>
        {AXLES.map((tire) => (
          <TireWearRow
            key={tire}
            subject={{ day, session, tire }}
            onPress={({ status }) => {
              const getHref = status === 'incomplete' ? getCaptureHref : getWearHref;
              router.push(getHref({ sessionId: session.id, tire }));
            }}
          />
        ))}
        <WearGuideRow />
      </Card>
    </>
  );
}
