import { forgetSession, openSession } from '../shared/session.js';
import { createApi } from './api.js';
import { pickFiles, readDroppedFiles, sortFiles } from './collectFiles.js';
import { createQueue, isPending } from './queue.js';
import { createQueueView } from './queueView.js';
import { describeRefusedSelection, describeSkippedFiles, formatBytes } from './wording.js';

const SESSION_PATH = '/upload/session';
const POLL_INTERVAL_MS = 1000;

const uploader = document.querySelector('#uploader');
const deviceStatus = document.querySelector('#device-status');
const notice = document.querySelector('#notice');

const api = createApi(signIn);
const queue = createQueue({ api, onChange: (item) => view.renderItem(item, queue.items) });
const view = createQueueView({
  actionHandlers: {
    retry: (item) => queue.enqueueItem(item),
    choose: chooseFileAgain,
    cancel: queue.cancelItem,
  },
  async loadPoster(item) {
    const { status, body } = await api.getPoster(item.id);
    return status === 200 ? body : null;
  },
});

function signIn({ isExpired }) {
  if (isExpired) forgetSession(SESSION_PATH);
  uploader.hidden = true;
  deviceStatus.hidden = true;
  return openSession({
    sessionPath: SESSION_PATH,
    container: document.querySelector('#sign-in'),
    heading: 'Send videos to Kinora',
    hint: 'Enter the code shown on your phone.',
  });
}

async function addFiles(selectedFiles) {
  const files = sortFiles(selectedFiles);
  const { status, body } = await api.planSelection(files.map(({ path }) => path));
  if (status !== 200) {
    notice.textContent = describeRefusedSelection(status);
    return;
  }
  const plannedFiles = body.files.map((entry) => ({ ...entry, file: files[entry.index].file }));
  notice.textContent = describeSkippedFiles(plannedFiles);
  queue.addFiles(plannedFiles.filter(({ isAccepted }) => isAccepted));
}

/** A page loses its files when it reloads, so the viewer has to hand each one over again. */
async function chooseFileAgain(item) {
  const [{ file }] = await pickFiles({});
  const isSameFile = file.size === item.sizeBytes && file.lastModified === item.modifiedAt;
  notice.textContent = isSameFile ? '' : `That isn’t the file that was being sent as ${item.path}.`;
  if (isSameFile) queue.enqueueItem(item, file);
}

async function pollStatus() {
  const { status, body } = await api.getStatus();
  const isReachable = status === 200;
  deviceStatus.hidden = false;
  deviceStatus.classList.toggle('is-unreachable', !isReachable);
  deviceStatus.textContent = isReachable
    ? `Connected · ${formatBytes(body.freeBytes)} free`
    : 'Can’t reach your phone';
  if (isReachable) queue.mergeUploads(body.uploads);
  if (isReachable && uploader.hidden) {
    uploader.hidden = false;
    document.querySelector('#drop-heading').focus();
  }
  setTimeout(pollStatus, POLL_INTERVAL_MS);
}

document.querySelector('#choose-files').onclick = () => pickFiles({ multiple: true }).then(addFiles);
document.querySelector('#choose-directory').onclick = () =>
  pickFiles({ webkitdirectory: true }).then(addFiles);

document.addEventListener('dragover', (event) => {
  event.preventDefault();
  document.body.classList.add('is-dragging');
});
document.addEventListener('dragleave', () => document.body.classList.remove('is-dragging'));
document.addEventListener('drop', (event) => {
  event.preventDefault();
  document.body.classList.remove('is-dragging');
  if (uploader.hidden) return;
  readDroppedFiles(event.dataTransfer).then(addFiles, () => {
    notice.textContent =
      'Your browser couldn’t read what you dropped. Use “Choose files” or “Choose a folder”.';
  });
});
window.addEventListener('beforeunload', (event) => {
  if (queue.items.some(isPending)) event.preventDefault();
});

pollStatus();
