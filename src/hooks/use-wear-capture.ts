import { useState } from 'react';

import type { SessionTire, TireWear } from '@/domain/wear/tire-wear';
import { type Zone, ZONES } from '@/domain/wear/wear-photo';

import { useAsyncAction } from './use-async-action';
import { useServices } from './use-services';
import { useStores } from './use-stores';

export interface WearCapture {
  zone: Zone;
  /** The photo on show. It is null while the rider is taking the zone's photo. */
  shownPhotoId: string | null;
  nextMissingZone: Zone | undefined;
  isSaving: boolean;
  hasFailed: boolean;
  selectZone: (zone: Zone) => void;
  startRetake: () => void;
  saveCameraPhoto: (takePhoto: () => Promise<string>) => void;
  saveLibraryPhoto: () => void;
}

/** Steps through the zones that have no photo. `retakeZone` opens that zone's camera first. */
export function useWearCapture(
  sessionTire: SessionTire,
  { zones }: TireWear,
  retakeZone: Zone | undefined,
): WearCapture {
  const { camera, crashReporter } = useServices();
  const { photos } = useStores();
  const { isRunning, run } = useAsyncAction();
  const missingZones = ZONES.filter((zone) => zones[zone].photoId === null);
  const [step, setStep] = useState({
    zone: retakeZone ?? missingZones[0] ?? 'left',
    isRetaking: retakeZone !== undefined,
  });
  const [hasFailed, setHasFailed] = useState(false);
  const { zone } = step;
  const nextMissingZone = missingZones.find((missingZone) => missingZone !== zone);

  function savePhoto(getUri: () => Promise<string | null>, isSquare: boolean): void {
    setHasFailed(false);
    run(
      async () => {
        const uri = await getUri();
        if (uri === null) return;
        await photos.addPhoto({ ...sessionTire, zone }, { uri, isSquare });
        setStep({ zone: nextMissingZone ?? zone, isRetaking: false });
      },
      (error) => {
        crashReporter.reportError('photo.save', error);
        setHasFailed(true);
      },
    );
  }

  return {
    zone,
    // Showing a photo as soon as it is stored would restart the camera between two steps.
    shownPhotoId: step.isRetaking || isRunning ? null : zones[zone].photoId,
    nextMissingZone,
    isSaving: isRunning,
    hasFailed,
    selectZone: (selectedZone) => setStep({ zone: selectedZone, isRetaking: false }),
    startRetake: () => setStep({ zone, isRetaking: true }),
    saveCameraPhoto: (takePhoto) => savePhoto(takePhoto, true),
    saveLibraryPhoto: () => savePhoto(camera.pickPhoto, false),
  };
}
