import fc from 'fast-check';

import { createReadAheadReader } from './createReadAheadReader';

const CONTENT = Uint8Array.from({ length: 100 }, (_, index) => index);

function createReader({ sizeBytes = CONTENT.length, onRead = () => {} } = {}) {
  async function readBlock(offset, length) {
    onRead(offset);
    return CONTENT.slice(offset, offset + length);
  }
  return createReadAheadReader({ sizeBytes, blockBytes: 16, readBlock });
}

it('returns the bytes of any sequence of ranges', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(110), fc.nat(50))), async (ranges) => {
      const reader = createReader();
      for (const [offset, length] of ranges) {
        expect(await reader.readBytes(offset, length)).toEqual(CONTENT.slice(offset, offset + length));
      }
    }),
    { seed: 1 },
  );
});

it('fetches each block once, one block ahead, in a sequential read', async () => {
  const offsets = [];
  const reader = createReader({ onRead: (offset) => offsets.push(offset) });
  for (let offset = 0; offset < 32; offset += 4) await reader.readBytes(offset, 4);
  expect(offsets).toEqual([0, 16, 32]);
});

it('fetches a block again after it failed', async () => {
  const onRead = jest.fn().mockImplementationOnce(() => {
    throw new Error('Connection dropped');
  });
  const reader = createReader({ onRead });
  await reader.readBytes(0, 2).catch(() => {});
  expect(await reader.readBytes(0, 2)).toEqual(Uint8Array.of(0, 1));
});

it('returns a short read, not zeros, when the file is shorter than described', async () => {
  expect(await createReader({ sizeBytes: 200 }).readBytes(98, 30)).toEqual(Uint8Array.of(98, 99));
});
