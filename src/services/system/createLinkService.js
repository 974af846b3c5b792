import { foldText } from '../../domain/naming/foldText';
import { MAX_QUERY_LENGTH } from '../../domain/search/criteria';
import { parseLink } from '../../domain/system/links';

/** @typedef {{ name: string, params?: object }} Route A route of the root stack. */

const getSearchRoute = (query) => ({ name: 'Tabs', params: { screen: 'Search', params: { query } } });
const getDetailRoute = (title) => ({ name: 'Detail', params: { titleId: title.id } });
const getProblemRoute = (reason, titleName) => ({ name: 'LinkProblem', params: { reason, titleName } });

/** Detail says why a title cannot be played now. */
function getPlayRoute(title) {
  const { fileId, availability } = title.resume;
  return availability === 'available' ? { name: 'Player', params: { fileId } } : getDetailRoute(title);
}

/** The actions behind `kinora://` links. Any app or web page can open a link, so an action only chooses a screen. */
export function createLinkService({ library, search, incomingLinks }) {
  async function resolveResume() {
    const [title] = await library.listTitles({ shelf: 'continueWatching', limit: 1 });
    return title ? getPlayRoute(title) : getProblemRoute('nothingToResume');
  }

  async function resolveTitleName(name, getRoute) {
    const query = name.slice(0, MAX_QUERY_LENGTH);
    const results = await search.searchTitles({ query });
    const matches = results.filter((title) => foldText(title.name) === foldText(query));
    return matches.length === 1 ? getRoute(matches[0]) : getSearchRoute(query);
  }

  async function resolveTitle({ id, name }, getRoute) {
    if (!id) return name ? resolveTitleName(name, getRoute) : getProblemRoute('unknownLink');
    const title = await library.getTitleDetail(id);
    return title ? getRoute(title) : getProblemRoute('missingTitle', name);
  }

  /** @type {Record<string, (parameters: Record<string, string>) => Route | Promise<Route>>} */
  const actions = {
    resume: resolveResume,
    play: (parameters) => resolveTitle(parameters, getPlayRoute),
    title: (parameters) => resolveTitle(parameters, getDetailRoute),
    search: ({ query }) => getSearchRoute(query),
    watchlist: () => ({ name: 'Watchlist' }),
    upload: () => ({ name: 'WifiUpload' }),
    remote: () => ({ name: 'Remote' }),
    pair: ({ v, host, port, name, secret }) => ({ name: 'Pair', params: { v, host, port, name, secret } }),
  };

  return {
    subscribe: (listener) => incomingLinks.subscribe(listener),

    /** @returns {Promise<Route | null>} Null for a URL that is not the app's to handle, or that names no action. */
    async resolveLink(url) {
      const link = parseLink(url);
      if (!link?.action) return null;
      if (!Object.hasOwn(actions, link.action)) return getProblemRoute('unknownLink');
      return actions[link.action](link.parameters);
    },
  };
}
