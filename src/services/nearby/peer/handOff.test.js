import { addVideo } from '../../../../test/factories/library';
import {
  isPlaying,
  pollCastUntil,
  readProgress,
  startPairedApps,
} from '../../../../test/nearby/nearbyHarness';

const getPlayer = (services) => services.adapters.fakePlayers.at(-1);

/** The phone plays a video to 1,234.5 s and hands it to the tablet. */
async function handOffVideo({ tabletHasCopy = false, beforeHandOff } = {}) {
  const apps = await startPairedApps();
  const { phone, tablet, tabletId } = apps;
  const { fileId } = await addVideo(phone, 'Low Tide (2021).mp4');
  if (tabletHasCopy) await addVideo(tablet, 'low.tide.2021.mp4', { fileId });
  await phone.playback.openFile(fileId);
  getPlayer(phone).playTo(1234.5);
  await beforeHandOff?.(apps);
  await phone.handOff.continueOn(tabletId);
  return { ...apps, fileId, cast: await pollCastUntil(phone, isPlaying) };
}

it('continues on the other device within 1 s of the position, and stops here', async () => {
  const { phone, tablet } = await handOffVideo();
  expect([getPlayer(tablet).options.startSec, phone.playback.store.getState().status]).toEqual([
    1234.5,
    'idle',
  ]);
});

it('keeps the speed', async () => {
  const { tablet } = await handOffVideo({ beforeHandOff: ({ phone }) => phone.playback.setSpeed(1.5) });
  expect(getPlayer(tablet).speed).toBe(1.5);
});

it('plays the other device’s own copy, and lets the phone sleep', async () => {
  const { phone, tablet, cast } = await handOffVideo({ tabletHasCopy: true });
  expect(getPlayer(tablet).options.stream.uri).toMatch(/^file:/);
  expect([cast.isStreamedFromPhone, phone.adapters.keepAwake.activeTags.has('casting')]).toEqual([
    false,
    false,
  ]);
});

it('streams that one file otherwise, although sharing is off', async () => {
  const { tablet } = await handOffVideo();
  const response = await fetch(getPlayer(tablet).options.stream.uri, { headers: { Range: 'bytes=4-7' } });
  expect(await response.text()).toBe('ftyp');
});

it('gives the other device no other file', async () => {
  const { phone, tablet, phoneId } = await handOffVideo();
  const { fileId } = await addVideo(phone, 'Salt Road (2011).mp4');
  await expect(tablet.nearby.getSharedLibrary(phoneId).openStream(fileId)).rejects.toMatchObject({
    code: 'notShared',
  });
});

it('takes the file back when casting stops', async () => {
  const { phone, tablet, phoneId, fileId } = await handOffVideo();
  await phone.casting.stopCasting();
  await expect(tablet.nearby.getSharedLibrary(phoneId).openStream(fileId)).rejects.toMatchObject({
    code: 'notShared',
  });
});

it('brings playback back within 1 s of the position, and stops it there', async () => {
  const { phone, tablet } = await handOffVideo();
  getPlayer(tablet).playTo(2000.25);
  await phone.handOff.playHere();
  expect([getPlayer(phone).options.startSec, tablet.playback.store.getState().status]).toEqual([
    2000.25,
    'idle',
  ]);
});

it('saves the last position on both devices when the other one closes its player', async () => {
  const { phone, tablet, fileId } = await handOffVideo();
  getPlayer(tablet).playTo(2000);
  await tablet.playback.close();
  await pollCastUntil(phone, (cast) => cast === null);
  const expected = { positionSec: 2000, seen: false };
  expect([await readProgress(phone, fileId), await readProgress(tablet, fileId)]).toEqual([
    expected,
    expected,
  ]);
});

it('saves the newer position when the other device has closed the file and played it further', async () => {
  const { phone, tablet, fileId } = await handOffVideo({ tabletHasCopy: true });
  tablet.playback.close();
  await tablet.playback.openFile(fileId, { startSec: 3000 });
  await phone.casting.stopCasting();
  expect(await readProgress(phone, fileId)).toEqual({ positionSec: 3000, seen: false });
});

it('neither sees nor stops a video that the other device opened by itself', async () => {
  const { phone, tablet, fileId } = await handOffVideo();
  await tablet.playback.openFile((await addVideo(tablet, 'Salt Road (2011).mp4')).fileId, { startSec: 5000 });
  await phone.casting.stopCasting();
  expect([
    tablet.playback.store.getState().isPlaying,
    (await readProgress(phone, fileId)).positionSec,
  ]).toEqual([true, 1234]);
});

it('selects the other device’s audio track', async () => {
  const audioTracks = [
    { id: 'a', language: 'en', name: null },
    { id: 'b', language: 'fr', name: null },
  ];
  const beforeHandOff = ({ tablet }) =>
    Object.assign(tablet.adapters.playerEngines[0].media, { audioTracks });
  const { phone, tablet, cast } = await handOffVideo({ beforeHandOff });
  await phone.casting.sendCommand({
    type: 'selectAudio',
    trackId: cast.status.audioTracks.find(({ label }) => label === 'French').id,
  });
  expect(getPlayer(tablet).audioTrackId).toBe('b');
});

it.each([
  [
    'has turned receiving off',
    ({ tablet }) => tablet.pairedDevices.updatePermissions({ acceptsCasts: false, isSharingLibrary: true }),
    'targetRefused',
  ],
  ['is in the background', ({ tablet }) => tablet.appState.setForeground(false), 'receiverInBackground'],
  [
    'has removed this one',
    async ({ tablet, phoneId }) => {
      await tablet.pairedDevices.updatePermissions({ isSharingLibrary: true });
      await tablet.pairedDevices.removeDevice(phoneId);
    },
    'notPaired',
  ],
])('starts nothing on a device that %s', async (_description, beforeHandOff, code) => {
  await expect(handOffVideo({ beforeHandOff })).rejects.toMatchObject({ code });
});
