const JPEG_QUALITY = 0.8;

async function encodeJpeg(source, width, height) {
  const canvas = new OffscreenCanvas(Math.round(width), Math.round(height));
  canvas.getContext('2d').drawImage(source, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

function waitForEvent(video, eventName) {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.addEventListener('error', () => reject(video.error), { once: true });
  });
}

/** @type {import('../../src/services/scan/scanAdapters').ImageScaler} */
export const browserImageScaler = {
  async scaleImage(uri, maxEdgePx) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob()).catch(() => null);
    if (!bitmap) return null;
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    return encodeJpeg(bitmap, bitmap.width * scale, bitmap.height * scale);
  },
};

/** @type {import('../../src/services/scan/scanAdapters').FrameExtractor} */
export const browserFrameExtractor = {
  async extractFrame({ uri, timeSec }) {
    const video = Object.assign(document.createElement('video'), {
      muted: true,
      crossOrigin: 'anonymous',
      src: uri,
    });
    try {
      await waitForEvent(video, 'loadeddata');
      video.currentTime = timeSec;
      await waitForEvent(video, 'seeked');
      return await encodeJpeg(video, video.videoWidth, video.videoHeight);
    } catch {
      return null;
    } finally {
      video.removeAttribute('src');
      video.load();
    }
  },
};
