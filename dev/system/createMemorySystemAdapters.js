/** Like the system, it keeps what is sent until somebody listens. */
function createInbox() {
  const pendingItems = [];
  let currentListener = null;
  return {
    send(item) {
      if (currentListener) currentListener(item);
      else pendingItems.push(item);
    },
    subscribe(listener) {
      currentListener = listener;
      for (const item of pendingItems.splice(0)) listener(item);
      return () => {
        currentListener = null;
      };
    },
  };
}

function createMemorySpotlight() {
  const itemsByLink = new Map();
  return {
    listItems: () => [...itemsByLink.values()],
    indexItems: async (items) => items.forEach((item) => itemsByLink.set(item.link, item)),
    removeItems: async (links) => links.forEach((link) => itemsByLink.delete(link)),
    removeAllItems: async () => itemsByLink.clear(),
  };
}

function createMemoryShortcuts() {
  let publishedTitles = [];
  return {
    listTitles: () => publishedTitles,
    async publishTitles(titles) {
      publishedTitles = titles;
      return true;
    },
  };
}

/** In-memory versions of the system's adapters. `incomingLinks.send(url)` opens a link. */
export function createMemorySystemAdapters() {
  return {
    incomingLinks: createInbox(),
    incomingFiles: createInbox(),
    spotlight: createMemorySpotlight(),
    systemShortcuts: createMemoryShortcuts(),
    cloudBackup: null,
  };
}
