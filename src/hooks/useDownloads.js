import { useStore } from 'zustand';

import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

/** Returns the query of the download queue and the finished downloads. */
export function useDownloads() {
  const { downloads } = useServices();
  return useScreenQuery({ queryKey: ['downloads', 'list'], queryFn: () => downloads.listDownloads() });
}

/** Returns the query of the series that keep their next episodes downloaded. */
export function useDownloadRules() {
  const { downloads } = useServices();
  return useScreenQuery({ queryKey: ['downloads', 'rules'], queryFn: () => downloads.listRules() });
}

/** Returns the query of the bytes that downloads and imports take, and of the free bytes. */
export function useStorageUsage() {
  const { downloads } = useServices();
  return useScreenQuery({
    queryKey: ['library', 'storageUsage'],
    queryFn: () => downloads.getStorageUsage(),
  });
}

/** Returns `{ isActive, receivedBytes, sizeBytes }` of `downloads` together. Only an active one renders often. */
export function useDownloadProgress(downloads) {
  const { store } = useServices().downloads;
  const activeDownload = useStore(store, (state) =>
    downloads.find(({ fileId }) => fileId === state.activeFileId),
  );
  const activeBytes = useStore(store, (state) => (activeDownload ? state.receivedBytes : 0));
  const getReceivedBytes = (download) =>
    Math.max(download.storedBytes, download === activeDownload ? activeBytes : 0);
  return {
    isActive: activeDownload !== undefined,
    receivedBytes: downloads.reduce((total, download) => total + getReceivedBytes(download), 0),
    sizeBytes: downloads.reduce((total, download) => total + download.sizeBytes, 0),
  };
}
