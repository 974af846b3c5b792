import { act, render, screen, waitFor } from '@testing-library/react-native';

import { addCleanup } from '../test/cleanup';
import { createTestServices } from '../test/createTestServices';
import { addVideo } from '../test/factories/library';
import { App } from './App';

/** The tables of a few rows that services load at launch. */
const STATE_TABLES = [
  'settings',
  'sync_session',
  'sync_outbox',
  'sources',
  'paired_devices',
  'nearby_permissions',
];

/** Returns an array that receives the SQL of each read and write on the next connection. */
function recordStatements(databaseStorage) {
  const statements = [];
  const { open } = databaseStorage;
  jest.spyOn(databaseStorage, 'open').mockImplementation(async (key) => {
    const connection = await open(key);
    const withRecording = (method) => (sql, parameters) => {
      statements.push(sql);
      return method(sql, parameters);
    };
    return { ...connection, all: withRecording(connection.all), run: withRecording(connection.run) };
  });
  return statements;
}

/** Renders App on a closed library of one movie, with `library.getHome` held until `releaseHome` is called. */
async function launchWithHeldHome() {
  const services = await createTestServices();
  await services.settings.update({ hasOnboarded: true });
  await addVideo(services, 'Low Tide (2021).mp4');
  await services.stop();

  const { getHome } = services.library;
  let releaseHome;
  const released = new Promise((resolve) => (releaseHome = resolve));
  jest.spyOn(services.library, 'getHome').mockImplementation(() => released.then(getHome));
  const statements = recordStatements(services.adapters.databaseStorage);
  jest.spyOn(services, 'start');

  addCleanup(render(<App services={services} />).unmount);
  await waitFor(() => expect(services.library.getHome).toHaveBeenCalled());
  for (let frame = 0; frame < 3; frame += 1) await act(() => new Promise(requestAnimationFrame));
  return { services, releaseHome, statements };
}

it('touches only the state tables before the Library’s own query', async () => {
  const { statements } = await launchWithHeldHome();
  const tableNames = statements.join(' ').match(/(?<=(FROM|JOIN|INTO|UPDATE) )(?!json_each)[a-z_]+/g);
  expect(tableNames).toContain('settings');
  expect(tableNames.filter((name) => !STATE_TABLES.includes(name))).toEqual([]);
});

it('starts background work only after the Library has loaded', async () => {
  const { services, releaseHome } = await launchWithHeldHome();
  expect(services.start).not.toHaveBeenCalled();

  releaseHome();

  await screen.findByRole('heading', { name: 'Low Tide' });
  await waitFor(() => expect(services.start).toHaveBeenCalled());
});
