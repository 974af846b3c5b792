import catalog from '../sample/catalog.json';
import { loadSampleClip, loadSampleFile } from '../sample/loadSampleClip';

const ROOT_PATH = 'device/Movies';
const MODIFIED_AT = Date.UTC(2024, 0, 1);
const SLUG = 'dust-kings';

async function createSampleFiles() {
  const { name, year, overview, genres } = catalog.find(({ slug }) => slug === SLUG);
  const title = `${name} (${year})`;
  const genreElements = genres.map((genre) => `<genre>${genre}</genre>`).join('');
  const nfo = `<movie><title>${name}</title><year>${year}</year><plot>${overview}</plot>${genreElements}</movie>`;
  return {
    [`${title}/${title}.mp4`]: await loadSampleClip(SLUG, 'device'),
    [`${title}/movie.nfo`]: new TextEncoder().encode(nfo),
    [`${title}/poster.jpg`]: await loadSampleFile(`artwork/${SLUG}-poster.jpg`),
    [`${title}/fanart.jpg`]: await loadSampleFile(`artwork/${SLUG}-backdrop.jpg`),
    [`${title}/${title}-trailer.mp4`]: await loadSampleClip(SLUG, 'device trailer'),
    'Unfinished download.mp4': (await loadSampleClip(SLUG, 'device')).slice(0, 2000),
  };
}

/**
 * Stands in for Android's directory picker: every pick returns one directory of sample files, which lives in the
 * browser's file system stand-in.
 *
 * @returns {import('../../src/services/scan/scanAdapters').DeviceDirectories}
 */
export function createBrowserDeviceDirectories({ fileSystem }) {
  return {
    sharedDirectoryName: null,
    getUri: (rootUri, path) => fileSystem.getUri(`${ROOT_PATH}/${path}`),

    async pickDirectory() {
      const files = Object.entries(await createSampleFiles());
      for (const [path, bytes] of files) await fileSystem.writeFile(`${ROOT_PATH}/${path}`, bytes);
      return { uri: ROOT_PATH, name: 'Movies' };
    },

    async listEntries(rootUri, path) {
      const directoryPath = path ? `${ROOT_PATH}/${path}` : ROOT_PATH;
      const describeEntry = async (name) => {
        const sizeBytes = await fileSystem.getSize(`${directoryPath}/${name}`);
        return { name, isDirectory: sizeBytes === null, sizeBytes: sizeBytes ?? 0, modifiedAt: MODIFIED_AT };
      };
      return Promise.all((await fileSystem.listNames(directoryPath)).map(describeEntry));
    },
  };
}
