import type { ComponentType, Ref } from 'react';

import type { PermissionState } from './permission-state';

export const MAX_PHOTO_SIDE_PX = 1600;

export interface CameraPreviewHandle {
  /** Resolves to the URI of a temporary image file. */
  takePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  /** Never prompts the rider. */
  getPermission: () => Promise<PermissionState>;
  /** Prompts the rider at most once in each launch of the app. */
  requestPermission: CameraService['getPermission'];
  /** The back camera's live picture, which fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Resolves to the URI of a temporary copy, or to null if the rider cancels. Needs no permission. */
  pickPhoto: () => Promise<string | null>;
  /** Resolves to the URI of a new, upright, temporary JPEG of at most MAX_PHOTO_SIDE_PX. */
  resizePhoto: (uri: string, options: { isSquare: boolean }) => Promise<string>;
}
