import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { createClient } from './client.js';
import { createListEntry, createPlaybackState } from './factories.js';

const WRITER_COUNT = 8;
const RETRY_DELAY_MS = 20;

export const waitUntil = (predicate) => vi.waitUntil(predicate, { timeout: 60_000, interval: 10 });

/** Starts eight writers that push new rows, spread over `urls`, until `stop()` is called. */
export function startWriters(urls, token) {
  const acknowledgedIds = [];
  const failures = [];
  let isRunning = true;

  async function runWriter(_, writerIndex) {
    const client = createClient(urls[writerIndex % urls.length], token);
    while (isRunning) {
      const playbackState = createPlaybackState();
      const listEntry = createListEntry();
      const result = await client
        .put('/sync', { playbackStates: [playbackState], listEntries: [listEntry] })
        .catch((error) => ({ status: error.message }));
      if (result.status === 200) {
        acknowledgedIds.push(playbackState.fileId, listEntry.itemId);
      } else {
        failures.push(result.status);
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, runWriter);
  async function stop() {
    isRunning = false;
    await Promise.all(writers);
  }
  onTestFinished(stop);
  return { acknowledgedIds, failures, stop };
}

/** Returns a reader that, like a device, only ever moves its cursor forward. */
export function createReader(client) {
  const receivedIds = new Set();
  let cursor = 0;
  return {
    async pullAll() {
      let page;
      do {
        page = await client.read(`/sync?since=${cursor}`);
        page.playbackStates.forEach(({ fileId }) => receivedIds.add(fileId));
        page.listEntries.forEach(({ itemId }) => receivedIds.add(itemId));
        cursor = page.cursor;
      } while (page.hasMore);
    },
    listMissingIds: (expectedIds) => expectedIds.filter((id) => !receivedIds.has(id)),
  };
}
