/**
 * Returns those of `paths` that no row refers to. A name in `artwork/` begins with the id of its title or file. While
 * that title has a lookup queued, or that file has no frame, the image may be about to be recorded.
 */
export async function selectUnusedArtwork(executor, paths) {
  const rows = await executor.all(
    `WITH images (path, owner_id) AS (SELECT value, substr(value, instr(value, '/') + 1, 36) FROM json_each(?))
     SELECT path FROM images
     WHERE owner_id NOT IN (SELECT title_id FROM metadata_lookups WHERE origin = 'local')
       AND NOT EXISTS (SELECT 1 FROM media_files WHERE id = owner_id AND (is_present = 1 OR frame_path IS NOT NULL))
     EXCEPT SELECT metadata ->> 'poster' FROM title_metadata
     EXCEPT SELECT metadata ->> 'backdrop' FROM title_metadata
     EXCEPT SELECT value ->> 'still' FROM title_metadata, json_each(metadata, '$.episodes')`,
    [JSON.stringify(paths)],
  );
  return rows.map(({ path }) => path);
}
