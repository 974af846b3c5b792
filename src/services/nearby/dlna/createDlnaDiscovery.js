import { parseRendererDescription } from '../../../domain/nearby/dlna/parseRendererDescription';
import {
  parseSsdpLocation,
  SSDP_ADDRESS,
  SSDP_PORT,
  SSDP_SEARCH_MESSAGE,
} from '../../../domain/nearby/dlna/ssdp';
import { sendLanRequest } from '../sendLanRequest';

const SEARCH_INTERVAL_MS = 4000;

/** UDP loses datagrams, so a renderer stays listed until it has missed several searches. */
const MAX_MISSED_SEARCH_COUNT = 3;

/** Finds DLNA renderers by SSDP. */
export function createDlnaDiscovery({ udp, lanFetch }) {
  /** Outlives a search, so that a cast can be retried while no screen is searching. */
  const renderersById = new Map();

  async function fetchRenderer(location) {
    const { bytes } = await sendLanRequest(lanFetch, location);
    return parseRendererDescription(new TextDecoder().decode(bytes), location);
  }

  /** Searches until the returned function is called. `onRenderers` gets the whole list. */
  async function startSearch(onRenderers) {
    const entriesByLocation = new Map();
    let isStopped = false;

    function reportRenderers() {
      const renderers = [...entriesByLocation.values()].flatMap(({ renderer }) => renderer ?? []);
      // A TV on Ethernet and Wi-Fi answers from two addresses.
      if (!isStopped)
        onRenderers([...new Map(renderers.map((renderer) => [renderer.id, renderer])).values()]);
    }

    async function handleReply(message, remoteAddress) {
      const location = parseSsdpLocation(message, remoteAddress);
      if (!location) return;
      if (entriesByLocation.has(location)) {
        entriesByLocation.get(location).missedSearchCount = 0;
        return;
      }
      const entry = { renderer: null, missedSearchCount: 0 };
      entriesByLocation.set(location, entry);
      try {
        entry.renderer = await fetchRenderer(location);
      } catch {
        // The next reply from this location tries again.
        entriesByLocation.delete(location);
      }
      if (entry.renderer) renderersById.set(entry.renderer.id, entry.renderer);
      reportRenderers();
    }

    const socket = await udp.openSocket(handleReply);

    function sendSearch() {
      for (const [location, entry] of entriesByLocation) {
        entry.missedSearchCount += 1;
        if (entry.missedSearchCount <= MAX_MISSED_SEARCH_COUNT) continue;
        entriesByLocation.delete(location);
        reportRenderers();
      }
      // A failed send counts as a missed search.
      socket.send(SSDP_SEARCH_MESSAGE, SSDP_PORT, SSDP_ADDRESS).catch(() => {});
    }

    sendSearch();
    const timer = setInterval(sendSearch, SEARCH_INTERVAL_MS);
    return () => {
      isStopped = true;
      clearInterval(timer);
      socket.close();
    };
  }

  return { startSearch, getRenderer: (rendererId) => renderersById.get(rendererId) };
}
