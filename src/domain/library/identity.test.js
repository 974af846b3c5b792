import { createHash } from 'node:crypto';
import { createFileIdInput, deriveNameItemId, formatFileId } from './identity';

// These ids are stored and synced: a release that changes them separates viewers from their progress and lists.
describe('derived ids', () => {
  it('keeps the id of a file', () => {
    const input = createFileIdInput(5 * 2 ** 30, Uint8Array.of(1, 2), Uint8Array.of(3));
    expect(formatFileId(createHash('sha256').update(input).digest())).toBe(
      '3dc2308e-09bf-8716-887d-2272dcaf930e',
    );
  });

  it('keeps the id of a title', () => {
    expect(deriveNameItemId({ kind: 'movie', nameKey: 'lowtide', year: 2021 })).toBe(
      '5f915e55-0b7c-561a-9249-78aeb57a9849',
    );
  });
});
