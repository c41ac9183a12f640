import { useEffect, useImperativeHandle } from 'react';

import type { CameraPreviewProps, CameraService } from '@/services/camera';

function FakePreview({ ref, onReady }: CameraPreviewProps): null {
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve('file:///cache/shot.jpg') }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

/** Builds a camera that is allowed and ready, and a library with one photo. */
export function buildCamera(overrides: Partial<CameraService> = {}): CameraService {
  return {
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    Preview: FakePreview,
    pickPhoto: () => Promise.resolve('file:///cache/picked.jpg'),
    resizePhoto: (uri) => Promise.resolve(uri.replace('.jpg', '-resized.jpg')),
    ...overrides,
  };
}
