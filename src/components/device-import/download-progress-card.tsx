import type { ReactNode } from 'react';

import { LapTimerDrawing } from '@/components/drawings/lap-timer-drawing';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenFooter } from '@/components/ui/screen';
import { CenteredContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import type { DownloadProgress, NearbyDevice } from '@/services/lap-device/lap-device';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time-units';

const SECONDS_STEP = 5;

interface DownloadProgressCardProps {
  device: NearbyDevice;
  /** Is undefined while the device connects. */
  progress?: DownloadProgress;
  onCancel: () => void;
}

/** Rounds the estimate, so that the text does not change with every update. */
function describeRemainingTime(progress: DownloadProgress | undefined): string {
  if (!progress) return 'Connecting…';
  const { remainingMs } = progress;
  if (remainingMs === null) return 'Starting…';
  if (remainingMs > MS_PER_MINUTE) {
    return `About ${Math.round(remainingMs / MS_PER_MINUTE)} min left`;
  }
  return `About ${Math.max(Math.ceil(remainingMs / MS_PER_SECOND / SECONDS_STEP), 1) * SECONDS_STEP} s left`;
}

export function DownloadProgressCard({
  device,
  progress,
  onCancel,
}: Readonly<DownloadProgressCardProps>): ReactNode {
  const fraction = progress?.fraction ?? 0;
  return (
    <>
      <CenteredContent>
        <Card>
          <Column>
            <LapTimerDrawing scene={progress ? 'downloading' : 'searching'} />
            <CardSection gap="sm">
              <Row isWrapping align="flex-end" justify="space-between">
                <Metric
                  label={device.model}
                  variant="metricValue"
                  value={String(Math.round(fraction * 100))}
                  unit="%"
                />
                <Text variant="subheading">{describeRemainingTime(progress)}</Text>
              </Row>
              <ProgressBar label="Download" fraction={fraction} />
            </CardSection>
          </Column>
          <CardSection>
            <Text variant="caption" color="textMuted">
              The lap timer sends its whole memory, then you pick your sessions. Stay close and keep
              Outlap open. Nothing gets erased.
            </Text>
          </CardSection>
        </Card>
      </CenteredContent>
      <ScreenFooter>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}
