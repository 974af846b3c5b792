import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runFile = promisify(execFile);

/** SSDP is multicast, so both ends run in a network namespace whose only link leads nowhere. */
const NAMESPACE_SCRIPT = `
  set -e
  ip link set lo up
  ip link add lan type veth peer name lan-peer
  ip address add 10.99.0.1/24 dev lan
  ip link set lan-peer up
  ip link set lan up
  ip route add 224.0.0.0/4 dev lan
  exec "$0" --import tsx test/interop/dlna/castToRenderer.js`;

describe('gmediarender', () => {
  let observed;

  beforeAll(async () => {
    // With a PID namespace too, no process outlives a timeout.
    const namespaceOptions = ['--map-root-user', '--net', '--pid', '--fork', '--kill-child'];
    const { stdout } = await runFile(
      'unshare',
      [...namespaceOptions, 'sh', '-c', NAMESPACE_SCRIPT, process.execPath],
      {
        timeout: 90_000,
        killSignal: 'SIGKILL',
      },
    );
    observed = JSON.parse(stdout);
  }, 120_000);

  it('is discovered by SSDP, with its name', () => {
    expect(observed.device).toMatchObject({
      name: 'Living room TV',
      protocol: 'dlna',
      roles: ['castTarget'],
    });
  });

  it('declares its containers and its volume, and no speed', () => {
    expect(observed.capabilities).toMatchObject({
      containers: expect.arrayContaining(['mp4', 'mkv', 'avi']),
      canSetVolume: true,
      canSetSpeed: false,
    });
  });

  it('plays the served file from the saved position', () => {
    expect(observed.started.durationSec).toBe(600);
    expect(observed.started.positionSec).toBeGreaterThanOrEqual(120);
    expect(observed.started.positionSec).toBeLessThan(180);
  });

  it('pauses and seeks', () => {
    expect(observed.afterSeek).toMatchObject({ state: 'paused', positionSec: 300 });
  });

  it('sets the volume', () => {
    expect(observed.afterVolume.volume).toBe(0.3);
  });

  it('marks the file seen when it plays to the end', () => {
    expect(observed.progressAfterEnd).toEqual({ positionSec: 600, seen: true });
  });

  it('leaves the position saved when its process ends', () => {
    expect(observed.progressAfterExit.positionSec).toBe(200);
  });
});
