import { createTestServices } from '../../../test/createTestServices';

let services;
let updateIndex;

beforeEach(async () => {
  services = await createTestServices();
  updateIndex = jest.spyOn(services.spotlightIndex, 'update').mockResolvedValue();
  jest.useFakeTimers();
  services.systemUpdates.start();
  jest.runOnlyPendingTimers();
  updateIndex.mockClear();
});

afterEach(() => jest.useRealTimers());

it('updates once for a burst of changes', () => {
  services.changes.emit('library');
  services.changes.emit('library');
  jest.advanceTimersByTime(3000);
  expect(updateIndex).toHaveBeenCalledTimes(1);
});

it('updates at once when the app goes to the background', () => {
  services.adapters.appState.setForeground(false);
  expect(updateIndex).toHaveBeenCalledTimes(1);
});

it('updates at once when systemSearchEnabled changes', async () => {
  await services.settings.update({ systemSearchEnabled: false });
  expect(updateIndex).toHaveBeenCalledTimes(1);
});
