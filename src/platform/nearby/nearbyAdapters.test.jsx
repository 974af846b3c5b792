import { runInNewContext } from 'node:vm';

import { MediaControl } from 'expo-media-control';
import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { CastingActivity } from './CastingActivity';
import { createLiveActivityControls } from './createLiveActivityControls';
import { createMediaNotificationControls } from './createMediaNotificationControls';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn(), addUserInteractionListener: jest.fn() }));
jest.mock('expo-media-control', () => ({
  Command: {
    PLAY: 'play',
    PAUSE: 'pause',
    STOP: 'stop',
    SEEK: 'seek',
    SKIP_BACKWARD: 'skipBackward',
    SKIP_FORWARD: 'skipForward',
  },
  PlaybackState: { PLAYING: 2, PAUSED: 3 },
  MediaControl: {
    enableMediaControls: jest.fn(),
    disableMediaControls: jest.fn(),
    updateMetadata: jest.fn(),
    updatePlaybackState: jest.fn(),
    addListener: jest.fn(),
  },
}));

const CONTENT = {
  name: 'Deep Field',
  deviceName: 'TV',
  artworkUri: null,
  isPlaying: true,
  positionSec: 60,
  durationSec: 600,
  speed: 2,
  seekStepSec: 10,
};

afterEach(() => jest.clearAllMocks());

// These two libraries read their native module at import, so the tests stand in for that module alone.
describe('mDNS', () => {
  NativeModules.RNZeroconf = {
    scan: jest.fn(),
    stop: jest.fn(),
    registerService: jest.fn(async () => ({ name: 'Kinora-1 (2)' })),
    unregisterService: jest.fn(),
  };
  const { createMdns } = require('./createMdns');

  it('lists a service only once it is resolved, with its IPv4 address', () => {
    const onServices = jest.fn();
    const stop = createMdns().browse(onServices);
    DeviceEventEmitter.emit('RNZeroconfFound', { name: 'Kinora-2' });
    expect(onServices).toHaveBeenLastCalledWith([]);
    DeviceEventEmitter.emit('RNZeroconfResolved', {
      name: 'Kinora-2',
      addresses: ['fe80::1', '192.168.1.9'],
      port: 8080,
      txt: { id: '2' },
    });
    stop();
    expect(onServices).toHaveBeenLastCalledWith([{ host: '192.168.1.9', port: 8080, txt: { id: '2' } }]);
  });

  it('withdraws a service under the name that the system gave it', async () => {
    await (await createMdns().publish({ name: 'Kinora-1', port: 8080, txt: {} })).unpublish();
    expect(NativeModules.RNZeroconf.unregisterService.mock.calls[0][0]).toBe('Kinora-1 (2)');
  });
});

describe('UDP', () => {
  NativeModules.UdpSockets = {
    createSocket: jest.fn(),
    bind: (_id, _port, address, _options, callback) => callback(null, { address, port: 50000 }),
    send: jest.fn((_id, _base64, _port, _address, callback) => callback(null)),
  };
  const { udp } = require('./udp');

  // The library logs each bind in development builds.
  beforeEach(() => jest.spyOn(console, 'log').mockImplementation(() => {}));

  it('sends the whole text', async () => {
    await (await udp.openSocket(() => {})).send('M-SEARCH', 1900, '127.0.0.1');
    expect(NativeModules.UdpSockets.send.mock.calls[0].slice(1, 4)).toEqual([
      btoa('M-SEARCH'),
      1900,
      '127.0.0.1',
    ]);
  });

  it('passes on a datagram with its sender', async () => {
    const onMessage = jest.fn();
    await udp.openSocket(onMessage);
    const [socketId] = NativeModules.UdpSockets.createSocket.mock.calls[0];
    DeviceEventEmitter.emit(`udp-${socketId}-data`, {
      data: btoa('HTTP/1.1 200 OK'),
      address: '192.168.1.9',
      port: 1900,
    });
    expect(onMessage).toHaveBeenCalledWith('HTTP/1.1 200 OK', '192.168.1.9');
  });
});

describe('the media notification', () => {
  const backgroundTimers = { start: jest.fn(), stop: jest.fn() };
  globalThis.expo.modules.BackgroundTimers = backgroundTimers;

  it('keeps timers running while it is shown', async () => {
    await createMediaNotificationControls().show(CONTENT);
    expect([backgroundTimers.start.mock.calls.length, backgroundTimers.stop.mock.calls.length]).toEqual([
      1, 0,
    ]);
  });

  it('stops the background timers when it is hidden', async () => {
    const controls = createMediaNotificationControls();
    await controls.show(CONTENT);
    await controls.hide();
    expect(backgroundTimers.stop).toHaveBeenCalledTimes(1);
  });

  it('is enabled once, however often it is updated', async () => {
    const controls = createMediaNotificationControls();
    await controls.show(CONTENT);
    await controls.show({ ...CONTENT, isPlaying: false });
    expect(MediaControl.enableMediaControls).toHaveBeenCalledTimes(1);
    expect(MediaControl.updatePlaybackState.mock.calls).toEqual([
      [2, 60, 2],
      [3, 60, 0],
    ]);
  });

  it('reports a drag of its seek bar', () => {
    const listener = jest.fn();
    createMediaNotificationControls().subscribe(listener);
    MediaControl.addListener.mock.calls[0][0]({ command: 'seek', data: { position: 42.5 } });
    expect(listener).toHaveBeenCalledWith({ type: 'seek', positionSec: 42.5 });
  });
});

describe('the Live Activity', () => {
  async function showActivity(content) {
    const start = jest.fn();
    createLiveActivity.mockReturnValue({ start });
    await createLiveActivityControls().show({ ...CONTENT, ...content });
    return start.mock.calls[0][0];
  }

  /** Evaluates the layout as the widget extension does: with @expo/ui as its only globals. */
  function listButtonTargets(props) {
    const targets = [];
    const createElement = (type, { target }) => type === 'Button' && targets.push(target);
    const componentNames = ['Button', 'HStack', 'Image', 'ProgressView', 'Spacer', 'Text', 'VStack'];
    const modifierNames = [
      'accessibilityLabel',
      'buttonStyle',
      'font',
      'foregroundStyle',
      'frame',
      'lineLimit',
      'padding',
      'tint',
    ];
    const globals = {
      ...Object.fromEntries(componentNames.map((name) => [name, name])),
      ...Object.fromEntries(modifierNames.map((name) => [name, () => name])),
      _jsx: createElement,
      _jsxs: createElement,
    };
    runInNewContext(`(${CastingActivity})`, globals)(props, { colorScheme: 'dark' });
    return targets;
  }

  it('runs its progress bar for the remaining time at the speed', async () => {
    const { startedAtMs, endsAtMs } = await showActivity();
    expect(endsAtMs - startedAtMs).toBe(300_000);
  });

  it.each([
    [true, ['seekBack', 'pause', 'seekForward']],
    [false, ['seekBack', 'play', 'seekForward']],
  ])('has the right buttons when isPlaying is %s', async (isPlaying, expected) => {
    expect(listButtonTargets(await showActivity({ isPlaying }))).toEqual(expected);
  });

  it('reports a button by its target', () => {
    const listener = jest.fn();
    createLiveActivityControls().subscribe(listener);
    addUserInteractionListener.mock.calls[0][0]({ source: 'activity', target: 'seekBack' });
    expect(listener).toHaveBeenCalledWith({ type: 'seekBack' });
  });
});
