/** @typedef {import('../api/createApiClient').Schemas} Schemas */

/** Returns a playback state as `{ subject, subjectId, payload }`. */
export function toProgressChange({ fileId, positionSec, durationSec, seen }) {
  return { subject: 'progress', subjectId: fileId, payload: { positionSec, durationSec, seen } };
}

/** Returns a list entry as `{ subject, subjectId, payload }`. */
export function toListChange({ itemId, list, deleted }) {
  return { subject: list, subjectId: itemId, payload: { deleted } };
}

/**
 * Returns the rows of a pulled page as changes with `updatedAt` and, for progress, `deviceId`.
 *
 * @param {Schemas['SyncPage']} page
 */
export function decodePage({ playbackStates, listEntries }) {
  return [
    ...playbackStates.map((state) => ({
      ...toProgressChange(state),
      updatedAt: Date.parse(state.updatedAt),
      deviceId: state.deviceId,
    })),
    ...listEntries.map((entry) => ({ ...toListChange(entry), updatedAt: Date.parse(entry.updatedAt) })),
  ];
}

/** Returns the body of `PUT /sync`, and the changes under the names and indexes that it gives them. */
export function encodeBatch(pendingChanges) {
  const changesByField = {
    playbackStates: pendingChanges.filter(({ subject }) => subject === 'progress'),
    listEntries: pendingChanges.filter(({ subject }) => subject !== 'progress'),
  };
  const encodeValues = ({ payload, updatedAt }) => ({
    ...payload,
    updatedAt: new Date(updatedAt).toISOString(),
  });
  /** @type {Schemas['SyncBatch']} */
  const body = {
    playbackStates: changesByField.playbackStates.map((change) => ({
      fileId: change.subjectId,
      ...encodeValues(change),
    })),
    listEntries: changesByField.listEntries.map((change) => ({
      itemId: change.subjectId,
      list: change.subject,
      ...encodeValues(change),
    })),
  };
  return { body, changesByField };
}
