import { openUrl, resetSystem, system } from '../../../test/system/mockSystem';
import { createIncomingLinks } from './createIncomingLinks';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo', () => require('../../../test/system/mockSystem').expo);
jest.mock('expo-linking', () => require('../../../test/system/mockSystem').expoLinking);
jest.mock('expo-app-intents', () => require('../../../test/system/mockSystem').expoAppIntents);
jest.mock('expo-quick-actions', () => require('../../../test/system/mockSystem').expoQuickActions);

let incomingLinks;

/** Resolves to the list that the delivered links are added to. */
async function subscribe() {
  const links = [];
  incomingLinks.subscribe((link) => links.push(link));
  await new Promise(setImmediate);
  return links;
}

beforeEach(() => {
  resetSystem();
  incomingLinks = createIncomingLinks();
});

describe.each([
  ['a link', () => (system.url = 'kinora://search?query=tide')],
  ['a quick action', () => (system.launchAction = { id: 'kinora://search?query=tide' })],
  ['an App Intent', () => (system.invocations = [{ name: 'search', params: { query: 'tide' } }])],
])('a launch by %s', (_, launch) => {
  it('is delivered to the first subscriber only', async () => {
    launch();
    expect([await subscribe(), await subscribe()]).toEqual([['kinora://search?query=tide'], []]);
  });
});

it('delivers links, quick actions and App Intents to a running app', async () => {
  const links = await subscribe();
  openUrl('kinora://remote');
  system.quickActionEvents.emit({ id: 'kinora://watchlist' });
  system.intentEvents.emit({ name: 'play', params: { id: '', name: 'Salt Road' } });
  expect(links).toEqual(['kinora://remote', 'kinora://watchlist', 'kinora://play?name=Salt%20Road']);
});

it.each(['app.kinora.player:/oauthredirect?code=1', 'kinora://expo-sharing', 'content://media/1'])(
  'leaves %s to others',
  async (url) => {
    system.url = url;
    expect(await subscribe()).toEqual([]);
    expect(system.url).toBe(url);
  },
);

it('ignores the link that Android replays from the recent apps', async () => {
  Object.assign(system, { url: 'kinora://resume', replayedUrl: 'kinora://resume' });
  expect(await subscribe()).toEqual([]);
});
