import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { type CameraService, MAX_PHOTO_SIDE_PX } from '@/services/camera';

/** Stronger compression would smooth the fine texture that the analysis measures. */
const JPEG_QUALITY = 0.85;

export const resizePhoto: CameraService['resizePhoto'] = async (uri, { isSquare }) => {
  // The bounds apply while decoding, so a 48-megapixel photo is never in memory.
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
  });
  const sharedObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    sharedObjects.push(image);
    // iOS crops a photo to its preview, and Android returns the whole sensor.
    if (isSquare && image.width !== image.height) {
      const side = Math.min(image.width, image.height);
      const originX = Math.floor((image.width - side) / 2);
      const originY = Math.floor((image.height - side) / 2);
      image = await context.crop({ originX, originY, width: side, height: side }).renderAsync();
      sharedObjects.push(image);
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    for (const sharedObject of sharedObjects) sharedObject.release();
  }
};
