import { format } from 'date-fns/format';
import { AppError } from '../../domain/AppError';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { listListEntries, listPlaybackStates } from '../database/repositories/viewingRepository';
import { decodeBackup, encodeBackup, MAX_BACKUP_BYTES } from './backupFormat';

const EXPORT_DIRECTORY = 'partial/backup';

function assertBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new AppError(
      'backupTooLarge',
      `Backup too large: sizeBytes=${sizeBytes}, maxBytes=${MAX_BACKUP_BYTES}`,
    );
  }
}

/** Only what the viewer changed, so that a restore never turns a default, such as sync, back on. */
function listChangedSettings({ hasOnboarded: _, ...settings }) {
  return Object.fromEntries(
    Object.entries(settings).filter(([key, value]) => value !== DEFAULT_SETTINGS[key]),
  );
}

/** One file that holds what the viewer did: no video and no secret. */
export function createBackupService(context) {
  const { database, fileSystem, filePicker, fileSharer, importStore, clock, changes } = context;
  const { settings, collections, sources, replica, correctionBackup, exclusionBackup } = context;

  async function createBackup() {
    const content = {
      settings: listChangedSettings(settings.store.getState()),
      playbackStates: await listPlaybackStates(database),
      listEntries: await listListEntries(database),
      collections: await collections.exportCollections(),
      sources: await sources.exportSources(),
      deviceDirectories: await exclusionBackup.exportDeviceDirectories(),
      correctedTitles: await correctionBackup.exportTitles(),
    };
    const bytes = await encodeBackup(content, context);
    assertBackupSize(bytes.length);
    return bytes;
  }

  /** A picked file may allow no ranged reads, so it is read through a copy. */
  async function readPickedFile(file) {
    try {
      const sizeBytes = await fileSystem.getUriSize(file.uri);
      assertBackupSize(sizeBytes);
      return await importStore.withPartialCopy({ ...file, sizeBytes }, {}, fileSystem.readFile);
    } catch (error) {
      await importStore.discardTemporaryCopy(file);
      throw error;
    }
  }

  return {
    /** Writes a backup and opens the system's share sheet for it. Rejects with `backupTooLarge`. */
    async exportBackup() {
      const path = `${EXPORT_DIRECTORY}/Kinora backup ${format(clock.now(), 'yyyy-MM-dd')}.json`;
      await fileSystem.writeFile(path, await createBackup());
      await fileSharer.shareFile(fileSystem.getUri(path), { mimeType: 'application/json' });
    },

    /**
     * Lets the viewer pick a backup and checks all of it, changing nothing. Resolves to `{ createdAt, content }`, or
     * to null on cancel. Rejects with `notBackup`, `backupDamaged`, `backupTooNew` or `backupTooLarge`.
     */
    async pickBackup() {
      const file = await filePicker.pickFile();
      return file && decodeBackup(await readPickedFile(file), context);
    },

    /**
     * Merges a backup: it deletes nothing, and newer progress, list changes and edits on this device stay. Each step
     * is idempotent, so an interrupted restore is completed by repeating it.
     *
     * @param {import('./backupFormat').BackupContent} content
     */
    async restoreBackup(content) {
      await correctionBackup.restoreTitles(content.correctedTitles);
      await settings.update(content.settings);
      await database.transaction((transaction) => replica.mergeRestoredState(transaction, content));
      changes.emit('library');
      changes.emit('outbox');
      await sources.importSources(content.sources);
      await exclusionBackup.restoreExclusions([...content.sources, ...content.deviceDirectories]);
      await collections.mergeCollections(content.collections);
    },

    // On Android the receiving app may still read an export after the share sheet has closed.
    start: () => fileSystem.remove(EXPORT_DIRECTORY),
  };
}
