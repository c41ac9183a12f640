import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/navigation/missing-screen';
import { ZONES } from '@/domain/wear/wear-photo';
import { useRecords } from '@/hooks/use-records';

import { CaptureSteps } from './capture-steps';
import { TireChooser } from './tire-chooser';
import { useWearSubject } from './use-wear-subject';

/** Photographs the `tire` of `sessionId`. With only a `dayId`, it asks for those two first. */
export function WearCaptureScreen(): ReactNode {
  const params = useLocalSearchParams<{ dayId?: string; zone?: string }>();
  const subject = useWearSubject();
  const day = useRecords('trackDay').get(params.dayId ?? '');
  const retakeZone = ZONES.find((zone) => zone === params.zone);
  if (subject) return <CaptureSteps subject={subject} retakeZone={retakeZone} />;
  return day ? <TireChooser day={day} /> : <MissingScreen subject="session" />;
}
