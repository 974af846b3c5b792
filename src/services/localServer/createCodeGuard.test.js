import { createTestServers } from '../../../test/localServer/createTestServers';
import { createCodeGuard } from './createCodeGuard';

async function startGuardedServer() {
  const servers = createTestServers();
  const guard = createCodeGuard(servers);
  guard.reset();
  const { origin } = await servers.mountRoutes([
    guard.createSessionRoute('/session'),
    ...guard.protect([{ method: 'GET', path: '/secret', handle: () => ({ body: 'secret' }) }]),
  ]);

  async function sendCode(code = guard.store.getState().code) {
    const response = await fetch(`${origin}/session`, { method: 'POST', body: JSON.stringify({ code }) });
    return { status: response.status, ...(await response.json()) };
  }
  async function sendWrongCodes(count) {
    for (let index = 0; index < count; index++) await sendCode('wrong');
  }
  const getSecretStatus = async (token) =>
    (await fetch(`${origin}/secret`, { headers: { Authorization: `Bearer ${token}` } })).status;

  return { guard, sendCode, sendWrongCodes, getSecretStatus };
}

it('pads a small random number to six digits', () => {
  const guard = createCodeGuard({ crypto: { getRandomBytes: () => Uint8Array.of(0, 0, 0, 0, 0, 42) } });
  guard.reset();
  expect(guard.store.getState().code).toBe('000042');
});

it('exchanges the code for a token that opens the routes', async () => {
  const { sendCode, getSecretStatus } = await startGuardedServer();
  expect(await getSecretStatus((await sendCode()).token)).toBe(200);
});

it("refuses another feature's token", async () => {
  const [first, second] = [await startGuardedServer(), await startGuardedServer()];
  expect(await second.getSecretStatus((await first.sendCode()).token)).toBe(401);
});

it('counts down the attempts', async () => {
  const { sendCode } = await startGuardedServer();
  expect(await sendCode('wrong')).toMatchObject({ status: 401, code: 'wrongCode', attemptsLeft: 4 });
});

it('refuses the right code after five wrong ones', async () => {
  const { sendCode, sendWrongCodes } = await startGuardedServer();
  await sendWrongCodes(5);
  expect(await sendCode()).toMatchObject({ status: 429, code: 'codeLocked' });
});

it('unlocks with a renewed code and keeps earlier tokens', async () => {
  const { guard, sendCode, sendWrongCodes, getSecretStatus } = await startGuardedServer();
  const { token } = await sendCode();
  await sendWrongCodes(5);
  guard.renewCode();
  expect([(await sendCode()).status, await getSecretStatus(token)]).toEqual([200, 200]);
});

it('revokes tokens on reset', async () => {
  const { guard, sendCode, getSecretStatus } = await startGuardedServer();
  const { token } = await sendCode();
  guard.reset();
  expect(await getSecretStatus(token)).toBe(401);
});
