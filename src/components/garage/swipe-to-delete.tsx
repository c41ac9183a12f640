import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface SwipeToDeleteProps {
  /** Is called after a swipe to the left. The card slides back, so this should ask first. */
  onSwipe: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onSwipe, children }: Readonly<SwipeToDeleteProps>): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => <DeleteIndicator />}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onSwipe();
      }}
    >
      {children}
    </Swipeable>
  );
}

function DeleteIndicator(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.indicator, { backgroundColor: colors.statusDanger }]}>
      <Icon name="delete" color="onStatus" size={28} />
      <Text variant="label" color="onStatus">
        Delete
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Swipeable clips by default, which would cut off the card's shadow.
  container: { overflow: 'visible' },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginLeft: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
  },
});
