/** Cue text is WebVTT markup, and the phone sends plain text. */
const escapeCueText = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Shows one subtitle file at a time on `video`. */
export function createSubtitles(video, fetchCues) {
  const track = video.addTextTrack('subtitles', 'Subtitles');
  let selectedId = null;

  async function selectTrack(trackId) {
    selectedId = trackId;
    // `cues` is null while a track is disabled.
    track.mode = 'hidden';
    [...track.cues].forEach((cue) => track.removeCue(cue));
    if (trackId === null) return;

    const cues = await fetchCues(trackId).catch(() => null);
    if (selectedId !== trackId) return;
    if (!cues) selectedId = null;
    cues?.forEach(({ startSec, endSec, text }) =>
      track.addCue(new VTTCue(startSec, endSec, escapeCueText(text))),
    );
    track.mode = 'showing';
  }

  return { selectTrack, getSelectedId: () => selectedId };
}
