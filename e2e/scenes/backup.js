import { readFileSync } from 'node:fs';

async function pickBackupFile(app, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.page.getByRole('button', { name: 'Restore from a file' }).click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

export const scenes = [
  {
    name: 'backup',
    library: 'empty',
    async open(app) {
      await app.navigate('Backup');
      await app.page.getByText('What’s in a backup').waitFor();
    },
  },
  {
    name: 'backup-restore',
    async open(app) {
      await app.navigate('Backup');
      const download = app.page.waitForEvent('download');
      await app.page.getByRole('button', { name: 'Export a backup' }).click();
      await pickBackupFile(app, readFileSync(await (await download).path()));
      await app.page.getByText('Videos with progress').waitFor();
    },
  },
  {
    name: 'backup-refused',
    library: 'empty',
    async open(app) {
      await app.navigate('Backup');
      await pickBackupFile(app, Buffer.from('{"format":"kinora-backup","version":2}'));
      await app.page.getByText('Nothing was changed.').waitFor();
    },
  },
];
