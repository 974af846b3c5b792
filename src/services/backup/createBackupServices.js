import { createReplica } from '../sync/createReplica';
import { createBackupService } from './createBackupService';
import { createCorrectionBackup } from './createCorrectionBackup';
import { createExclusionBackup } from './createExclusionBackup';

/** Needs the library's, metadata, sources and search services. */
export function createBackupServices(context) {
  const parts = {
    replica: createReplica(context),
    correctionBackup: createCorrectionBackup(context),
    exclusionBackup: createExclusionBackup(context),
  };
  return { backup: createBackupService({ ...context, ...parts }) };
}
