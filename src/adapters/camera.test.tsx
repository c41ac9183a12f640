jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('./image-manipulator', () => ({}));
jest.mock('./image-picker', () => ({}));

function launchApp({ status, isGrantedOnRequest }) {
  jest.resetModules();
  const { Camera } = jest.requireMock('expo-camera');
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: isGrantedOnRequest });
  return { Camera, camera: jest.requireActual('./camera').deviceCamera };
}

it('prompts again after a one-time grant has expired', async () => {
  const { camera } = launchApp({ status: 'denied', isGrantedOnRequest: true });

  expect(await camera.requestPermission()).toBe('granted');
});

it('prompts only once in a launch after a refusal', async () => {
  const { Camera, camera } = launchApp({ status: 'denied', isGrantedOnRequest: false });

  await camera.requestPermission();

  expect(await camera.requestPermission()).toBe('denied');
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('reads a grant made in Settings after a refusal', async () => {
  const { Camera, camera } = launchApp({ status: 'denied', isGrantedOnRequest: false });
  await camera.requestPermission();

  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });

  expect(await camera.requestPermission()).toBe('granted');
});
