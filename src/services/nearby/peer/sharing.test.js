import { randomBytes } from 'node:crypto';

import {
  addVideo,
  createPickedFile,
  createVideoBytes,
  importVideo,
  setMetadata,
} from '../../../../test/factories/library';
import { fetchLoopback } from '../../../../test/nearby/createNearbyTestAdapters';
import { readProgress, startPairedApps, waitForState } from '../../../../test/nearby/nearbyHarness';

const FIRST_PAGE = { text: '', offset: 0 };

/** The tablet shares a movie. `exchanges` records what the phone sends and receives. */
async function startSharing({ content, isSharingLibrary = true, changeReply = (bytes) => bytes } = {}) {
  const exchanges = [];
  async function lanFetch(url, options) {
    const response = await fetchLoopback(url, options);
    const replyBytes = Buffer.from(await response.arrayBuffer());
    exchanges.push({ url, options: { ...options, signal: undefined }, replyBytes });
    return new Response(changeReply(replyBytes), { status: response.status });
  }
  const apps = await startPairedApps({ phoneAdapters: { lanFetch } });
  const movie = await importVideo(apps.tablet, 'Low Tide (2021).mp4', content);
  await apps.tablet.pairedDevices.updatePermissions({ isSharingLibrary });
  return { ...apps, ...movie, exchanges, sharedLibrary: apps.phone.nearby.getSharedLibrary(apps.tabletId) };
}

const createLargeVideo = () => Buffer.concat([createVideoBytes(), randomBytes(2_500_000)]);
const fetchBytes = async (url, options) => Buffer.from(await (await fetch(url, options)).arrayBuffer());

describe('browsing', () => {
  it('lists a title without the owner’s viewing state', async () => {
    const { tablet, sharedLibrary, fileId, titleId } = await startSharing();
    await tablet.viewing.saveProgress({ fileId, positionSec: 1, durationSec: 2 });
    expect((await sharedLibrary.listTitles(FIRST_PAGE)).titles).toEqual([
      { id: titleId, name: 'Low Tide', caption: '2021', hasPoster: false },
    ]);
  });

  it('lists the episodes of a series in order', async () => {
    const { tablet, sharedLibrary } = await startSharing();
    await addVideo(tablet, 'Tin Harbor S02E01.mp4');
    const { titleId } = await addVideo(tablet, 'Tin Harbor S01E03.mp4');
    expect((await sharedLibrary.getTitle(titleId)).videos).toMatchObject([
      { seasonNumber: 1, episodeNumber: 3 },
      { seasonNumber: 2, episodeNumber: 1 },
    ]);
  });

  it('pages through a large library without gaps', async () => {
    const { tablet, sharedLibrary } = await startSharing();
    for (let index = 0; index < 64; index += 1) await addVideo(tablet, `Movie ${index} (2000).mp4`);
    const firstPage = await sharedLibrary.listTitles(FIRST_PAGE);
    const lastPage = await sharedLibrary.listTitles({ text: '', offset: firstPage.nextOffset });
    expect([
      new Set([...firstPage.titles, ...lastPage.titles].map(({ id }) => id)).size,
      lastPage.nextOffset,
    ]).toEqual([65, null]);
  });

  it('fetches a stored poster', async () => {
    const { phone, tablet, sharedLibrary, titleId } = await startSharing();
    await tablet.adapters.fileSystem.writeFile('artwork/poster.jpg', Buffer.from('poster'));
    const posterUri = await sharedLibrary.getPosterUri(
      await setMetadata(tablet, titleId, { poster: 'artwork/poster.jpg' }),
    );
    expect(await phone.adapters.fileSystem.getUriSize(posterUri)).toBe(6);
  });
});

