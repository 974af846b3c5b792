import { isPending } from './queue.js';
import { describeItem, describeQueue } from './wording.js';

const PROGRESS_STATUSES = ['sending', 'receiving', 'reconnecting', 'paused', 'importing'];
const ANNOUNCED_STATUSES = ['added', 'failed', 'cancelled', 'reconnecting'];
const STATUS_ICONS = {
  failed: 'alert',
  paused: 'pause',
  reconnecting: 'pause',
  cancelled: 'x',
  added: 'film',
};

const ACTIONS = {
  retry: { label: 'Retry', isShown: (item) => item.file && ['failed', 'cancelled'].includes(item.status) },
  choose: { label: 'Choose file', isShown: (item) => ['paused', 'receiving'].includes(item.status) },
  cancel: {
    label: 'Cancel',
    isShown: (item) => isPending(item) || ['paused', 'receiving'].includes(item.status),
  },
};

/**
 * Draws the queue. Names reach the page only through `textContent` and attributes.
 * @param {object} options
 * @param {Record<'retry' | 'choose' | 'cancel', (item: object) => void>} options.actionHandlers
 * @param {(item: object) => Promise<Blob | null>} options.loadPoster
 */
export function createQueueView({ actionHandlers, loadPoster }) {
  const rows = new Map();

  function createRow(item) {
    const row = document.querySelector('#row-template').content.firstElementChild.cloneNode(true);
    for (const button of row.querySelectorAll('button')) {
      const { action } = button.dataset;
      button.ariaLabel = `${ACTIONS[action].label} ${item.path}`;
      button.onclick = () => actionHandlers[action](item);
    }
    row.querySelector('progress').ariaLabel = item.path;
    document.querySelector('#queue-list').append(row);
    rows.set(item, row);
    return row;
  }

  function renderActions(row, item) {
    for (const button of row.querySelectorAll('button')) {
      const isHidden = !ACTIONS[button.dataset.action].isShown(item);
      // Hiding the focused button would send a keyboard user back to the top of the page.
      if (isHidden && button === document.activeElement) row.focus();
      button.hidden = isHidden;
    }
  }

  async function renderPoster(image, item) {
    if (!item.match?.hasPoster || image.dataset.isRequested) return;
    image.dataset.isRequested = 'true';
    const poster = await loadPoster(item);
    if (poster) Object.assign(image, { src: URL.createObjectURL(poster), hidden: false });
  }

  function renderItem(item, items) {
    const row = rows.get(item) ?? createRow(item);
    const name = item.match?.name ?? item.path;
    const detail = describeItem(item);
    if (row.dataset.status !== item.status && ANNOUNCED_STATUSES.includes(item.status)) {
      document.querySelector('#announcement').textContent = `${name}: ${detail}`;
    }
    row.dataset.status = item.status;
    row.querySelector('.row-name').textContent = name;
    row.querySelector('.row-detail').textContent = detail;
    const iconName = item.status === 'added' && !item.match ? 'attachment' : STATUS_ICONS[item.status];
    const icon = row.querySelector('.row-tile use');
    const iconUrl = `/upload/icons.svg#${iconName ?? 'file'}`;
    if (icon.getAttribute('href') !== iconUrl) icon.setAttribute('href', iconUrl);
    Object.assign(row.querySelector('progress'), {
      hidden: !PROGRESS_STATUSES.includes(item.status),
      value: item.receivedBytes / Math.max(item.sizeBytes, 1),
    });
    renderActions(row, item);
    renderPoster(row.querySelector('img'), item);

    document.body.classList.add('has-uploads');
    document.querySelector('#queue').hidden = false;
    document.querySelector('#queue-summary').textContent = describeQueue(items);
  }

  return { renderItem };
}
