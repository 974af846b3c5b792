import { createReplica } from '../sync/createReplica';
import { createBackupService } from './createBackupService';
import { createCorrectionBackup } from './createCorrectionBackup';

/** Needs the library's, metadata, sources and search services. */
export function createBackupServices(context) {
  const parts = { replica: createReplica(context), correctionBackup: createCorrectionBackup(context) };
  return { backup: createBackupService({ ...context, ...parts }) };
}
