import { computeVideoFrame, DEFAULT_ASPECT_RATIO } from '../../domain/playback/videoFrame';
import { useLayout } from '../../hooks/useLayout';
import { usePlayback } from '../../hooks/usePlayback';

/** Returns the full-screen video's frame in the window, and how the picture fills it. */
export function useVideoFrame() {
  const { width, height } = useLayout();
  const aspectMode = usePlayback((state) => state.aspectMode);
  const aspectRatio = usePlayback((state) => state.playable?.aspectRatio ?? DEFAULT_ASPECT_RATIO);
  return computeVideoFrame({ aspectMode, aspectRatio, window: { width, height } });
}
