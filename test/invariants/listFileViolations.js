import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** `cache` stands for the system's cache, which the system clears. */
const IGNORED_PATH_PATTERN = /^(database[^/]*|cache|partial\/backup)\//;

const EXPECTED_FILES_SQL = `SELECT * FROM (
  SELECT import_path AS path, size_bytes AS sizeBytes FROM media_files
  UNION ALL SELECT import_path || '.path', NULL FROM media_files
  UNION ALL SELECT download_path, size_bytes FROM media_files
  UNION ALL SELECT frame_path, NULL FROM media_files
  UNION ALL SELECT local_path, size_bytes FROM sidecar_files
  UNION ALL SELECT local_path || '.path', NULL FROM sidecar_files
  UNION ALL SELECT local_path, size_bytes FROM download_subtitles
  UNION ALL SELECT atom, NULL FROM title_metadata, json_tree(metadata)
    WHERE atom LIKE 'artwork/%' OR atom LIKE 'posters/%'
) WHERE path IS NOT NULL`;

/** Returns the paths of all files below `directory`, relative to it. */
export function listFilePaths(directory) {
  return readdirSync(directory, { recursive: true }).filter((path) =>
    statSync(join(directory, path)).isFile(),
  );
}

/** Resolves to a text for each recorded file that is absent or partial, and for each file that no row refers to. */
export async function listFileViolations({ database, adapters: { fileSystem, rootDirectory } }) {
  const expectedFiles = await database.all(EXPECTED_FILES_SQL);
  const violations = [];
  for (const { path, sizeBytes } of expectedFiles) {
    const storedBytes = await fileSystem.getSize(path);
    if (!storedBytes || storedBytes !== (sizeBytes ?? storedBytes))
      violations.push(`absentOrPartial: path=${path}, sizeBytes=${storedBytes}`);
  }

  const pendingDownloads = await database.all(
    "SELECT file_id AS fileId FROM downloads WHERE state <> 'done'",
  );
  const isInUse = (path) =>
    IGNORED_PATH_PATTERN.test(path) ||
    expectedFiles.some((file) => file.path === path) ||
    pendingDownloads.some(({ fileId }) => path.startsWith(`downloads/${fileId}/`));
  const orphanPaths = listFilePaths(rootDirectory).filter((path) => !isInUse(path));
  return [...violations, ...orphanPaths.map((path) => `orphan: path=${path}`)];
}
