import { formatDigestAuthorization, selectChallenge } from './httpAuthentication';

describe('selectChallenge', () => {
  it('finds Digest after a scheme that is not supported', () => {
    expect(selectChallenge('Negotiate, Digest realm="a, \\"b\\"", nonce="n=", qop="auth,auth-int"')).toEqual({
      scheme: 'digest',
      parameters: { realm: 'a, "b"', nonce: 'n=', qop: 'auth,auth-int' },
    });
  });

  it('prefers Basic to Digest', () => {
    expect(selectChallenge('Digest realm="a", nonce="n", Basic realm="a"').scheme).toBe('basic');
  });

  it('returns undefined when no scheme is supported', () => {
    expect(selectChallenge('NTLM')).toBeUndefined();
  });
});

describe('formatDigestAuthorization', () => {
  it.each([
    ['MD5', '8ca523f5e9506fed4657c9700eebdbec'],
    ['SHA-256', '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1'],
  ])('matches the %s example of RFC 7616', (algorithm, expectedResponse) => {
    const authorization = formatDigestAuthorization(
      { username: 'Mufasa', password: 'Circle of Life' },
      {
        algorithm,
        realm: 'http-auth@example.org',
        qop: 'auth, auth-int',
        nonce: '7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v',
      },
      {
        method: 'GET',
        uri: '/dir/index.html',
        nonceCount: 1,
        clientNonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
      },
    );

    expect(authorization).toContain(`response="${expectedResponse}"`);
  });
});
