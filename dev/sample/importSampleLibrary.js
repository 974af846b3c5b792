import catalog from './catalog.json';
import { loadSampleClip } from './loadSampleClip';

/** These titles are served by the fake sources instead. */
const REMOTE_SLUGS = ['ember-and-ash', 'deep-field', 'dust-kings', 'copper-street', 'night-desk'];

/** Files that the fake provider does not match, and a version and an extra of matched movies. */
const OTHER_FILES = [
  { path: 'Lake Weekend (2023).mp4', slug: 'wild-coasts' },
  { path: 'lighthouse_final_cut.mp4', slug: 'the-last-lighthouse' },
  { path: 'IMG_4821.mp4', slug: 'kitchen-table' },
  { path: 'VID_20250614_183012.mp4', slug: 'the-long-orbit' },
  { path: "Northbound (2016) {edition-Director's Cut}.mp4", slug: 'northbound' },
  { path: 'Northbound (2016)/Extras/Building the Locomotive.mp4', slug: 'kitchen-table' },
];

/** The watched fraction by path, oldest first: the last one is the hero. */
const WATCHED_FRACTIONS = {
  'Low Tide (2021).mp4': 1,
  'The Cartographer (2017).mp4': 1,
  'The Last Lighthouse (1998).mp4': 0.42,
  'The Long Orbit (2024) S01E01.mp4': 1,
  'Neon Monsoon (2024).mp4': 0.35,
  'Tin Harbor (2019) S01E01.mp4': 1,
  'Tin Harbor (2019) S01E02.mp4': 1,
  'Tin Harbor (2019) S01E03.mp4': 1,
  'Tin Harbor (2019) S01E04.mp4': 1,
  'Tin Harbor (2019) S02E01.mp4': 1,
  'Tin Harbor (2019) S02E02.mp4': 0.55,
  'Salt Road (2011).mp4': 0.56,
};

const LISTED_NAMES = {
  watchlist: ['The Glass Orchard', 'Wild Coasts', 'Red Meridian', 'The Last Lighthouse', 'Paper Moons'],
  liked: ['Tin Harbor', 'Low Tide', 'Fox and the Comet'],
};

function listCatalogFiles({ slug, name, year, seasons }) {
  const suffixes = seasons?.flatMap(({ season, episodes }) =>
    episodes.map(({ number }) => ` S0${season}E0${number}`),
  ) ?? [''];
  return suffixes.map((suffix) => ({ path: `${name} (${year})${suffix}.mp4`, slug }));
}

/** Imports the sample clips through the real importer, matches them, and marks some as watched or listed. */
export async function importSampleLibrary({ importer, frames, library, viewing }, fileSystem) {
  const catalogFiles = catalog.filter(({ slug }) => !REMOTE_SLUGS.includes(slug)).flatMap(listCatalogFiles);
  const files = await Promise.all(
    [...OTHER_FILES, ...catalogFiles.reverse()].map(async ({ path, slug }, index) => {
      const temporaryPath = `sample/${index}.mp4`;
      await fileSystem.writeFile(temporaryPath, await loadSampleClip(slug, path));
      return { path, uri: fileSystem.getUri(temporaryPath), isTemporaryCopy: true };
    }),
  );
  const { imported, failed } = await importer.importFiles(files);
  if (failed.length > 0) throw new Error(`Sample import failed: ${JSON.stringify(failed)}`);
  await frames.extractMissingFrames();

  for (const [watchedPath, fraction] of Object.entries(WATCHED_FRACTIONS)) {
    const { fileId } = imported.find(({ path }) => path === watchedPath);
    const { durationSec } = await library.getFileInfo(fileId);
    await viewing.saveProgress({ fileId, positionSec: durationSec * fraction, durationSec });
  }
  for (const [list, names] of Object.entries(LISTED_NAMES)) {
    await viewing.setListed(
      names.map((name) => imported.find(({ path }) => path.startsWith(name)).titleId),
      list,
      true,
    );
  }
}
