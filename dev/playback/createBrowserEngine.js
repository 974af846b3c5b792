import { createExpoVideoEngine } from '../../src/platform/playback/createExpoVideoEngine';

const PREVIEW_WIDTH_PX = 360;

function waitForVideoEvent(video, eventName) {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(`Preview failed: message=${video.error?.message}`));
  });
}

/** expo-video makes no thumbnails in a browser, so a second video element stands in. */
async function createPreviewImage(uri, positionSec) {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    crossOrigin: 'anonymous',
    src: uri,
  });
  await waitForVideoEvent(video, 'loadedmetadata');
  video.currentTime = positionSec;
  await waitForVideoEvent(video, 'seeked');
  const height = (PREVIEW_WIDTH_PX * video.videoHeight) / video.videoWidth;
  const canvas = Object.assign(document.createElement('canvas'), { width: PREVIEW_WIDTH_PX, height });
  canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
  video.removeAttribute('src');
  video.load();
  return { uri: canvas.toDataURL('image/jpeg') };
}

/** A pause right after `play()` rejects its promise, which expo-video's web build leaves unhandled. */
function rethrowUnlessAborted(error) {
  if (error.name !== 'AbortError') throw error;
}

/** The phone's expo-video adapter on the library's web build. */
export function createBrowserEngine() {
  const engine = createExpoVideoEngine({ supportsPictureInPicture: document.pictureInPictureEnabled });
  return {
    ...engine,
    createPlayer(options, listener) {
      const player = engine.createPlayer(options, listener);
      const { player: webPlayer, ref: viewRef } = player.viewProps;
      webPlayer.play = () => viewRef.current?.nativeRef.current.play().catch(rethrowUnlessAborted);
      return {
        ...player,
        createPreviewImage: (positionSec) => createPreviewImage(options.stream.uri, positionSec),
      };
    },
  };
}
