import { existsSync } from 'node:fs';
import { compileSources } from '../scripts/compile-sources.js';

// The app works without its backend, so a failure here is one line and exit code 0.
try {
  if (!existsSync(new URL('../node_modules', import.meta.url))) {
    throw new Error('its packages are not installed; run `npm ci --prefix backend`');
  }
  await compileSources({ isIncremental: true });
  const { startDevServer } = await import('./main.js');
  console.log(`Backend listening on ${await startDevServer(process.env)}`);
} catch (error) {
  console.log(`Backend not started: ${error.message.split('\n')[0]}`);
  process.exit(0);
}
