import { describe, expect, it } from '@jest/globals';

const CLIP_PATH = 'Movies/clip.mp4';
const CLIP_BYTES = Uint8Array.from({ length: 3000 }, (_, index) => index % 251);
const SPECIAL_NAMES = ['A [x]+b #1 %20 &.mkv', 'Été 雨 100%.mkv'];
const EPISODE_NAMES = Array.from({ length: 30 }, (_, index) => `Episode ${index + 10}.mkv`);

const FILES = {
  'top.txt': Uint8Array.of(1),
  [CLIP_PATH]: CLIP_BYTES,
  ...Object.fromEntries(SPECIAL_NAMES.map((name) => [`Names & more #2/${name}`, Uint8Array.of(7, 8, 9)])),
  ...Object.fromEntries(EPISODE_NAMES.map((name) => [`Series/Season 1/${name}`, Uint8Array.of(2)])),
};

async function fetchWithHeaders({ url, headers }) {
  return new Uint8Array(await (await fetch(url, { headers })).arrayBuffer());
}

/**
 * @typedef {object} ProviderFixture
 * @property {import('../../src/services/sources/SourceProvider').SourceProvider} provider
 * @property {object} connection
 * @property {(stream: object) => Promise<Uint8Array>} [fetchStream] Reads the result of `getStreamUrl`.
 * @property {() => unknown} [goOffline] Required by `canGoOffline`.
 * @property {() => unknown} [expireAuthorization] Required by `canExpire`.
 */

/**
 * Declares the tests that every SourceProvider passes.
 *
 * @param {string} name
 * @param {(files: Record<string, Uint8Array>) => Promise<ProviderFixture>} createFixture Serves exactly `files`.
 * @param {{ canGoOffline?: boolean, canExpire?: boolean }} [capabilities]
 */
export function describeSourceProvider(
  name,
  createFixture,
  { canGoOffline = false, canExpire = false } = {},
) {
  async function connect() {
    const { provider, connection, fetchStream = fetchWithHeaders, ...controls } = await createFixture(FILES);
    async function listEntries(path) {
      const entries = [];
      let cursor;
      do {
        const page = await provider.listDirectory(connection, path, { cursor });
        entries.push(...page.entries);
        cursor = page.nextCursor;
      } while (cursor);
      return entries.sort((left, right) => (left.name < right.name ? -1 : 1));
    }
    return {
      ...controls,
      provider,
      listEntries,
      listNames: async (path) => (await listEntries(path)).map((entry) => entry.name),
      readRange: async (path, offset, length) => [
        ...(await provider.readBytes(connection, path, offset, length, {})),
      ],
      readStream: async (path) => [...(await fetchStream(await provider.getStreamUrl(connection, path)))],
    };
  }

  describe(`SourceProvider contract: ${name}`, () => {
    it('states its type, display name and category', async () => {
      expect((await connect()).provider).toMatchObject({
        type: expect.any(String),
        displayName: expect.any(String),
        category: expect.stringMatching(/^(device|cloud|server)$/),
        authorizeSource: expect.any(Function),
      });
    });

    it('lists the direct children of the top directory', async () => {
      const { listEntries } = await connect();
      expect(await listEntries('')).toMatchObject([
        { name: 'Movies', isDirectory: true },
        { name: 'Names & more #2', isDirectory: true },
        { name: 'Series', isDirectory: true },
        { name: 'top.txt', isDirectory: false },
      ]);
    });

    it('gives a file its size and a modification time in milliseconds', async () => {
      const { listEntries } = await connect();
      const [entry] = await listEntries('Movies');
      expect(entry.sizeBytes).toBe(3000);
      expect(entry.modifiedAt).toBeGreaterThan(Date.UTC(2000, 0));
    });

    it('lists an unchanged file the same way twice', async () => {
      const { listEntries } = await connect();
      expect(await listEntries('Movies')).toEqual(await listEntries('Movies'));
    });

    it('lists each entry once across pages', async () => {
      const { listNames } = await connect();
      expect(await listNames('Series/Season 1')).toEqual(EPISODE_NAMES);
    });

    it('lists names with reserved and non-ASCII characters decoded', async () => {
      const { listNames } = await connect();
      expect(await listNames('Names & more #2')).toEqual(SPECIAL_NAMES);
    });

    it.each(SPECIAL_NAMES)('reads and streams the file named %s', async (fileName) => {
      const { readRange, readStream } = await connect();
      expect(await readRange(`Names & more #2/${fileName}`, 0, 3)).toEqual([7, 8, 9]);
      expect(await readStream(`Names & more #2/${fileName}`)).toEqual([7, 8, 9]);
    });

    it('reads a byte range', async () => {
      const { readRange } = await connect();
      expect(await readRange(CLIP_PATH, 250, 3)).toEqual([250, 0, 1]);
    });

    it('shortens a range that passes the end of the file', async () => {
      const { readRange } = await connect();
      expect(await readRange(CLIP_PATH, 2998, 100)).toEqual([237, 238]);
    });

    it('rejects with notFound for a missing directory', async () => {
      const { listEntries } = await connect();
      await expect(listEntries('Missing')).rejects.toMatchObject({ code: 'notFound' });
    });

    it('rejects with notFound for a missing file', async () => {
      const { readRange } = await connect();
      await expect(readRange('Movies/missing.mp4', 0, 1)).rejects.toMatchObject({ code: 'notFound' });
    });

    if (canGoOffline) {
      it('rejects with unreachable during an outage', async () => {
        const { goOffline, listEntries, readRange } = await connect();
        await goOffline();
        await expect(listEntries('')).rejects.toMatchObject({ code: 'unreachable' });
        await expect(readRange(CLIP_PATH, 0, 1)).rejects.toMatchObject({ code: 'unreachable' });
      });
    }

    if (canExpire) {
      it('rejects with authExpired once its authorization has ended', async () => {
        const { expireAuthorization, listEntries, readRange } = await connect();
        await expireAuthorization();
        await expect(listEntries('')).rejects.toMatchObject({ code: 'authExpired' });
        await expect(readRange(CLIP_PATH, 0, 1)).rejects.toMatchObject({ code: 'authExpired' });
      });
    }
  });
}
