import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CameraService } from '@/services/camera';

export const pickPhoto: CameraService['pickPhoto'] = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
};
