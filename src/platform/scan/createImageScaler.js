import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

async function saveScaled(context, { width, height }, maxEdgePx) {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  const image = await context
    .resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) })
    .renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}

/** @returns {import('../../services/scan/scanAdapters').ImageScaler} */
export function createImageScaler() {
  return {
    async scaleImage(uri, maxEdgePx) {
      const context = ImageManipulator.manipulate(uri);
      const original = await context.renderAsync().catch(() => null);
      try {
        return original && (await saveScaled(context, original, maxEdgePx));
      } finally {
        // The garbage collector does not see the size of native bitmaps.
        original?.release();
        context.release();
      }
    },
  };
}
