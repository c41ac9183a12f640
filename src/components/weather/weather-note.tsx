import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

/** A caution about an estimate. */
export function WeatherNote({ text }: Readonly<{ text: string }>): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name="alert" />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}
