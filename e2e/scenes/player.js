import { openPausedPlayer, openPlayer, pickSubtitleFile, startDrag } from '../support/player';

const ALL_VIEWPORTS = ['phone', 'small', 'landscape', 'tablet'];
const SRT = '1\n00:00:00,000 --> 09:00:00,000\nWe cross the line at sunrise.\n';

const clickButton = (app, name) => app.page.getByRole('button', { name }).click();
const waitForText = (app, text) => app.page.getByText(text).first().waitFor();

function reportEngineEvent(app, name, event) {
  return app.page.evaluate(
    ([method, value]) => window.kinora.fakes.playerListener[method](value),
    [name, event],
  );
}

async function openSheet(app, title, startSec, buttonName) {
  await openPausedPlayer(app, title, startSec);
  await clickButton(app, buttonName);
  await app.page.getByRole('dialog').waitFor();
}

async function hideControls(app) {
  await app.page.mouse.click(195, 180);
  await app.page.getByRole('button', { name: 'Close player' }).waitFor({ state: 'hidden' });
}

/** Leaves a drag unfinished. The next scene's first click ends it. */
async function dragInLandscape(app, from, to) {
  await app.setViewport('landscape');
  await openPausedPlayer(app, 'The Long Orbit', 2100);
  await startDrag(app, from, to);
}

export const scenes = [
  {
    name: 'player-episode',
    viewports: ALL_VIEWPORTS,
    open: (app) => openPausedPlayer(app, 'The Long Orbit', 1900),
  },
  {
    name: 'player-subtitles',
    viewports: ALL_VIEWPORTS,
    async open(app) {
      await openSheet(app, 'Red Meridian', 2530, 'Audio & subtitles');
      await pickSubtitleFile(app, 'Red Meridian.en.srt', SRT);
      await app.page.getByRole('button', { name: 'Close', exact: true }).click();
      await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'player-scrubbing',
    viewports: ['landscape'],
    async open(app) {
      await dragInLandscape(app, [200, 110], [600, 110]);
      await app.page.locator('img[src^="data:"]').waitFor();
    },
  },
  {
    name: 'player-volume',
    viewports: ['landscape'],
    open: (app) => dragInLandscape(app, [660, 200], [660, 120]),
  },
  {
    name: 'player-skip-intro',
    viewports: ['phone', 'landscape'],
    open: (app) => openPausedPlayer(app, 'Tin Harbor', 30),
  },
  {
    name: 'player-speed',
    viewports: ['phone', 'landscape', 'tablet'],
    open: (app) => openSheet(app, 'Neon Monsoon', 2000, /^Speed/),
  },
  {
    name: 'player-tracks',
    viewports: ALL_VIEWPORTS,
    async open(app) {
      await openSheet(app, 'Red Meridian', 2530, 'Audio & subtitles');
      await reportEngineEvent(app, 'onTracksChange', {
        audioTracks: [
          { id: '0', language: 'en', name: 'Surround 5.1' },
          { id: '1', language: 'fr', name: null },
        ],
        subtitleTracks: [{ id: '0', language: 'es', name: null }],
      });
      await pickSubtitleFile(app, 'Red Meridian.en.srt', SRT);
      await waitForText(app, 'Delay');
    },
  },
  {
    name: 'player-subtitle-error',
    viewports: ['phone'],
    async open(app) {
      await openSheet(app, 'Red Meridian', 2530, 'Audio & subtitles');
      await pickSubtitleFile(app, 'notes.txt', 'Buy popcorn');
      await waitForText(app, 'Can’t use');
    },
  },
  {
    name: 'player-episodes',
    viewports: ALL_VIEWPORTS,
    async open(app) {
      await openSheet(app, 'Tin Harbor', 900, 'Episodes');
      await waitForText(app, 'Now playing');
    },
  },
  {
    name: 'player-next-episode',
    viewports: ALL_VIEWPORTS,
    async open(app) {
      await openPausedPlayer(app, 'Tin Harbor', -7);
      await hideControls(app);
    },
  },
  {
    name: 'player-ended',
    viewports: ['phone', 'landscape'],
    async open(app) {
      await openPausedPlayer(app, 'Tin Harbor', -9);
      await clickButton(app, 'Cancel');
      await reportEngineEvent(app, 'onEnd');
      await app.page.getByRole('button', { name: 'Play again' }).waitFor();
    },
  },
  {
    name: 'player-locked',
    viewports: ['landscape'],
    async open(app) {
      await openPausedPlayer(app, 'Salt Road', 900);
      await clickButton(app, 'Lock controls');
    },
  },
  {
    name: 'player-buffering',
    viewports: ['phone', 'landscape', 'tablet'],
    async open(app) {
      await app.setSwitch('playerStalls', true);
      await openPlayer(app, 'Salt Road', 900);
      await app.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'player-error',
    viewports: ALL_VIEWPORTS,
    async open(app) {
      await app.setSwitch('playerFails', true);
      await openPlayer(app, 'Neon Monsoon');
      await waitForText(app, 'Can’t play this file');
    },
  },
  {
    name: 'player-mini',
    async open(app) {
      await openPausedPlayer(app, 'Tin Harbor', 1500);
      await clickButton(app, 'Mini player');
      await app.page.getByRole('button', { name: /^Open player/ }).waitFor();
    },
  },
];
