import { listDatabaseViolations } from './listDatabaseViolations';
import { listFileViolations } from './listFileViolations';

/** Runs the clean-up of a launch, and resolves to what is then wrong with the database and the stored files. */
export async function listViolations(services) {
  await services.importer.reconcile();
  await services.metadata.processLookups();
  await services.artworkSweeper.sweep();
  return [...(await listDatabaseViolations(services)), ...(await listFileViolations(services))];
}
