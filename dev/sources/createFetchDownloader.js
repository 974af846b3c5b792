/**
 * Creates a Downloader on fetch, for the browser preview and for Node. It holds a response in memory.
 *
 * @returns {import('../../src/services/sources/sourcesAdapters').Downloader}
 */
export function createFetchDownloader({ fileSystem }) {
  return {
    async downloadFile({ url, headers, path, onProgress, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`Download failed: status=${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      await fileSystem.writeFile(path, bytes);
      onProgress(bytes.length);
    },
  };
}
