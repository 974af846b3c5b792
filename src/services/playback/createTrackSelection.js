import { createCueLookup } from '../../domain/playback/cues';
import { chooseAudioTrack, chooseSubtitleTrack, getTrackPreference } from '../../domain/playback/tracks';
import { readPickedTrack } from '../subtitles/subtitleFiles';
import { createTrackMemory } from './createTrackMemory';

/** Decoding a long subtitle file blocks the JavaScript thread, so it waits until the loaded video has been drawn. */
const FILE_READ_DELAY_MS = 150;

/** Chooses one file's audio and subtitle tracks, applies them to the player in `store`, and remembers changes. */
export function createTrackSelection(context, store) {
  const { settings, filePicker, fileSystem } = context;
  let memory = null;
  let preferences = null;
  let fileTracks = [];
  let embeddedSubtitleTracks = [];
  /** The exact tracks that the viewer chose in this file, which a language alone does not identify. */
  const chosenTracks = { audio: null, subtitle: null };
  const unreadableTrackIds = new Set();
  let isStopped = false;
  let allowReading;
  const readingAllowed = new Promise((resolve) => (allowReading = resolve));

  function updateState(patch) {
    if (!isStopped) store.setState(patch);
  }

  function findChosenTrack(kind, tracks) {
    const chosen = chosenTracks[kind];
    // After a change of engine, the same id may name another track.
    return tracks.find((track) => track.id === chosen?.id && track.language === chosen.language);
  }

  function applyAudio() {
    const { audioTracks, player } = store.getState();
    const languages = [preferences.audioLanguage, settings.store.getState().preferredAudioLanguage];
    const track = findChosenTrack('audio', audioTracks) ?? chooseAudioTrack(audioTracks, languages);
    if (audioTracks.length > 1) player?.selectAudioTrack(track.id);
    updateState({ audioTrackId: track?.id ?? null });
  }

  async function showSubtitleFile(track) {
    const isStillSelected = () => store.getState().subtitleTrackId === track.id;
    await readingAllowed;
    if (isStopped) return;
    try {
      const findSubtitleText = createCueLookup(await track.readCues());
      if (isStillSelected()) updateState({ findSubtitleText });
    } catch (error) {
      unreadableTrackIds.add(track.id);
      const subtitleError = { code: error.code, fileName: track.name };
      if (isStillSelected()) updateState({ subtitleTrackId: null, subtitleError });
    }
  }

  async function applySubtitles() {
    const subtitleTracks = [...fileTracks, ...embeddedSubtitleTracks];
    const readableTracks = subtitleTracks.filter((track) => !unreadableTrackIds.has(track.id));
    const languages = [preferences.subtitleLanguage, settings.store.getState().preferredSubtitleLanguage];
    const track =
      findChosenTrack('subtitle', subtitleTracks) ?? chooseSubtitleTrack(readableTracks, languages);
    const { player, subtitleTrackId: previousTrackId } = store.getState();
    const subtitleTrackId = track?.id ?? null;
    player?.selectSubtitleTrack(track?.isFile ? null : subtitleTrackId);
    updateState({ subtitleTracks, subtitleTrackId });
    if (subtitleTrackId === previousTrackId) return;
    updateState({ findSubtitleText: null, subtitleError: null });
    if (track?.isFile) await showSubtitleFile(track);
  }

  async function chooseSubtitles(track) {
    allowReading();
    chosenTracks.subtitle = track;
    preferences = { ...preferences, subtitleLanguage: getTrackPreference(track) };
    await Promise.all([applySubtitles(), memory.savePreferences(preferences)]);
  }

  return {
    /** Reads the remembered choices. `sourceTracks` are the subtitle files that came with the video. */
    async load(playable, sourceTracks) {
      memory = createTrackMemory(context, playable);
      const remembered = await memory.load();
      if (isStopped) return;
      preferences = remembered.preferences;
      fileTracks = sourceTracks;
      updateState({ subtitleDelaySec: remembered.delaySec });
      applySubtitles();
    },

    /** Call once the player has loaded. */
    startReadingFiles() {
      setTimeout(allowReading, FILE_READ_DELAY_MS);
    },

    setEmbeddedTracks({ audioTracks, subtitleTracks }) {
      embeddedSubtitleTracks = subtitleTracks;
      updateState({ audioTracks });
      applyAudio();
      applySubtitles();
    },

    async selectAudioTrack(trackId) {
      chosenTracks.audio = store.getState().audioTracks.find((track) => track.id === trackId);
      preferences = { ...preferences, audioLanguage: getTrackPreference(chosenTracks.audio) };
      applyAudio();
      await memory.savePreferences(preferences);
    },

    async selectSubtitleTrack(trackId) {
      if (!preferences) return;
      await chooseSubtitles(store.getState().subtitleTracks.find((track) => track.id === trackId) ?? null);
    },

    /** Lets the viewer pick a subtitle file. One that cannot be read changes nothing but `subtitleError`. */
    async pickSubtitleFile() {
      const file = await filePicker.pickFile();
      if (!file || !preferences) return;
      const track = await readPickedTrack(fileSystem, file).catch((error) =>
        updateState({ subtitleError: { code: error.code, fileName: file.path } }),
      );
      if (!track || isStopped) return;
      fileTracks = [track, ...fileTracks.filter(({ name }) => name !== track.name)];
      // A file that was edited and picked again has the same id, and must replace its earlier cues.
      updateState({ subtitleTrackId: null });
      await Promise.all([chooseSubtitles(track), memory.savePickedFile(file)]);
    },

    async setSubtitleDelay(subtitleDelaySec) {
      updateState({ subtitleDelaySec });
      await memory?.saveDelay(subtitleDelaySec);
    },

    /** From here on the store belongs to the next file. */
    stop() {
      isStopped = true;
      allowReading();
    },
  };
}
