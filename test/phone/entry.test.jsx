import { phone } from './nativeModules';

import { render, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { createPhoneAdapters } from '../../src/platform/createPhoneAdapters';
import { createServices } from '../../src/services/createServices';
import { addCleanup } from '../cleanup';
import { createTestAdapters } from '../createTestServices';
import '../renderApp';
import { sqlite } from './sqliteSimulator';

jest.mock('../../src/services/createServices', () => {
  const actual = jest.requireActual('../../src/services/createServices');
  return { createServices: jest.fn(actual.createServices) };
});

/** Controls of the test adapters, which no service reads. */
const TEST_ONLY_NAMES = ['rootDirectory', 'fakePlayers'];

describe('index.js', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  // Android evaluates the bundle without an activity when it starts the app for a background task.
  beforeAll(() => {
    phone.hasActivity = false;
    require('../../index');
  });

  function launchApp() {
    const services = createServices.mock.results[0].value;
    const start = jest.spyOn(services, 'start');
    const [[, getRootComponent]] = registerComponent.mock.calls;
    const RootComponent = getRootComponent();
    addCleanup(services.stop);
    addCleanup(render(<RootComponent />).unmount);
    return { services, start };
  }

  it('defines the background task', () => {
    expect(isTaskDefined('library-refresh')).toBe(true);
  });

  it('shows onboarding at the first launch', async () => {
    launchApp();
    expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  it('opens the database with the key that it stored', async () => {
    launchApp();
    await screen.findByRole('button', { name: 'Skip' });
    const { value: keyHex } = phone.keychain.get('databaseKey');
    expect(sqlite.databases[0].sources[0]).toBe(`PRAGMA key = "x'${keyHex}'"`);
  });

  it('shows the empty library after onboarding, and logs no error', async () => {
    const logError = jest.spyOn(console, 'error');
    const { services, start } = launchApp();
    await screen.findByRole('button', { name: 'Skip' });
    await services.settings.update({ hasOnboarded: true });
    expect(await screen.findByRole('tab', { name: /Library/ })).toBeOnTheScreen();
    expect(start).toHaveBeenCalled();
    expect(logError.mock.calls).toEqual([]);
  });
});

it('supplies every adapter that the services are tested with', () => {
  const expectedNames = Object.keys(createTestAdapters()).filter((name) => !TEST_ONLY_NAMES.includes(name));
  const phoneAdapters = createPhoneAdapters();
  expect(expectedNames.filter((name) => phoneAdapters[name] === undefined)).toEqual([]);
});
