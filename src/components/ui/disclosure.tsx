import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { Divider } from './layout';
import { ListRow } from './list-row';

interface DisclosureProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A Card row that expands to show its children. */
export function Disclosure({ title, subtitle, children }: Readonly<DisclosureProps>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={title}
        titleVariant="bodyBold"
        subtitle={subtitle}
        icon={isExpanded ? 'collapse' : 'expand'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)}>
          <Divider />
          {children}
        </Animated.View>
      )}
    </View>
  );
}
