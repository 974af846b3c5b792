import { AppError } from '../../src/domain/AppError';

const PAGE_SIZE = 3;
const MODIFIED_AT = Date.UTC(2025, 0, 1);

/** @typedef {{ loadBytes: () => Promise<Uint8Array>, url?: string }} FakeCloudFile */

/**
 * Creates a cloud SourceProvider over a fixed set of files, with paged listings.
 *
 * @param {object} options
 * @param {{ type: string, displayName: string, tint?: string }} options.brand
 * @param {Record<string, FakeCloudFile>} options.files By path.
 * @param {(brand: object) => Promise<boolean>} options.requestConsent
 * @param {() => boolean} options.isUnreachable
 * @param {() => boolean} [options.isEmpty]
 * @param {(path: string, signal?: AbortSignal) => unknown} [options.waitBeforeRead]
 * @returns {import('../../src/services/sources/SourceProvider').SourceProvider & { revokeTokens: () => void }}
 */
export function createFakeCloudProvider({
  brand,
  files,
  requestConsent,
  isUnreachable,
  isEmpty,
  waitBeforeRead,
}) {
  /** Null until the first revocation, so that a token from an earlier launch stays valid. */
  let validTokens = null;

  function assertReachable() {
    if (isUnreachable()) throw new AppError('unreachable', `Cloud is unreachable: type=${brand.type}`);
  }

  function assertAuthorized({ credentials }) {
    assertReachable();
    if (!credentials || validTokens?.has(credentials.token) === false) {
      throw new AppError('authExpired', `Token was revoked: type=${brand.type}`);
    }
  }

  function getFile(connection, path) {
    assertAuthorized(connection);
    if (!files[path]) throw new AppError('notFound', `No such file: path=${path}`);
    return files[path];
  }

  async function createEntry(prefix, name) {
    const bytes = await files[prefix + name]?.loadBytes();
    return { name, isDirectory: !bytes, sizeBytes: bytes?.length ?? 0, modifiedAt: MODIFIED_AT };
  }

  return {
    ...brand,
    category: 'cloud',

    async authorizeSource() {
      assertReachable();
      if (!(await requestConsent(brand))) return null;
      const token = String(Math.random());
      validTokens?.add(token);
      return { label: brand.displayName, config: { account: 'sam@example.com' }, credentials: { token } };
    },

    async listDirectory(connection, path, { cursor } = {}) {
      assertAuthorized(connection);
      if (isEmpty?.()) return { entries: [], nextCursor: null };
      const prefix = path && `${path}/`;
      const paths = Object.keys(files).filter((filePath) => filePath.startsWith(prefix));
      if (path && paths.length === 0) throw new AppError('notFound', `No such directory: path=${path}`);

      const names = [...new Set(paths.map((filePath) => filePath.slice(prefix.length).split('/')[0]))];
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        entries: await Promise.all(
          names.slice(startIndex, endIndex).map((name) => createEntry(prefix, name)),
        ),
        nextCursor: endIndex < names.length ? String(endIndex) : null,
      };
    },

    async readBytes(connection, path, offset, length, { signal } = {}) {
      await waitBeforeRead?.(path, signal);
      return (await getFile(connection, path).loadBytes()).subarray(offset, offset + length);
    },

    async getStreamUrl(connection, path) {
      return { url: getFile(connection, path).url, headers: {}, credentials: null };
    },

    /** Makes every token issued so far fail with `authExpired`. */
    revokeTokens() {
      validTokens = new Set();
    },
  };
}
