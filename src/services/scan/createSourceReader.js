import { inspectFile } from '../media/inspectFile';
import { listAllEntries } from '../sources/listAllEntries';

/** Failures of one file or directory that say nothing about the rest of the source. */
const ENTRY_ERROR_CODES = [
  'damagedMedia',
  'unsupportedContainer',
  'permissionDenied',
  'rangeUnsupported',
  'notFound',
];

/**
 * The reads that a scan makes of one source.
 *
 * @param {{ source: object, provider: import('../sources/SourceProvider').SourceProvider, connection: object }} access
 *   From `sourceAccess.openSource`.
 */
export function createSourceReader({ source, provider, connection }, { crypto, signal }) {
  return {
    listEntries: (path) => listAllEntries(provider, connection, path, { signal }),

    /** Resolves to `{ fileId, media }`. */
    inspectVideo({ path, sizeBytes }) {
      const readBytes = (offset, length) => provider.readBytes(connection, path, offset, length, { signal });
      return inspectFile({ path, sizeBytes, readBytes }, crypto);
    },

    /**
     * Resolves to the reason for skipping the entry that failed with `error`, or rejects if the whole source is out.
     * The root tells the two apart; otherwise one file that a server chokes on would end every scan.
     */
    async getSkipReason(error) {
      if (signal.aborted || error.code === 'authExpired') throw error;
      if (ENTRY_ERROR_CODES.includes(error.code)) return error.code;
      await provider.listDirectory(connection, source.rootDirectory, { signal });
      return 'unreadable';
    },
  };
}
