import { createMemoryLockScreenControls } from '../../../../test/nearby/createNearbyTestAdapters';
import { startCast } from '../../../../test/nearby/startCast';

it('shows the cast', async () => {
  const { phone } = await startCast({ startSec: 720 });
  await phone.casting.refreshStatus();
  expect(phone.adapters.lockScreenControls.content).toMatchObject({
    name: 'Low Tide',
    deviceName: 'Living room TV',
    isPlaying: true,
    positionSec: 720,
  });
});

it('is not updated for a position that advances with the clock', async () => {
  const { phone, playTo } = await startCast();
  await phone.casting.refreshStatus();
  const { showCount } = phone.adapters.lockScreenControls;
  phone.clock.advance(60_000);
  await playTo(61);
  await phone.casting.refreshStatus();
  expect(phone.adapters.lockScreenControls.showCount).toBe(showCount);
});

it.each([
  [{ type: 'pause' }, { transportState: 'PAUSED_PLAYBACK' }],
  [{ type: 'seek', positionSec: 2000 }, { positionSec: 2000 }],
  [{ type: 'seekForward' }, { positionSec: 910 }],
  [{ type: 'seekBack' }, { positionSec: 890 }],
  [{ type: 'stop' }, { transportState: 'STOPPED' }],
])('obeys %j from the TV’s latest position', async (action, expected) => {
  const { phone, tv } = await startCast();
  tv.state.positionSec = 900;
  await phone.adapters.lockScreenControls.pressButton(action);
  expect(tv.state).toMatchObject(expected);
});

it('is cleared, and may sleep, when casting stops', async () => {
  const { phone } = await startCast();
  await phone.casting.stopCasting();
  await new Promise(setImmediate);
  expect([phone.adapters.lockScreenControls.content, phone.adapters.keepAwake.activeTags.size]).toEqual([
    null,
    0,
  ]);
});

it.each([
  ['stays awake where a locked app is suspended', false, true],
  ['may sleep where a locked app keeps serving', true, false],
])('%s', async (_description, keepsAppRunning, expected) => {
  const { phone } = await startCast({
    adapters: { lockScreenControls: createMemoryLockScreenControls({ keepsAppRunning }) },
  });
  expect(phone.adapters.keepAwake.activeTags.has('casting')).toBe(expected);
});
