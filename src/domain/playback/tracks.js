import { getLanguageName } from './languages';

/**
 * @typedef {object} Track
 * @property {string} id Unique among the file's tracks of its kind.
 * @property {string | null} language A normalised language code.
 * @property {string | null} name The track's own title, or a subtitle file's name.
 * @property {boolean} [isDefault]
 * @property {boolean} [isFile] A subtitle file, which the app draws itself.
 */

/** The remembered choice "no subtitles". */
const SUBTITLES_OFF = 'off';
/** The remembered choice of a track that declares no language. */
const UNDETERMINED_LANGUAGE = 'und';

/** Commentaries and forced or signs-only subtitles are nobody's first choice for a language. */
const SECONDARY_TRACK_PATTERN = /\b(?:commentary|forced|signs|description)\b/i;

/** Returns the value that remembers the choice of `track`, or of no subtitles when it is null. */
export function getTrackPreference(track) {
  return track ? (track.language ?? UNDETERMINED_LANGUAGE) : SUBTITLES_OFF;
}

function findByLanguage(tracks, language) {
  const matches = tracks.filter((track) => getTrackPreference(track) === language);
  return matches.find((track) => !SECONDARY_TRACK_PATTERN.test(track.name ?? '')) ?? matches[0];
}

/**
 * Returns the audio track to play: the first of `languages` that the file has, else its default track.
 *
 * @param {Track[]} tracks
 * @param {(string | null)[]} languages In order of priority.
 * @returns {Track | null}
 */
export function chooseAudioTrack(tracks, languages) {
  const preferredTrack = languages.map((language) => findByLanguage(tracks, language)).find(Boolean);
  return preferredTrack ?? tracks.find((track) => track.isDefault) ?? tracks[0] ?? null;
}

/**
 * Returns the subtitle track to show: the first of `languages` that the file has, else none.
 *
 * @param {Track[]} tracks
 * @param {(string | null)[]} languages In order of priority; SUBTITLES_OFF ends the search.
 * @returns {Track | null}
 */
export function chooseSubtitleTrack(tracks, languages) {
  for (const language of languages) {
    if (language === SUBTITLES_OFF) return null;
    const track = findByLanguage(tracks, language);
    if (track) return track;
  }
  return null;
}

/** Returns the words for a track in a list: its language, with its own name as the detail. */
export function describeTrack(track, trackIndex) {
  const label = getLanguageName(track.language) ?? track.name ?? `Track ${trackIndex + 1}`;
  return { label, detail: track.name === label ? null : track.name };
}
