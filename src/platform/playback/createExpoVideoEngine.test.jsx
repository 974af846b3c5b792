import {
  describePlayerEngineContract,
  mountPlayer,
} from '../../../test/playback/describePlayerEngineContract';
import { getNativePlayer, simulator } from '../../../test/playback/expoVideoSimulator';
import { createExpoVideoEngine } from './createExpoVideoEngine';

jest.mock('expo-video', () => require('../../../test/playback/expoVideoSimulator'));

describePlayerEngineContract(createExpoVideoEngine, simulator);

it('sends the request headers of the stream', async () => {
  const headers = { Authorization: 'Basic YTpi' };
  await mountPlayer(createExpoVideoEngine(), { stream: { uri: 'https://nas.example/a.mp4', headers } });
  expect(getNativePlayer().source.headers).toEqual(headers);
});

it('creates the preview image of a position', async () => {
  const { player } = await mountPlayer(createExpoVideoEngine());
  expect(await player.createPreviewImage(45)).toEqual({ requestedTime: 45 });
});
