import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createTemporaryDirectory } from '../createTemporaryDirectory';
import { createTestServices } from '../createTestServices';
import { addSource, createVideoBytes } from '../factories/library';

/** Returns bytes that the test image scaler accepts. `readArtworkLabel` gives `label` back. */
export function createImageBytes(label) {
  return Buffer.from(`\xff\xd8\xff${label}`, 'latin1');
}

/** Resolves to the label of the stored image at `uri`, or to null without one. */
export async function readArtworkLabel(services, uri) {
  if (!uri) return null;
  const reader = await services.adapters.fileSystem.openReader(uri);
  const bytes = await reader.readBytes(3, reader.sizeBytes);
  await reader.close();
  return Buffer.from(bytes).toString('latin1');
}

/** Writes `files`, a map from path to content, where null stands for a video of its own. */
export function writeFiles(directory, files) {
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content ?? createVideoBytes());
  }
}

/** Records the paths that `provider` is asked for, and lets a test delay or fail each call through `hooks`. */
function observeProvider(provider) {
  const { listDirectory, readBytes } = provider;
  const observer = { listedPaths: [], readPaths: [], hooks: {} };
  provider.listDirectory = async (connection, path, options) => {
    observer.listedPaths.push(path);
    await observer.hooks.beforeList?.(path);
    return listDirectory(connection, path, options);
  };
  provider.readBytes = async (connection, path, ...range) => {
    observer.readPaths.push(path);
    await observer.hooks.beforeRead?.(path);
    return readBytes(connection, path, ...range);
  };
  return observer;
}

/**
 * Returns the services of a device with one source, a real directory that holds `files`.
 *
 * @param {Record<string, Uint8Array | string | null>} files As for `writeFiles`.
 * @param {{ adapters?: object, source?: object }} [overrides]
 */
export async function createTestSource(files, overrides = {}) {
  const directory = createTemporaryDirectory();
  writeFiles(directory, files);
  const services = await createTestServices(overrides.adapters);
  const config = { rootUri: pathToFileURL(directory).href };
  const sourceId = await addSource(services, {
    type: 'deviceDirectory',
    category: 'device',
    config,
    ...overrides.source,
  });

  return {
    services,
    sourceId,
    directory,
    ...observeProvider(services.sourceAccess.getProvider('deviceDirectory')),
    writeFiles: (newFiles) => writeFiles(directory, newFiles),
    removePath: (path) => rmSync(join(directory, path), { recursive: true }),

    movePath(fromPath, toPath) {
      mkdirSync(dirname(join(directory, toPath)), { recursive: true });
      renameSync(join(directory, fromPath), join(directory, toPath));
    },

    /** Scans, then runs the lookups that the scan queued. Resolves to the report. */
    async scan() {
      await services.scanner.scanSource(sourceId);
      await services.metadata.processLookups();
      return services.scanner.getReport(sourceId);
    },
  };
}

/** Resolves to the sorted names of the library's titles of `kind`. */
export async function listTitleNames(services, kind = 'movie') {
  return (await services.library.listTitles({ kind, sort: 'name', limit: 1000 })).map(({ name }) => name);
}

/** Resolves to the `TitleDetail` of the only title of `kind`. */
export async function getOnlyTitle(services, kind = 'movie') {
  const titles = await services.library.listTitles({ kind });
  if (titles.length !== 1) throw new Error(`Expected one title: kind=${kind}, titleCount=${titles.length}`);
  return services.library.getTitleDetail(titles[0].id);
}
