import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { ModalScreen } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { AXLE_LABELS } from '@/domain/tires/axle';
import { type Zone, ZONE_LABELS } from '@/domain/wear/wear-photo';
import { goBack } from '@/hooks/go-back';
import { useTireWear, type WearSubject } from '@/hooks/use-tire-wear';
import { useWearCapture } from '@/hooks/use-wear-capture';

import { CameraStep } from './camera-step';
import { CaptureFooter } from './capture-footer';
import { getWearHref } from './wear-links';
import { WearPhoto } from './wear-photo';
import { ZoneInstruction } from './zone-instruction';
import { ZoneTabs } from './zone-tabs';

interface CaptureStepsProps {
  subject: WearSubject;
  retakeZone: Zone | undefined;
}

/** One step for each zone. A photo is saved as it is taken, so closing loses nothing. */
export function CaptureSteps({ subject, retakeZone }: Readonly<CaptureStepsProps>): ReactNode {
  const sessionTire = { sessionId: subject.session.id, tire: subject.tire };
  const { wear, analyze } = useTireWear(subject);
  const capture = useWearCapture(sessionTire, wear, retakeZone);
  const { zone, shownPhotoId, nextMissingZone } = capture;
  const instruction = <ZoneInstruction tire={subject.tire} zone={zone} />;

  function openAnalysis(): void {
    analyze();
    goBack();
    router.navigate(getWearHref(sessionTire));
  }

  return (
    <ModalScreen
      title={`${AXLE_LABELS[subject.tire]} tire`}
      leadingAction={{ label: 'Close', onPress: goBack }}
    >
      <ZoneTabs
        wear={wear}
        selectedZone={zone}
        isDisabled={capture.isSaving}
        onSelect={capture.selectZone}
      />
      {shownPhotoId === null ? (
        <CameraStep capture={capture} instruction={instruction} />
      ) : (
        <>
          <ScrollContent>
            <Card>
              {instruction}
              <View>
                <WearPhoto
                  photoId={shownPhotoId}
                  label={`${ZONE_LABELS[zone]} photo`}
                  style={styles.photo}
                />
                <CardSection>
                  <Text variant="caption">Saved. Retake it if the rubber isn’t sharp.</Text>
                </CardSection>
              </View>
            </Card>
          </ScrollContent>
          <CaptureFooter
            secondary={<Button label="Retake" variant="secondary" onPress={capture.startRetake} />}
            primary={
              nextMissingZone ? (
                <Button label="Next photo" onPress={() => capture.selectZone(nextMissingZone)} />
              ) : (
                <Button label="Analyze" onPress={openAnalysis} />
              )
            }
          />
        </>
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: 0 },
});
