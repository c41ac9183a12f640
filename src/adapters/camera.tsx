import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '@/services/camera';

import { resizePhoto } from './image-manipulator';
import { pickPhoto } from './image-picker';

function CameraPreview({ ref, onReady, onError }: Readonly<CameraPreviewProps>): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('The camera preview is not mounted.');
      const { uri } = await cameraRef.current.takePictureAsync();
      return uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      flash="off"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

let hasRequestedPermission = false;

export const deviceCamera: CameraService = {
  async getPermission() {
    const { status } = await Camera.getCameraPermissionsAsync();
    return status;
  },
  async requestPermission() {
    if ((await deviceCamera.getPermission()) === 'granted') return 'granted';
    // Android reports an expired "Only this time" grant as denied, so a denial is asked about too.
    // Each request also pauses the app, and the screen asks again on every return.
    if (hasRequestedPermission) return 'denied';
    hasRequestedPermission = true;
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  Preview: CameraPreview,
  pickPhoto,
  resizePhoto,
};
