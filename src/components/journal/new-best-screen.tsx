import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { StopwatchDrawing } from '@/components/drawings/stopwatch-drawing';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ModalScreen } from '@/components/ui/modal-screen';
import { ScreenFooter } from '@/components/ui/screen';
import { CenteredContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import { formatLapGain, formatLapTime } from '@/domain/journal/lap-time';
import type { NewBest } from '@/domain/journal/personal-bests';
import { useDayContext } from '@/hooks/use-day-context';

const TITLE = 'New personal best';

/** Replaces a modal's content after a save that beat the personal best. */
export function NewBestScreen({
  newBest,
  onClose,
}: Readonly<{ newBest: NewBest; onClose: () => void }>): ReactNode {
  const { trackName, scopeLabel } = useDayContext(newBest.day);
  const lapTime = formatLapTime(newBest.timeMs);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`${TITLE}, ${lapTime}`);
  }, [lapTime]);

  return (
    <ModalScreen title="Session saved">
      <CenteredContent>
        <Animated.View entering={ZoomIn.duration(2 * MOTION_DURATION_MS)}>
          <Card>
            <Column>
              <StopwatchDrawing isCelebrating />
              <CardSection style={styles.body}>
                <Text role="heading" variant="heading">
                  {TITLE}
                </Text>
                <Text variant="metricValue">{lapTime}</Text>
                <Text variant="bodyBold" style={styles.centered}>
                  {formatLapGain(newBest.previousTimeMs - newBest.timeMs)} faster than your{' '}
                  {formatLapTime(newBest.previousTimeMs)}
                </Text>
                <Text color="textMuted" style={styles.centered}>
                  {trackName} · {scopeLabel}
                </Text>
              </CardSection>
            </Column>
          </Card>
        </Animated.View>
      </CenteredContent>
      <ScreenFooter>
        <Button label="Done" onPress={onClose} />
      </ScreenFooter>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', paddingVertical: SPACING.xl },
  centered: { textAlign: 'center' },
});
