import fc from 'fast-check';

import { AppError } from './AppError';
import { parseServerAddress } from './serverAddress';

describe('parseServerAddress', () => {
  it.each([
    ['  https://cloud.example.com/dav  ', ['https://cloud.example.com/dav/']],
    ['cloud.example.com', ['https://cloud.example.com/']],
    ['HTTP://NAS.local:5005/My Videos', ['http://nas.local:5005/My%20Videos/']],
    ['davs://nas/video//', ['https://nas/video/']],
    ['192.168.1.20:5005', ['https://192.168.1.20:5005/', 'http://192.168.1.20:5005/']],
    ['nas:8080/v', ['https://nas:8080/v/', 'http://nas:8080/v/']],
    ['http://[fd00::2]:8080', ['http://[fd00::2]:8080/']],
  ])('parses %j', (address, expectedUrls) => {
    expect(parseServerAddress(address).urls).toEqual(expectedUrls);
  });

  it('splits user information off the URL', () => {
    expect(parseServerAddress('https://ana:p%40ss@nas/v')).toMatchObject({
      urls: ['https://nas/v/'],
      username: 'ana',
      password: 'p@ss',
    });
  });

  it.each([
    ['', 'invalidAddress'],
    ['my nas', 'invalidAddress'],
    ['smb://nas/video', 'unsupportedScheme'],
    ['http://cloud.example.com', 'insecureAddress'],
    ['http://10.example.com', 'insecureAddress'],
  ])('rejects %j with %s', (address, code) => {
    expect(() => parseServerAddress(address)).toThrow(expect.objectContaining({ code }));
  });

  it('returns directory URLs or throws an AppError for any text', () => {
    const isHandled = (address) => {
      try {
        return parseServerAddress(address).urls.every((url) => /^https?:\/\/.+\/$/.test(url));
      } catch (error) {
        return error instanceof AppError;
      }
    };

    const result = fc.check(fc.property(fc.oneof(fc.string(), fc.webUrl()), isHandled), { seed: 9 });

    expect(result.counterexample).toBeNull();
  });
});
