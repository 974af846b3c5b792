import { normalizeLanguage } from '../../domain/playback/languages';

/** libVLC lists "Disable" as a track with this id. */
export const DISABLED_TRACK_ID = -1;

/** libVLC names a track "Commentary - [English]", or "Track 2 - [English]" when it has no title. */
const TRACK_NAME_PATTERN = /^(.*?)(?: - \[([^\]]*)\])?$/s;
const URI_PATTERN = /^([a-z]+:\/\/)([^/]*)(.*)$/is;
/** Characters that java.net.URI rejects in a path, which makes the Android view refuse the source. */
const ILLEGAL_PATH_CHARACTER_PATTERN = /[^\w\-.~:/?#@!$&'()*+,;=%]/gu;

/** Converts libVLC's track list to the engine interface's. */
export function toTracks(nativeTracks) {
  return nativeTracks
    .filter((track) => track.id !== DISABLED_TRACK_ID)
    .map((track) => {
      const [, title, languageName] = TRACK_NAME_PATTERN.exec(track.name);
      return {
        id: String(track.id),
        language: normalizeLanguage(languageName),
        name: /^(?:Track \d+)?$/.test(title) ? null : title,
        isDefault: false,
      };
    });
}

/** Returns the stream's address for libVLC, which takes credentials only as part of it. */
export function toSourceUri({ uri, credentials }) {
  const [, scheme, host, path] = URI_PATTERN.exec(uri);
  const userInfo = credentials
    ? `${encodeURIComponent(credentials.username)}:${encodeURIComponent(credentials.password)}@`
    : '';
  return scheme + userInfo + host + path.replace(ILLEGAL_PATH_CHARACTER_PATTERN, encodeURIComponent);
}
