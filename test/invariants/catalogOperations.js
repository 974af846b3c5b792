import fc from 'fast-check';
import { exportBackupText, restoreBackupText } from '../factories/backup';
import { addVideo, createPickedFile, createVideoBytes } from '../factories/library';

/** Few and similar, so that random operations meet: versions, parts, episodes, extras and names that say nothing. */
const PATHS = [
  'Low Tide (2021).mkv',
  'Low Tide (2021) 2160p.mkv',
  'Low Tide (2021) CD1.avi',
  'Low Tide (2021) CD2.avi',
  'Low Tide (2021)-trailer.mkv',
  'Salt Road (2011).mkv',
  'Salt Road (2012).mkv',
  'Tin Harbor S01E01.mkv',
  'Tin Harbor (2019) S01E01.mkv',
  'Tin Harbor (2019) S01E02E03.mkv',
  'clip.mp4',
  'Other/clip.mp4',
  'IMG_0001.MOV',
];
const FILE_IDS = Array.from({ length: 6 }, (_, index) => `00000000-0000-8000-8000-00000000000${index}`);
const NAMES = ['Low Tide', 'Salt Road', 'Tin Harbor'];

const selectItem = (items, index) => items[index % items.length];

/** Wraps an operation on the row that `index` selects among those of `sql`. Without rows it does nothing. */
const withRow = (sql, task) => async (device, values) => {
  const row = selectItem(await device.services.database.all(sql), values.index);
  if (row) await task(device.services, row, values);
};
const withLocation = (task) =>
  withRow(
    'SELECT id, file_id AS fileId, source_id AS sourceId, path FROM file_locations WHERE source_id IS NOT NULL',
    task,
  );
const withFile = (task) =>
  withRow(
    `SELECT media_files.id AS fileId, title_id AS titleId FROM media_files JOIN titles ON titles.id = title_id
     WHERE is_present = 1 AND is_visible = 1 ORDER BY fileId`,
    task,
  );

function storeVideo(services, path, { fileId, sourceId }) {
  return addVideo(services, path, { fileId, sourceId, sizeBytes: createVideoBytes(fileId).length });
}

/** Moves a file within its source, in the order in which a scan reports it. */
async function renameLocation(services, location, path) {
  await storeVideo(services, path, location);
  if (path !== location.path) await services.catalog.removeLocations([location.id]);
}

/** Each takes `{ services, sourceId }` and the values of `operationArbitrary`. */
const OPERATIONS = {
  scan: ({ services, sourceId }, { path, fileId }) => storeVideo(services, path, { fileId, sourceId }),
  import: ({ services }, { path, fileId }) => storeVideo(services, path, { fileId }),
  rename: withLocation((services, location, { path }) => renameLocation(services, location, path)),
  replace: withLocation((services, { path, sourceId }, { fileId }) =>
    storeVideo(services, path, { fileId, sourceId }),
  ),
  remove: withLocation(({ catalog }, { id }) => catalog.removeLocations([id])),
  deleteFile: withFile(({ library }, { fileId }) => library.deleteFiles([fileId])),
  deleteTitle: withFile(({ library }, { titleId }) => library.deleteTitles([titleId])),
  editTitle: withFile(({ fixMatch }, { titleId }, { edit }) => fixMatch.editDetails({ titleId }, edit)),
  editFile: withFile(({ fixMatch }, file, { edit }) => fixMatch.editDetails(file, edit)),
  chooseMatch: withFile(async ({ fixMatch }, { titleId }, { edit, index }) => {
    const candidate = selectItem(await fixMatch.searchCandidates({ titleId, text: edit.name }), index);
    if (candidate) await fixMatch.chooseCandidate(titleId, candidate);
  }),
  pickPoster: withFile(({ fixMatch, filePicker }, { titleId }) => {
    filePicker.pickedFiles = [createPickedFile('poster.png', 'poster bytes')];
    return fixMatch.pickPoster(titleId);
  }),
  lookUp: ({ services }) => services.metadata.processLookups(),
  watch: withFile(({ viewing }, { fileId }, { positionSec }) =>
    viewing.saveProgress({ fileId, positionSec, durationSec: 6000 }),
  ),
  like: withFile(({ viewing }, { titleId }) => viewing.setListed([titleId], 'liked', true)),
  async backUp(device) {
    device.backupText = await exportBackupText(device.services);
  },
  restore: ({ services, backupText }) => backupText && restoreBackupText(services, backupText),
};

const editArbitrary = fc.record({
  kind: fc.constantFrom('movie', 'series', 'video'),
  name: fc.constantFrom(...NAMES),
  year: fc.constantFrom(null, 2011, 2019, 2021),
  seasonNumber: fc.constantFrom(null, 1),
  episodeNumber: fc.constantFrom(null, 1, 2),
});

const operationArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom('scan', 'import'), {
    arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)),
    weight: 3,
  }),
  index: fc.nat(5),
  path: fc.constantFrom(...PATHS),
  fileId: fc.constantFrom(...FILE_IDS),
  positionSec: fc.constantFrom(10, 720, 5900),
  edit: editArbitrary,
});

export const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 40, size: 'max' });

export const runOperation = (device, operation) => OPERATIONS[operation.name](device, operation);
