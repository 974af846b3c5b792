import { resetSystem, system } from '../../../test/system/mockSystem';
import { iosShortcuts } from './iosShortcuts';

jest.mock('expo-app-intents', () => require('../../../test/system/mockSystem').expoAppIntents);
jest.mock('expo-quick-actions', () => require('../../../test/system/mockSystem').expoQuickActions);

function createTitle(name, isInContinueWatching) {
  return {
    id: `id-${name}`,
    link: `kinora://play?id=id-${name}`,
    name,
    detail: '2021',
    isInContinueWatching,
  };
}

const listQuickActionTitles = () => system.quickActions.map(({ title }) => title);

beforeEach(resetSystem);

it('gives two of the four quick actions to Continue Watching', async () => {
  await iosShortcuts.publishTitles(['Ash', 'Ebb', 'Fog'].map((name) => createTitle(name, true)));
  expect(listQuickActionTitles()).toEqual(['Ash', 'Ebb', 'Search', 'Watchlist']);
});

it('offers only the fixed quick actions when nothing is half watched', async () => {
  await iosShortcuts.publishTitles([createTitle('Ash', false)]);
  expect(listQuickActionTitles()).toEqual(['Search', 'Watchlist', 'Wi-Fi upload']);
});

it('publishes each title to Siri', async () => {
  await iosShortcuts.publishTitles([createTitle('Ash', false)]);
  expect(system.entities).toEqual([{ id: 'id-Ash/Ash', title: 'Ash', subtitle: '2021' }]);
});
