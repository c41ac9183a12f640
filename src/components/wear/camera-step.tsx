import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FramingGuide } from '@/components/drawings/framing-guide';
import { TireCameraDrawing } from '@/components/drawings/tire-camera-drawing';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { DRAWING_COLORS } from '@/constants/theme';
import { useOpenSystemSettings } from '@/hooks/use-open-system-settings';
import { usePermission } from '@/hooks/use-permission';
import { useServices } from '@/hooks/use-services';
import type { WearCapture } from '@/hooks/use-wear-capture';
import type { CameraPreviewHandle } from '@/services/camera';

import { CaptureFooter } from './capture-footer';

interface CameraStepProps {
  capture: WearCapture;
  /** A Card section that says which part of the tire to photograph. */
  instruction: ReactNode;
}

/** The viewfinder, or the reason that there is none, with the library as the other way. */
export function CameraStep({ capture, instruction }: Readonly<CameraStepProps>): ReactNode {
  const { camera } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const permission = usePermission(camera.requestPermission);
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [previewState, setPreviewState] = useState<'starting' | 'ready' | 'failed'>('starting');

  function takePhoto(): void {
    if (previewRef.current) capture.saveCameraPhoto(previewRef.current.takePhoto);
  }

  if (permission === 'denied') {
    return (
      <LibraryStep capture={capture} instruction={instruction}>
        <EmptyState
          drawing={<TireCameraDrawing isBlocked />}
          title="The camera is off"
          message="Outlap needs the camera to photograph your tire. Allow it in Settings, or choose photos you already took."
        >
          <Button label="Open Settings" variant="secondary" onPress={openSystemSettings} />
        </EmptyState>
      </LibraryStep>
    );
  }
  if (previewState === 'failed') {
    return (
      <LibraryStep capture={capture} instruction={instruction}>
        <EmptyState
          drawing={<TireCameraDrawing isBlocked />}
          title="The camera didn’t start"
          message="Another app may be using it."
        >
          <Button
            label="Try again"
            variant="secondary"
            onPress={() => setPreviewState('starting')}
          />
        </EmptyState>
      </LibraryStep>
    );
  }
  return (
    <>
      <ScrollContent>
        <Card>
          {instruction}
          <View>
            <View style={styles.viewfinder}>
              {permission === 'granted' && (
                <camera.Preview
                  ref={previewRef}
                  onReady={() => setPreviewState('ready')}
                  onError={() => setPreviewState('failed')}
                />
              )}
              <FramingGuide />
            </View>
            <CardSection>
              <Text variant="caption">
                Fill the frame with tread, about 5 inches across. Use daylight, without glare.
              </Text>
            </CardSection>
          </View>
        </Card>
      </ScrollContent>
      <CaptureFooter
        hasFailed={capture.hasFailed}
        secondary={
          <Button
            label="Library"
            variant="secondary"
            isDisabled={capture.isSaving}
            onPress={capture.saveLibraryPhoto}
          />
        }
        primary={
          <Button
            label="Take photo"
            icon="camera"
            isDisabled={previewState !== 'ready'}
            isBusy={capture.isSaving}
            onPress={takePhoto}
          />
        }
      />
    </>
  );
}

function LibraryStep({
  capture,
  instruction,
  children,
}: Readonly<CameraStepProps & { children: ReactNode }>): ReactNode {
  return (
    <>
      <ScrollContent>
        {children}
        <Card>{instruction}</Card>
      </ScrollContent>
      <CaptureFooter
        hasFailed={capture.hasFailed}
        primary={
          <Button
            label="Choose from library"
            isBusy={capture.isSaving}
            onPress={capture.saveLibraryPhoto}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, overflow: 'hidden', backgroundColor: DRAWING_COLORS.ink },
});
