import { canTransferUnattended, selectViewingFiles } from './downloadRules';

const createFile = (id, partNumber = null) => ({ id, partNumber });
const selectIds = (detail) => selectViewingFiles(detail).map(({ id }) => id);

describe('canTransferUnattended', () => {
  it.each([
    ['http://nas.local/a.mkv', true, true],
    ['https://cloud.example.com/a.mkv', true, false],
    ['https://cloud.example.com/a.mkv', false, true],
  ])('for %s with downloadOnWifiOnly=%s returns %s', (url, downloadOnWifiOnly, expected) => {
    expect(canTransferUnattended(url, { downloadOnWifiOnly })).toBe(expected);
  });
});

describe('selectViewingFiles', () => {
  it('selects only the version of a movie that plays', () => {
    const files = [createFile('hd'), createFile('uhd')];

    expect(selectIds({ kind: 'movie', files, resume: { fileId: 'uhd' } })).toEqual(['uhd']);
  });

  it('selects one version of each part of a movie', () => {
    const files = [createFile('cd1', 1), createFile('cd1-copy', 1), createFile('cd2', 2)];

    expect(selectIds({ kind: 'movie', files, resume: { fileId: 'cd1' } })).toEqual(['cd1', 'cd2']);
  });

  it('selects a file of two episodes once', () => {
    const episodes = ['e1-e2', 'e1-e2', 'e3'].map((id) => ({ file: createFile(id) }));

    expect(selectIds({ kind: 'series', seasons: [{ episodes }] })).toEqual(['e1-e2', 'e3']);
  });
});
