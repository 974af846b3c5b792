/** Files that other apps open in Kinora or share with it. */
export function createSharedFileService({ incomingFiles, importer }) {
  return {
    subscribe: (listener) => incomingFiles.subscribe(listener),

    /** @param {import('./systemAdapters').FileDelivery} delivery */
    async importDelivery({ files, release }) {
      try {
        await importer.importWithProgress(files);
      } finally {
        release();
      }
    },
  };
}
