import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createPickedFile } from './library';

/** Exports a backup and resolves to the text of the shared file. */
export async function exportBackupText(services) {
  await services.backup.exportBackup();
  return readFileSync(fileURLToPath(services.adapters.fileSharer.sharedUris.at(-1)), 'utf8');
}

/** Picks a file that holds `text` and restores it. */
export async function restoreBackupText(services, text) {
  services.filePicker.pickedFiles = [createPickedFile('backup.json', text)];
  await services.backup.restoreBackup((await services.backup.pickBackup()).content);
}
