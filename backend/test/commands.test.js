import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { BACKEND_DIRECTORY } from './support/server-process.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

function runCommand(name, commandArguments, env = server.productionEnvironment) {
  const nodeArguments = [`dist/commands/${name}.js`, ...commandArguments];
  return promisify(execFile)(process.execPath, nodeArguments, { cwd: BACKEND_DIRECTORY, env });
}

it('applies migrations once when two deployments migrate concurrently', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const migrate = () => runCommand('migrate', [], { DATABASE_URL: database.url });

  const results = await Promise.all([migrate(), migrate()]);

  expect(results.map(({ stdout }) => stdout.split(' ')[0]).sort()).toEqual(['Applied', 'No']);
});

it('grants pro without end, which a report of free does not remove', async () => {
  const user = await server.signIn();

  await runCommand('grant-pro', [user.email.toUpperCase()]);

  expect((await user.put('/entitlement', { tier: 'free' })).body).toMatchObject({
    tier: 'pro',
    expiresAt: null,
  });
});

it('revokes a grant with 0 days', async () => {
  const user = await server.signIn();
  await runCommand('grant-pro', [user.email, '30']);

  await runCommand('grant-pro', [user.email, '0']);

  expect((await user.read('/entitlement')).tier).toBe('free');
});

it('fails to grant pro to an unknown address', async () => {
  await expect(runCommand('grant-pro', ['unknown@example.com'])).rejects.toThrow('Account not found');
});
