import { forgetSession, openSession } from '../shared/session.js';
import { createPhoneClient } from './createPhoneClient.js';
import { createPlayer } from './createPlayer.js';
import { describeBrowser } from './describeBrowser.js';
import { renderPage } from './renderPage.js';

const SESSION_PATH = '/cast/session';
const RETRY_DELAY_MS = 2000;

const token = await openSession({
  sessionPath: SESSION_PATH,
  container: document.getElementById('sign-in'),
  heading: 'Watch on this screen',
  hint: 'Enter the code shown in Kinora.',
});

const video = document.getElementById('video');
const description = describeBrowser(video);
const client = createPhoneClient(token);
const player = createPlayer({ video, fetchCues: client.fetchCues, onChange: handleChange });
let isRegistered = false;
let isOnline = true;
let appliedSequence = 0;
let isReporting = false;
let isReportStale = false;

/** Sends one report at a time, so that they cannot arrive out of order. */
async function reportStatus() {
  isReportStale = true;
  if (isReporting || !isRegistered) return;
  isReporting = true;
  while (isReportStale) {
    isReportStale = false;
    // The message loop detects a lost connection, and reports again when it is back.
    await client.reportStatus(appliedSequence, player.getStatus()).catch(() => {});
  }
  isReporting = false;
}

function handleChange() {
  renderPage({ player, receiverName: description.name, isOnline });
  reportStatus();
}

async function receiveMessages() {
  if (!isRegistered) {
    await client.register(description);
    isRegistered = true;
    appliedSequence = 0;
  }
  if (!isOnline) await client.reportStatus(appliedSequence, player.getStatus());
  isOnline = true;
  handleChange();
  for (const message of await client.pollMessages(appliedSequence)) {
    player.applyMessage(message);
    appliedSequence = message.sequence;
  }
}

async function recoverFrom(error) {
  // The phone has a new code: casting to computers was turned off and on, or the app restarted.
  if (error.status === 401) {
    forgetSession(SESSION_PATH);
    location.reload();
  }
  if (error.status === 404) isRegistered = false;
  isOnline = false;
  handleChange();
  await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
}

video.addEventListener('timeupdate', reportStatus);
document.addEventListener('fullscreenchange', handleChange);
document.getElementById('start-playback').addEventListener('click', player.play);
document
  .getElementById('full-screen')
  .addEventListener('click', () => document.documentElement.requestFullscreen());
// If this does not arrive, the phone notices the silence instead.
window.addEventListener('pagehide', () => client.leave().catch(() => {}));

for (;;) await receiveMessages().catch(recoverFrom);
