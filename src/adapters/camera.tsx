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

export const deviceCamera: CameraService = {
  async getPermission() {
    const { status } = await Camera.getCameraPermissionsAsync();
    return status;
  },
  async requestPermission() {
    // Android would prompt again after a first refusal, on each return to the app.
    const permission = await deviceCamera.getPermission();
    if (permission !== 'undetermined') return permission;
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  Preview: CameraPreview,
  pickPhoto,
  resizePhoto,
};
