import { parseApiUrl } from './apiUrl';

it('returns null when the address is unset', () => {
  expect(parseApiUrl(undefined)).toBeNull();
});

it('accepts an HTTPS address', () => {
  expect(parseApiUrl(' https://sync.example.com ')).toBe('https://sync.example.com');
});

it('refuses plain HTTP', () => {
  expect(() => parseApiUrl('http://sync.example.com')).toThrow('must start with https://');
});
