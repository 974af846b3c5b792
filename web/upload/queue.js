import { sendFile } from './sendFile.js';

/**
 * @typedef {object} QueueItem The phone's upload record, once it has one, plus the fields below.
 * @property {string} path
 * @property {number} sizeBytes
 * @property {File | null} file Null for an upload that was started before a reload or by another browser.
 * @property {'waiting' | 'sending' | 'reconnecting' | 'receiving' | 'paused' | 'importing' | 'added'
 *   | 'failed' | 'cancelled'} status The first three are the page's; the others come from the phone.
 */

const PENDING_STATUSES = ['waiting', 'sending', 'reconnecting'];
const FOLLOWED_STATUSES = ['receiving', 'paused', 'importing', 'added'];

/** Whether this page still has to send the item. */
export const isPending = (item) => PENDING_STATUSES.includes(item.status);

const hasChanged = (item, upload) =>
  Object.keys(upload).some((key) => JSON.stringify(item[key]) !== JSON.stringify(upload[key]));

/**
 * Sends files one at a time, so that the first one can be played soonest.
 * @param {{ api: object, onChange: (item: QueueItem) => void }} options
 */
export function createQueue({ api, onChange }) {
  /** @type {QueueItem[]} */
  const items = [];
  let transfer = null;

  function updateItem(item, patch) {
    onChange(Object.assign(item, patch));
  }

  function appendItem(fields) {
    items.push({ receivedBytes: 0, file: null, ...fields });
    return items.at(-1);
  }

  async function sendNextItem() {
    const item = items.find(({ status }) => status === 'waiting');
    if (transfer || !item) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    transfer = { item, abortController };
    updateItem(item, { status: 'sending' });
    await sendFile(item, { api, signal, onChange: (patch) => signal.aborted || updateItem(item, patch) });
    transfer = null;
    sendNextItem();
  }

  function enqueueItem(item, file = item.file) {
    updateItem(item, { file, status: 'waiting', error: null, match: null });
    sendNextItem();
  }

  return {
    items,
    enqueueItem,

    /** Adds files. One that the queue already lists takes that row, and so continues from its offset. */
    addFiles(files) {
      for (const { path, file } of files) {
        const fields = { path, sizeBytes: file.size, modifiedAt: file.lastModified };
        const isSameFile = (item) =>
          item.path === path && item.sizeBytes === file.size && item.modifiedAt === file.lastModified;
        const item = items.find(isSameFile) ?? appendItem(fields);
        if (!isPending(item)) enqueueItem(item, file);
      }
    },

    async cancelItem(item) {
      if (transfer?.item === item) transfer.abortController.abort();
      updateItem(item, { status: 'cancelled', receivedBytes: 0 });
      if (item.id) await api.cancelUpload(item.id);
    },

    /** Takes the phone's records for the uploads that this page is not sending. */
    mergeUploads(uploads) {
      for (const upload of uploads) {
        const item = items.find(({ id }) => id === upload.id);
        if (item && FOLLOWED_STATUSES.includes(item.status) && hasChanged(item, upload))
          updateItem(item, upload);
        // The reply that gives the file being sent its id may still be on its way.
        const isUnknown = !item && upload.path !== transfer?.item.path;
        if (isUnknown && FOLLOWED_STATUSES.includes(upload.status)) onChange(appendItem(upload));
      }
    },
  };
}
