import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { OFFLINE } from '../../../test/adapters/createCoreTestAdapters';
import { createTestServices } from '../../../test/createTestServices';
import { addSource, addVideo } from '../../../test/factories/library';

const getSearchRoute = (query) => ({ name: 'Tabs', params: { screen: 'Search', params: { query } } });

let services;
const resolveLink = (url) => services.links.resolveLink(url);

beforeEach(async () => {
  services = await createTestServices();
});

describe('resume', () => {
  it('plays the title that was watched last', async () => {
    const earlier = await addVideo(services, 'Low Tide (2021).mkv');
    const later = await addVideo(services, 'Salt Road (2020).mkv');
    await services.viewing.saveProgress({ fileId: earlier.fileId, positionSec: 600, durationSec: 6000 });
    services.adapters.clock.advance(1000);
    await services.viewing.saveProgress({ fileId: later.fileId, positionSec: 600, durationSec: 6000 });
    expect(await resolveLink('kinora://resume')).toEqual({
      name: 'Player',
      params: { fileId: later.fileId },
    });
  });

  it('says so when nothing is half watched', async () => {
    await addVideo(services, 'Low Tide (2021).mkv');
    expect(await resolveLink('kinora://resume')).toEqual({
      name: 'LinkProblem',
      params: { reason: 'nothingToResume' },
    });
  });
});

describe('play', () => {
  it('plays the next episode of a series', async () => {
    const first = await addVideo(services, 'Ash.S01E01.mkv');
    const second = await addVideo(services, 'Ash.S01E02.mkv');
    await services.viewing.saveProgress({ fileId: first.fileId, positionSec: 6000, durationSec: 6000 });
    expect(await resolveLink(`kinora://play?id=${first.titleId}`)).toEqual({
      name: 'Player',
      params: { fileId: second.fileId },
    });
  });

  it('finds a title by its name, whatever the case and accents', async () => {
    const { fileId } = await addVideo(services, 'Été (2020).mkv');
    await addVideo(services, 'Été Indien (2022).mkv');
    expect(await resolveLink('kinora://play?name=ETE')).toEqual({ name: 'Player', params: { fileId } });
  });

  it('searches when two titles have the name', async () => {
    await addVideo(services, 'Low Tide (1987).mkv');
    await addVideo(services, 'Low Tide (2021).mkv');
    expect(await resolveLink('kinora://play?name=Low+Tide')).toEqual(getSearchRoute('Low Tide'));
  });

  it('searches when the name is only part of a title', async () => {
    await addVideo(services, 'Low Tide (2021).mkv');
    expect(await resolveLink('kinora://play?name=Low')).toEqual(getSearchRoute('Low'));
  });

  it('opens Detail for a title that needs a connection', async () => {
    const { titleId } = await addVideo(services, 'Low Tide (2021).mkv', {
      sourceId: await addSource(services),
    });
    services.adapters.network.setState(OFFLINE);
    expect(await resolveLink(`kinora://play?id=${titleId}`)).toEqual({ name: 'Detail', params: { titleId } });
  });

  it('reports a deleted title', async () => {
    const { titleId } = await addVideo(services, 'Low Tide (2021).mkv');
    await services.library.deleteTitles([titleId]);
    expect(await resolveLink(`kinora://play?id=${titleId}&name=Low%20Tide`)).toEqual({
      name: 'LinkProblem',
      params: { reason: 'missingTitle', titleName: 'Low Tide' },
    });
  });
});

it('opens the Detail of a title', async () => {
  const { titleId } = await addVideo(services, 'Low Tide (2021).mkv');
  expect(await resolveLink(`kinora://title?id=${titleId}`)).toEqual({ name: 'Detail', params: { titleId } });
});

it.each([
  ['kinora://search?query=tide', getSearchRoute('tide')],
  ['kinora://search', getSearchRoute(undefined)],
  ['kinora://watchlist', { name: 'Watchlist' }],
  ['kinora://upload?start=true', { name: 'WifiUpload' }],
  ['kinora://remote', { name: 'Remote' }],
  [
    'kinora://pair?v=1&host=192.168.1.24&port=8080&name=Noor%E2%80%99s%20tablet&secret=ab',
    {
      name: 'Pair',
      params: { v: '1', host: '192.168.1.24', port: '8080', name: 'Noor’s tablet', secret: 'ab' },
    },
  ],
])('resolves %s', async (url, route) => {
  expect(await resolveLink(url)).toEqual(route);
});

it.each(['kinora://delete?id=1', 'kinora://constructor', 'kinora://play'])(
  'reports %s as unknown',
  async (url) => {
    expect(await resolveLink(url)).toEqual({ name: 'LinkProblem', params: { reason: 'unknownLink' } });
  },
);

it.each(['app.kinora.player:/oauthredirect?code=1', 'kinora://'])('ignores %s', async (url) => {
  expect(await resolveLink(url)).toBeNull();
});

it('has an action for each App Intent', async () => {
  const source = readFileSync(join(__dirname, '../../../app-intents/Intents.swift'), 'utf8');
  const actions = source.match(/(?<=dispatch\(name: ")\w+/g);
  const routes = await Promise.all(actions.map((action) => resolveLink(`kinora://${action}?name=Ash`)));
  expect(actions).toEqual(['resume', 'play', 'title', 'search', 'watchlist', 'upload']);
  expect(routes.map(({ params }) => params?.reason)).not.toContain('unknownLink');
});
