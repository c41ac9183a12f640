import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/link-row';
import type { WearSuggestion } from '@/domain/wear/wear-analysis';

export function WearSourcesCard({ sources }: Readonly<Pick<WearSuggestion, 'sources'>>): ReactNode {
  return (
    <Card>
      {sources.map(({ title, publisher, year, url }) => (
        <LinkRow
          key={url}
          title={title}
          titleVariant="bodyBold"
          titleColor="link"
          subtitle={year === null ? publisher : `${publisher} · ${year}`}
          url={url}
        />
      ))}
    </Card>
  );
}
