import { HttpError } from './HttpError';

/**
 * Passes a request to the first matching route.
 * @param {import('./types').HttpRequest} request
 * @param {{ origin: string, routes: import('./types').Route[] }} server
 * @returns {Promise<import('./types').HttpResponse>}
 */
export async function routeRequest(request, { origin, routes }) {
  assertSameOrigin(request.headers, origin);
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  for (const route of routes) {
    const params = route.method === method ? matchPath(route.path, request.path) : null;
    if (params) return route.handle({ ...request, params });
  }
  throw new HttpError(404, 'notFound', `No route: method=${request.method}`);
}

/** The Host check stops DNS rebinding, and the Origin check stops requests from other sites' pages. */
function assertSameOrigin(headers, origin) {
  if (`http://${headers.host}` !== origin) {
    throw new HttpError(403, 'forbiddenHost', "Host is not the server's address");
  }
  if (headers.origin !== undefined && headers.origin !== origin) {
    throw new HttpError(403, 'forbiddenOrigin', "Origin is not the server's address");
  }
}

function matchPath(pattern, path) {
  const patternSegments = pattern.split('/');
  const segments = path.split('/');
  const isParameter = (index) => patternSegments[index].startsWith(':');
  const isMatch =
    segments.length === patternSegments.length &&
    segments.every((segment, index) => isParameter(index) || segment === patternSegments[index]);
  if (!isMatch) return null;

  const params = {};
  segments.forEach((segment, index) => {
    if (isParameter(index)) params[patternSegments[index].slice(1)] = decodeSegment(segment);
  });
  return params;
}

function decodeSegment(segment) {
  try {
    return decodeURIComponent(segment);
  } catch {
    throw new HttpError(400, 'malformedRequest', `Invalid percent-encoding: segment=${segment}`);
  }
}
