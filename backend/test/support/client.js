import supertest from 'supertest';

/** Returns HTTP methods that send `token`, if given, to the server at `url`. */
export function createClient(url, token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const send = (method, path, body) => supertest(url)[method](path).set(headers).send(body);
  return {
    send,
    get: (path) => send('get', path),
    put: (path, body) => send('put', path, body),
    post: (path, body) => send('post', path, body),
    delete: (path) => send('delete', path),
    /** Resolves to the body of a successful GET. */
    read: async (path) => (await send('get', path).expect(200)).body,
    /** Sends a sync batch that must be accepted. */
    push: (batch) => send('put', '/sync', batch).expect(200),
  };
}
