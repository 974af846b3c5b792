import { createTestServices } from '../../../test/createTestServices';
import { createPickedFile } from '../../../test/factories/library';
import { createImageBytes, getOnlyTitle, readArtworkLabel } from '../../../test/scan/createTestSource';
import {
  createMovieNfo,
  listArtworkNames,
  listPosterLabels,
  scanFiles,
} from '../../../test/scan/localMetadataHelpers';

const createEpisodeNfo = (number, name) =>
  `<episodedetails><title>${name}</title><episode>${number}</episode></episodedetails>`;
const SERIES_NFO = '<tvshow><title>Ash Valley</title><premiered>2018-04-01</premiered></tvshow>';

describe('a movie', () => {
  it('shows its clean name and needs no match without any sidecar', async () => {
    const { services } = await scanFiles({ 'Low.Tide.2021.1080p.mkv': null });
    expect(await getOnlyTitle(services)).toMatchObject({
      name: 'Low Tide',
      matchState: 'parsed',
      posterUri: null,
    });
  });

  it('takes its details from its NFO and no artwork from a URL in it', async () => {
    const { services } = await scanFiles({
      'lt.mp4': null,
      'lt.nfo': `<movie><title>Low Tide</title><year>2021</year><genre>Drama</genre><rating>7.4</rating>
        <thumb aspect="poster">https://images.example/poster.jpg</thumb>
        <actor><name>Mara Voss</name><role>Pilot</role></actor></movie>`,
    });
    expect(await getOnlyTitle(services)).toMatchObject({
      name: 'Low Tide',
      year: 2021,
      genres: ['Drama'],
      rating: 7.4,
      castMembers: [{ name: 'Mara Voss', role: 'Pilot' }],
      posterUri: null,
    });
  });

  it.each([
    ['Été/Été (2021).mp4', 'Été/Été (2021)-poster.jpg'],
    ['Été/Été (2021).mp4', 'Été/Été (2021).png'],
    ['Été/Été (2021).mp4', 'Été/Folder.JPG'],
    ['Été/Été (2021).mp4', `Été/${'Été (2021)'.normalize('NFD')}-Poster.jpg`],
    ['Low Tide (2021)-cd1.mp4', 'low tide (2021)-poster.jpg'],
    ['Low Tide (2021)/CD1/a.mp4', 'Low Tide (2021)/poster.jpg'],
  ])('at %s takes %s as its poster', async (videoPath, imagePath) => {
    const { services } = await scanFiles({ [videoPath]: null, [imagePath]: createImageBytes('poster') });
    expect(await listPosterLabels(services)).toEqual(['poster']);
  });

  it('prefers a poster named after it to that of its directory', async () => {
    const { services } = await scanFiles({
      'A/a.mp4': null,
      'A/poster.jpg': createImageBytes('directory'),
      'A/a-poster.jpg': createImageBytes('named'),
    });
    expect(await listPosterLabels(services)).toEqual(['named']);
  });

  it('takes fanart as its backdrop, also with a trailer beside it', async () => {
    const { services } = await scanFiles({
      'A/Ash (2020).mp4': null,
      'A/Ash (2020)-trailer.mp4': null,
      'A/fanart.jpg': createImageBytes('fanart'),
    });
    expect(await readArtworkLabel(services, (await getOnlyTitle(services)).backdropUri)).toBe('fanart');
  });

  it('does not take the poster of a movie whose name begins with its own', async () => {
    const { services } = await scanFiles({
      'Up.mp4': null,
      'Up-River.mp4': null,
      'Up-River-poster.jpg': createImageBytes('river'),
    });
    expect(await listPosterLabels(services)).toEqual([null, 'river']);
  });

  it('loses the poster of its directory when another movie joins it', async () => {
    const { services, scan, writeFiles } = await scanFiles({
      'Movies/Ash (2020).mp4': null,
      'Movies/folder.jpg': createImageBytes('icon'),
    });
    writeFiles({ 'Movies/Salt Road (2019).mp4': null });
    await scan();
    expect(await listPosterLabels(services)).toEqual([null, null]);
  });

  it('falls back to movie.nfo when its own NFO holds release notes', async () => {
    const { services } = await scanFiles({
      'A/a.mp4': null,
      'A/a.nfo': 'Video: 1080p',
      'A/movie.nfo': createMovieNfo('Plot'),
    });
    expect((await getOnlyTitle(services)).overview).toBe('Plot');
  });
});

