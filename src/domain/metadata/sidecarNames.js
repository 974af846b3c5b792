import { getStem } from '../paths';

/**
 * The file names of Kodi, Jellyfin and Plex, without extensions and best first. `suffixes` follow the name of a
 * video; `names` stand alone in a directory that belongs to one title.
 *
 * @typedef {{ type: 'nfo' | 'image', suffixes: string[], names: string[] }} SidecarRole
 */
const POSTER_SUFFIXES = ['-poster', '.poster', '-folder', '-cover'];
const POSTER_NAMES = ['poster', 'folder', 'cover', 'default'];
const BACKDROP_SUFFIXES = ['-fanart', '.fanart', '-backdrop', '-background', '-landscape'];
const BACKDROP_NAMES = ['fanart', 'backdrop', 'background', 'landscape', 'thumb'];

export const MOVIE_ROLES = {
  nfo: { type: 'nfo', suffixes: [''], names: ['movie'] },
  poster: { type: 'image', suffixes: [...POSTER_SUFFIXES, ''], names: [...POSTER_NAMES, 'movie'] },
  backdrop: { type: 'image', suffixes: [...BACKDROP_SUFFIXES, '-thumb'], names: BACKDROP_NAMES },
};

export const SERIES_ROLES = {
  nfo: { type: 'nfo', suffixes: ['.tvshow'], names: ['tvshow'] },
  poster: {
    type: 'image',
    suffixes: POSTER_SUFFIXES,
    names: [...POSTER_NAMES, 'show', 'season-all-poster', 'season01-poster'],
  },
  backdrop: { type: 'image', suffixes: BACKDROP_SUFFIXES, names: BACKDROP_NAMES },
};

export const EPISODE_ROLES = {
  nfo: { type: 'nfo', suffixes: [''], names: [] },
  still: { type: 'image', suffixes: ['-thumb', ''], names: [] },
};

export const DIRECTORY_SIDECAR_NAMES = [
  ...new Set([MOVIE_ROLES, SERIES_ROLES].flatMap(Object.values).flatMap(({ names }) => names)),
];

const ROLE_SUFFIX = /[.-][a-z]+$/;
const PART_SUFFIX = /[ ._-]+(?:cd|dvd|disc|disk|part|pt) ?\d+$/i;

/** Tells whether a file such as `poster.jpg` describes its directory and not one video. */
export function isDirectorySidecar(name) {
  return DIRECTORY_SIDECAR_NAMES.includes(getStem(name).toLowerCase());
}

/** Returns what a video's sidecars start with: its name in both Unicode forms, with and without a part number. */
export function listVideoStems(path) {
  const stem = getStem(path);
  const stems = [stem, stem.replace(PART_SUFFIX, '')];
  return [...new Set(stems.flatMap((candidate) => [candidate.normalize('NFC'), candidate.normalize('NFD')]))];
}

/** Returns the images of one directory that can be artwork of it or of its videos, and so none of a photo album's. */
export function selectArtwork(images, videos) {
  if (images.length === 0) return [];
  const videoStems = new Set(videos.flatMap(({ path }) => listVideoStems(path.toLowerCase())));
  return images.filter(({ name }) => {
    const stem = getStem(name).toLowerCase();
    return isDirectorySidecar(name) || videoStems.has(stem) || videoStems.has(stem.replace(ROLE_SUFFIX, ''));
  });
}
