import fc from 'fast-check';
import { createFakeMetadataProvider } from '../../../dev/metadata/createFakeMetadataProvider';
import { runCleanup } from '../../../test/cleanup';
import { createTestServices } from '../../../test/createTestServices';
import { addSource } from '../../../test/factories/library';
import { operationsArbitrary, runOperation } from '../../../test/invariants/catalogOperations';
import { listDatabaseViolations } from '../../../test/invariants/listDatabaseViolations';
import { listViolations } from '../../../test/invariants/listViolations';

const OPTIONS = { seed: 1, numRuns: Number(process.env.CATALOG_SEQUENCE_COUNT ?? 10) };

/** Checks `predicate(device, operations)` on new devices, with and without a searchable provider. */
function assertProperty(predicate) {
  const property = fc.asyncProperty(fc.boolean(), operationsArbitrary, async (canSearch, operations) => {
    const services = await createTestServices({
      metadataProvider: canSearch ? createFakeMetadataProvider() : null,
    });
    await predicate({ services, sourceId: await addSource(services) }, operations);
  });
  return fc.assert(property.afterEach(runCleanup), OPTIONS);
}

it('keeps the rules of the database after every operation', () =>
  assertProperty(async (device, operations) => {
    for (const operation of operations) {
      await runOperation(device, operation);
      expect(await listDatabaseViolations(device.services)).toEqual([]);
    }
  }));

it('leaves no absent or orphan file after the next launch', () =>
  assertProperty(async (device, operations) => {
    for (const operation of operations) await runOperation(device, operation);
    expect(await listViolations(device.services)).toEqual([]);
  }));

it('changes a position only when the viewer watches', () =>
  assertProperty(async (device, operations) => {
    const listPositions = () =>
      device.services.database.all('SELECT file_id, position_sec, seen FROM playback_states');
    for (const operation of operations) {
      const positionsBefore = await listPositions();
      await runOperation(device, operation);
      if (operation.name !== 'watch') expect(await listPositions()).toEqual(positionsBefore);
    }
  }));
