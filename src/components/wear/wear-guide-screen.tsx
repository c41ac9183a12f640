import type { ReactNode } from 'react';

import { DeferredContent } from '@/components/ui/deferred-content';
import { ModalScreen } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { goBack } from '@/hooks/go-back';

import { WearGuide } from './wear-guide';

export function WearGuideScreen(): ReactNode {
  return (
    <ModalScreen title="Tire wear guide" leadingAction={{ label: 'Close', onPress: goBack }}>
      <ScrollContent>
        <Text variant="caption" color="textMuted">
          Check hot pressure first, then warmers, then compound, and suspension last. Ask your tire
          vendor before riding on a torn or blistered tire.
        </Text>
        <DeferredContent>
          <WearGuide />
        </DeferredContent>
      </ScrollContent>
    </ModalScreen>
  );
}
