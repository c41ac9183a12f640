import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { WearSuggestion } from '@/domain/wear/wear-analysis';
import { useOpenWebPage } from '@/hooks/use-open-web-page';

export function WearSourcesCard({ sources }: Readonly<Pick<WearSuggestion, 'sources'>>): ReactNode {
  const openWebPage = useOpenWebPage();
  return (
    <Card>
      {sources.map(({ title, publisher, year, url }) => (
        <ListRow
          key={url}
          role="link"
          title={title}
          titleVariant="bodyBold"
          titleColor="link"
          subtitle={year === null ? publisher : `${publisher} · ${year}`}
          icon="external"
          onPress={() => openWebPage(url)}
        />
      ))}
    </Card>
  );
}
