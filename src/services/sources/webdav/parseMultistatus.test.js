import fc from 'fast-check';

import { parseMultistatus } from './parseMultistatus';

const DIRECTORY_URL = 'http://nas/v/';

function formatListing(hrefs) {
  const responses = hrefs.map((href) => `<d:response><d:href>${href}</d:href></d:response>`);
  return `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`;
}

function parseNames(hrefs, directoryUrl = DIRECTORY_URL) {
  return parseMultistatus(formatListing(hrefs), directoryUrl).map(({ name }) => name);
}

describe('parseMultistatus', () => {
  it.each([
    ['/v/A%20[x]+b.mkv', 'A [x]+b.mkv'],
    ['/v/C%20%5By%5D.mkv', 'C [y].mkv'],
    ['/v/Tom%20&amp;%20Jo.mkv', 'Tom & Jo.mkv'],
    ['/v/No #1 100%.mkv', 'No #1 100%.mkv'],
    ['http://nas:80/v/2024', '2024'],
  ])('decodes the href %s', (href, expectedName) => {
    expect(parseNames(['/v/', href])).toEqual([expectedName]);
  });

  it('lists a child that has the name of its parent', () => {
    expect(parseNames(['/v/v/', '/v'])).toEqual(['v']);
  });

  it('lists the children when the server omits the directory itself', () => {
    expect(parseNames(['/v/Movies/'])).toEqual(['Movies']);
  });

  it('lists the children when a proxy strips a path prefix', () => {
    expect(parseNames(['/v/', '/v/a.mkv'], 'http://nas/prefix/v/')).toEqual(['a.mkv']);
  });

  it('drops names that would leave the directory', () => {
    expect(parseNames(['/v/', '/v/%2E%2E', '/v/a%2Fb.mkv'])).toEqual([]);
  });

  it('round-trips any percent-encoded name', () => {
    const names = fc.string({ unit: 'grapheme', minLength: 3 }).filter((name) => !name.includes('/'));
    fc.assert(
      fc.property(names, (name) => {
        expect(parseNames(['/v/', `/v/${encodeURIComponent(name)}`])).toEqual([name]);
      }),
      { seed: 9 },
    );
  });

  it('rejects a listing that is cut off anywhere', () => {
    const xml = formatListing(['/v/', '/v/a.mkv', '/v/b.mkv']);
    fc.assert(
      fc.property(fc.nat(xml.length - 1), (length) => {
        expect(() => parseMultistatus(xml.slice(0, length), DIRECTORY_URL)).toThrow('Incomplete listing');
      }),
      { seed: 9 },
    );
  });
});
