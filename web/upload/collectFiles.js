/** @typedef {{ path: string, file: File }} SelectedFile */

const pathCollator = new Intl.Collator(undefined, { numeric: true });

/**
 * Opens the browser's picker. The promise stays pending if the picker is dismissed.
 * @param {{ multiple?: boolean, webkitdirectory?: boolean }} inputProperties
 * @returns {Promise<SelectedFile[]>}
 */
export function pickFiles(inputProperties) {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, inputProperties);
  return new Promise((resolve) => {
    input.onchange = () =>
      resolve([...input.files].map((file) => ({ path: file.webkitRelativePath || file.name, file })));
    input.click();
  });
}

async function readEntry(entry) {
  if (entry.isFile) {
    const file = await new Promise((resolve, reject) => entry.file(resolve, reject));
    return [{ path: entry.fullPath.slice(1), file }];
  }
  const reader = entry.createReader();
  const files = [];
  // Chromium returns at most 100 entries a call.
  for (;;) {
    const children = await new Promise((resolve, reject) => reader.readEntries(resolve, reject));
    if (children.length === 0) return files;
    files.push(...(await Promise.all(children.map(readEntry))).flat());
  }
}

/**
 * Lists the dropped files and the contents of dropped directories. Call it during the drop event.
 * @param {DataTransfer} dataTransfer
 * @returns {Promise<SelectedFile[]>}
 */
export async function readDroppedFiles(dataTransfer) {
  const entries = [...dataTransfer.items].map((item) => item.webkitGetAsEntry()).filter(Boolean);
  return (await Promise.all(entries.map(readEntry))).flat();
}

/**
 * Returns the files in episode order: `2.mkv` before `10.mkv`.
 * @param {SelectedFile[]} files
 */
export function sortFiles(files) {
  return [...files].sort((first, second) => pathCollator.compare(first.path, second.path));
}
