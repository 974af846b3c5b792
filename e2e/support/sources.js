const WEBDAV_ORIGIN = 'https://attic.local:5006';

/** Puts the app on a tier without a backend. */
export function setTier(app, tier) {
  return app.page.evaluate(
    (name) =>
      window.kinora.services.entitlement.accept({
        tier: name,
        expiresAt: null,
        familyShared: false,
        trialUsed: true,
      }),
    tier,
  );
}

/** Resolves once the source's scan and the lookups that follow it have ended. */
export function waitForScan(app, sourceId) {
  return app.page.evaluate(async (id) => {
    const { scanner, metadata } = window.kinora.services;
    await scanner.scanSource(id);
    await metadata.processLookups();
  }, sourceId);
}

/** Adds a fake cloud (`cloudA` to `cloudD`) with all its files, and resolves to the source's id while it is scanned. */
export async function startAddingCloud(app, type) {
  const addition = app.page.evaluate(async (providerType) => {
    const { sources } = window.kinora.services;
    await sources.authorizeDraft(providerType);
    return sources.saveDraft('');
  }, type);
  await app.page.getByRole('button', { name: 'Allow' }).click();
  return addition;
}

/** Adds a fake cloud and waits for its scan. Resolves to the source's id. */
export async function addCloud(app, type) {
  const sourceId = await startAddingCloud(app, type);
  await waitForScan(app, sourceId);
  return sourceId;
}

/** Answers the page's requests to an invented WebDAV server that holds no files. Resolves to its address. */
export async function routeWebDavServer(app, { status = 207 } = {}) {
  const body = '<multistatus xmlns="DAV:"><response><href>/video/</href></response></multistatus>';
  await app.page.unroute(`${WEBDAV_ORIGIN}/**`);
  await app.page.route(`${WEBDAV_ORIGIN}/**`, (route) =>
    route.fulfill({ status, body, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  return `${WEBDAV_ORIGIN}/video`;
}

/** Queues the first `fileCount` files of a title, by default all. */
export async function queueTitle(app, name, fileCount) {
  await app.page.evaluate(
    async ([titleId, count]) => {
      const { library, downloads } = window.kinora.services;
      const { files, seasons } = await library.getTitleDetail(titleId);
      const orderedFiles =
        seasons.length > 0 ? seasons.flatMap(({ episodes }) => episodes.map(({ file }) => file)) : files;
      await downloads.queueFiles(orderedFiles.slice(0, count).map(({ id }) => id));
    },
    [await app.findTitleId(name), fileCount],
  );
}

/** Resolves once nothing in the download queue can run. */
export function waitForDownloads(app) {
  return app.page.evaluate(() => window.kinora.services.downloads.processQueue());
}