describe('a series', () => {
  it.each(['Season 1', 'Specials', 'Ash S01', ''])(
    'takes tvshow.nfo and its poster with episodes in "%s"',
    async (seasonDirectory) => {
      const { services } = await scanFiles({
        [`Ash/${seasonDirectory}/Ash S01E01.mp4`]: null,
        'Ash/tvshow.nfo': SERIES_NFO,
        'Ash/poster.jpg': createImageBytes('series'),
        [`Ash/${seasonDirectory}/folder.jpg`]: createImageBytes('season'),
      });
      expect(await getOnlyTitle(services, 'series')).toMatchObject({ name: 'Ash Valley', year: 2018 });
      expect(await listPosterLabels(services, 'series')).toEqual(['series']);
    },
  );

  it('does not take the image of the directory that holds all series', async () => {
    const { services } = await scanFiles({
      'TV/Ash S01/Ash S01E01.mp4': null,
      'TV/folder.jpg': createImageBytes('icon'),
    });
    expect(await listPosterLabels(services, 'series')).toEqual([null]);
  });

  it('names each episode of a multi-episode file and shows its thumb', async () => {
    const { services } = await scanFiles({
      'Ash S01E01-E02.mp4': null,
      'Ash S01E01-E02.nfo': createEpisodeNfo(2, 'Second') + createEpisodeNfo(1, 'First'),
      'Ash S01E01-E02-thumb.jpg': createImageBytes('thumb'),
    });
    const { episodes } = (await getOnlyTitle(services, 'series')).seasons[0];
    expect(episodes.map(({ name }) => name)).toEqual(['First', 'Second']);
    expect(await readArtworkLabel(services, episodes[1].stillUri)).toBe('thumb');
  });

  it('reads no sidecar again when an episode is added', async () => {
    const files = {
      'Ash/Ash S01E01.mp4': null,
      'Ash/tvshow.nfo': SERIES_NFO,
      'Ash/poster.jpg': createImageBytes(''),
    };
    const { scan, writeFiles, readPaths } = await scanFiles(files);
    readPaths.length = 0;
    writeFiles({ 'Ash/Ash S01E02.mp4': null });
    await scan();
    expect(readPaths).toEqual(['Ash/Ash S01E02.mp4']);
  });
});

describe('imported sidecars', () => {
  async function importFiles(services, files) {
    await services.importer.importFiles(
      Object.entries(files).map(([path, content]) => createPickedFile(path, content)),
    );
    await services.metadata.processLookups();
  }

  it('describe the movie that they were picked with', async () => {
    const services = await createTestServices();
    await importFiles(services, {
      'lt.mp4': undefined,
      'movie.nfo': createMovieNfo('Plot'),
      'poster.jpg': createImageBytes('picked'),
    });
    expect((await getOnlyTitle(services)).overview).toBe('Plot');
    expect(await listPosterLabels(services)).toEqual(['picked']);
  });

  it('describe the series that they were picked with', async () => {
    const services = await createTestServices();
    await importFiles(services, {
      'Ash S01E01.mp4': undefined,
      'tvshow.nfo': SERIES_NFO,
      'folder.jpg': createImageBytes('picked'),
    });
    expect((await getOnlyTitle(services, 'series')).name).toBe('Ash Valley');
    expect(await listPosterLabels(services, 'series')).toEqual(['picked']);
  });

  it('leave no stored copy once the title is deleted', async () => {
    const services = await createTestServices();
    await importFiles(services, { 'lt.mp4': undefined, 'poster.jpg': createImageBytes('') });
    await services.library.deleteTitles([(await getOnlyTitle(services)).id]);
    expect(await listArtworkNames(services)).toEqual([]);
  });
});
