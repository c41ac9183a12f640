import type { ComponentProps, ReactNode } from 'react';

import { useOpenWebPage } from '@/hooks/use-open-web-page';

import { ListRow } from './list-row';

interface LinkRowProps extends Omit<ComponentProps<typeof ListRow>, 'role' | 'icon' | 'onPress'> {
  url: string;
}

/** A Card row that opens `url` in the in-app browser. */
export function LinkRow({ url, ...rowProps }: Readonly<LinkRowProps>): ReactNode {
  const openWebPage = useOpenWebPage();
  return <ListRow role="link" icon="external" onPress={() => openWebPage(url)} {...rowProps} />;
}
