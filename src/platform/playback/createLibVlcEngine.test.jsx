import {
  describePlayerEngineContract,
  mountPlayer,
  runStep,
} from '../../../test/playback/describePlayerEngineContract';
import { getViewProps, sendLockScreenCommand, simulator } from '../../../test/playback/libVlcSimulator';
import { createLibVlcEngine } from './createLibVlcEngine';

jest.mock('expo-libvlc-player', () => require('../../../test/playback/libVlcSimulator'));
jest.mock('expo-media-control', () => require('../../../test/playback/libVlcSimulator'));

describePlayerEngineContract(createLibVlcEngine, simulator);

it('puts escaped credentials in the address', async () => {
  const stream = {
    uri: 'http://nas.example:8080/a.mkv',
    credentials: { username: 'ada@home', password: 'p:/ss' },
  };
  await mountPlayer(createLibVlcEngine(), { stream });
  expect(getViewProps().source).toBe('http://ada%40home:p%3A%2Fss@nas.example:8080/a.mkv');
});

it('escapes what java.net.URI rejects, and nothing twice', async () => {
  await mountPlayer(createLibVlcEngine(), { stream: { uri: 'file:///v/A%20[x] é.mkv' } });
  expect(getViewProps().source).toBe('file:///v/A%20%5Bx%5D%20%C3%A9.mkv');
});

it('reports an error when the stream ends without having played', async () => {
  const { listener } = await mountPlayer(createLibVlcEngine());
  await runStep(simulator.end);
  expect([listener.onError.mock.calls.length, listener.onEnd.mock.calls.length]).toEqual([1, 0]);
});

it('reports an error when libVLC asks for a login', async () => {
  const { listener } = await mountPlayer(createLibVlcEngine());
  await runStep(() => getViewProps().onDialogDisplay({ title: 'HTTP authentication' }));
  expect(listener.onError).toHaveBeenCalledTimes(1);
});

it.each([
  [{ command: 'pause' }, { isPlaying: false }],
  [{ command: 'seek', data: { position: 200 } }, { positionSec: 200 }],
  [{ command: 'skipBackward' }, { positionSec: 50 }],
])('obeys the lock-screen command %j', async (event, expectedState) => {
  await mountPlayer(createLibVlcEngine(), { startSec: 60 });
  await runStep(simulator.load);
  await runStep(() => sendLockScreenCommand(event));
  expect(simulator.getState()).toMatchObject(expectedState);
});
