const CANDIDATE_MIME_TYPES = [
  'video/mp4',
  'video/quicktime',
  'video/webm',
  'video/x-matroska',
  'video/ogg',
  'video/3gpp',
];

/** Ordered: most user agents also name the browsers and systems that they descend from. */
const BROWSER_NAMES = [
  [/Edg\//, 'Edge'],
  [/Firefox\//, 'Firefox'],
  [/Chrome\//, 'Chrome'],
  [/Safari\//, 'Safari'],
];
const SYSTEM_NAMES = [
  [/Windows/, 'Windows'],
  [/Android/, 'Android'],
  [/iPad|iPhone/, 'iOS'],
  [/Macintosh/, 'Mac'],
  [/CrOS/, 'Chromebook'],
  [/Linux/, 'Linux'],
];

const findName = (names) => names.find(([pattern]) => pattern.test(navigator.userAgent))?.[1];

/** iOS ignores writes to `volume`. */
function canSetVolume() {
  const probe = document.createElement('video');
  probe.volume = 0.5;
  return probe.volume === 0.5;
}

/** Returns what the phone needs to list this browser and to decide what it can play. */
export function describeBrowser(video) {
  return {
    name: `${findName(BROWSER_NAMES) ?? 'Browser'} on ${findName(SYSTEM_NAMES) ?? 'a computer'}`,
    mimeTypes: CANDIDATE_MIME_TYPES.filter((mimeType) => video.canPlayType(mimeType) !== ''),
    canSetVolume: canSetVolume(),
  };
}
