import { aesDecryptAsync } from 'expo-crypto';

import { aesGcm } from './aesGcm';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (key) => key },
  AESSealedData: { fromCombined: () => ({ ivSize: 12, tagSize: 16 }) },
  aesDecryptAsync: jest.fn(),
}));

it('drops the unused end of the native output buffer', async () => {
  aesDecryptAsync.mockResolvedValue(Uint8Array.of(7, 8, ...new Uint8Array(TAG_BYTES)));
  const plaintext = await aesGcm.open(new Uint8Array(32), new Uint8Array(NONCE_BYTES + 2 + TAG_BYTES));
  expect([...plaintext]).toEqual([7, 8]);
});
