const STANDBY_WORDING = {
  ready: ['Ready to play', 'On your phone, open a video in Kinora, tap Cast and choose this computer.'],
  offline: ['Looking for your phone…', 'Check that Kinora is open and on the same Wi-Fi.'],
};

function setText(id, text) {
  const element = document.getElementById(id);
  // Setting the same text again would make a screen reader repeat it.
  if (element.textContent !== text) element.textContent = text;
  element.hidden = text === '';
}

function getStageMessage(state, isOnline) {
  if (!isOnline) return 'Lost the connection to your phone. Your place is saved there.';
  return state === 'failed' ? 'This browser can’t play this video.' : '';
}

/** Shows the video while one is loaded, and the standby screen otherwise. */
export function renderPage({ player, receiverName, isOnline }) {
  const media = player.getMedia();
  const { state } = player.getStatus();
  const isOnStage = media !== null && state !== 'ended';
  const [heading, message] = STANDBY_WORDING[isOnline ? 'ready' : 'offline'];

  document.body.classList.toggle('is-offline', !isOnline);
  document.body.classList.toggle('is-playing', state === 'playing');
  document.title = isOnStage ? `${media.name} · Kinora` : 'Watch with Kinora';
  document.getElementById('stage').hidden = !isOnStage;
  document.getElementById('standby').hidden = isOnStage;
  document.getElementById('start-playback').hidden = !player.isAutoplayBlocked() || state !== 'paused';
  document.getElementById('full-screen').hidden =
    !document.fullscreenEnabled || document.fullscreenElement !== null;
  setText('standby-heading', heading);
  setText('standby-message', message);
  setText('receiver-name', receiverName);
  setText('media-name', media?.name ?? '');
  setText('media-caption', media?.caption ?? '');
  setText('stage-message', getStageMessage(state, isOnline));
}