describe('streaming', () => {
  it('delivers every byte of a file of several blocks', async () => {
    const content = createLargeVideo();
    const { sharedLibrary, fileId } = await startSharing({ content });
    const { uri } = await sharedLibrary.openStream(fileId);
    expect((await fetchBytes(uri)).equals(content)).toBe(true);
  });

  it('delivers a range across a block boundary', async () => {
    const content = createLargeVideo();
    const { sharedLibrary, fileId } = await startSharing({ content });
    const { uri } = await sharedLibrary.openStream(fileId);
    expect(await fetchBytes(uri, { headers: { Range: 'bytes=1048570-1048579' } })).toEqual(
      content.subarray(1048570, 1048580),
    );
  });

  it('offers the subtitle file beside the video', async () => {
    const { phone, tablet, tabletId, fileId } = await startSharing();
    await tablet.importer.importFiles([
      createPickedFile('Low Tide (2021).fr.srt', '1\n00:00:01,000 --> 00:00:02,000\nBonjour\n'),
    ]);
    await phone.sharedPlayback.playVideo(tabletId, fileId);
    await phone.playback.selectSubtitleTrack(phone.playback.store.getState().subtitleTracks[0].id);
    expect(phone.playback.store.getState().findSubtitleText(1.5)).toBe('Bonjour');
  });

  it('resumes from the viewer’s own progress and leaves the owner’s alone', async () => {
    const { phone, tablet, tabletId } = await startSharing();
    const { fileId } = await addVideo(tablet, 'Salt Road (2011).mp4');
    await phone.sharedPlayback.playVideo(tabletId, fileId);
    phone.adapters.fakePlayers.at(-1).playTo(720);
    await phone.playback.close();
    await phone.sharedPlayback.playVideo(tabletId, fileId);
    expect([phone.playback.store.getState().positionSec, await readProgress(tablet, fileId)]).toEqual([
      720,
      undefined,
    ]);
  });

  it('marks an episode seen and streams the next one from its own position', async () => {
    const { phone, tablet, tabletId, sharedLibrary } = await startSharing();
    const first = await addVideo(tablet, 'Tin Harbor S01E01.mp4');
    const second = await addVideo(tablet, 'Tin Harbor S01E02.mp4');
    await phone.viewing.saveProgress({ fileId: second.fileId, positionSec: 720, durationSec: 6000 });
    const title = await sharedLibrary.getTitle(first.titleId);
    await phone.sharedPlayback.playVideo(tabletId, first.fileId, { title });
    phone.adapters.fakePlayers.at(-1).playTo(5995);

    await phone.playback.playNext();

    const { playable, positionSec } = phone.playback.store.getState();
    const { seen } = await readProgress(phone, first.fileId);
    expect([playable.fileId, positionSec, seen]).toEqual([second.fileId, 720, true]);
  });

  it('keeps the owner’s screen on until sharing is turned off', async () => {
    const { tablet, sharedLibrary, fileId } = await startSharing();
    const isAwake = () => tablet.adapters.keepAwake.activeTags.has('sharing');
    await sharedLibrary.openStream(fileId);
    expect(isAwake()).toBe(true);
    await tablet.pairedDevices.updatePermissions({ isSharingLibrary: false });
    expect(isAwake()).toBe(false);
  });

  it('closes the loopback listener with the player', async () => {
    const { phone, tabletId, fileId } = await startSharing();
    await phone.sharedPlayback.playVideo(tabletId, fileId);
    expect(phone.loopbackServer.store.getState().origin).toMatch(/^http:/);
    await phone.playback.close();
    expect(await waitForState(phone.loopbackServer.store, ({ origin }) => origin === null)).toBe(true);
  });
});

describe('access', () => {
  it('gives a paired device no title and no file while sharing is off', async () => {
    const { sharedLibrary, fileId, titleId } = await startSharing({ isSharingLibrary: false });
    const results = await Promise.allSettled([
      sharedLibrary.listTitles(FIRST_PAGE),
      sharedLibrary.getTitle(titleId),
      sharedLibrary.getPosterUri(titleId),
      sharedLibrary.openStream(fileId),
    ]);
    expect(results.map(({ reason }) => reason?.code)).toEqual([
      'notShared',
      'notShared',
      'notShared',
      'notShared',
    ]);
  });

  it('cuts an open stream when sharing is turned off', async () => {
    const { tablet, sharedLibrary, fileId } = await startSharing();
    const { uri } = await sharedLibrary.openStream(fileId);
    await tablet.pairedDevices.updatePermissions({ isSharingLibrary: false });
    await expect(fetchBytes(uri)).rejects.toThrow();
  });

  it('refuses a removed device in the middle of its session', async () => {
    const { tablet, phoneId, sharedLibrary } = await startSharing();
    await sharedLibrary.listTitles(FIRST_PAGE);
    await tablet.pairedDevices.removeDevice(phoneId);
    await expect(sharedLibrary.listTitles(FIRST_PAGE)).rejects.toMatchObject({ code: 'notPaired' });
  });

  it.each(['pair', 'session', 'call'])('answers an unpaired POST to /peer/v1/%s with 401', async (path) => {
    const { tablet, phoneId } = await startSharing();
    const url = `${tablet.localServer.store.getState().origin}/peer/v1/${path}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'X-Kinora-Device': phoneId },
      body: '{"method":"listTitles"}',
    });
    expect(response.status).toBe(401);
  });
});

describe('the channel', () => {
  it('carries no name, method or media byte in the clear', async () => {
    const { sharedLibrary, fileId, exchanges } = await startSharing();
    await sharedLibrary.listTitles(FIRST_PAGE);
    await fetchBytes((await sharedLibrary.openStream(fileId)).uri);
    const traffic = Buffer.concat(exchanges.flatMap(({ options, replyBytes }) => [options.body, replyBytes]));
    expect(
      ['Low Tide', 'Tablet', 'listTitles', fileId, 'ftyp'].filter((text) => traffic.includes(text)),
    ).toEqual([]);
  });

  it('refuses a request that is sent a second time', async () => {
    const { sharedLibrary, exchanges } = await startSharing();
    await sharedLibrary.listTitles(FIRST_PAGE);
    const { url, options } = exchanges.at(-1);
    expect((await fetch(url, options)).status).toBe(401);
  });

  it('refuses an old request under a new counter', async () => {
    const { sharedLibrary, exchanges } = await startSharing();
    await sharedLibrary.listTitles(FIRST_PAGE);
    const { url, options } = exchanges.at(-1);
    expect(
      (await fetch(url, { ...options, headers: { ...options.headers, 'X-Kinora-Counter': '99' } })).status,
    ).toBe(401);
  });

  it('rejects a reply in which one bit has changed', async () => {
    let isCorrupting = false;
    const changeReply = (bytes) =>
      bytes.map((byte, index) => (isCorrupting && index === 20 ? byte ^ 1 : byte));
    const { sharedLibrary } = await startSharing({ changeReply });
    isCorrupting = true;
    await expect(sharedLibrary.listTitles(FIRST_PAGE)).rejects.toMatchObject({ code: 'unreachable' });
  });
});
