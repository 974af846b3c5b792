import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from './useServices';

const FREE_SPACE_INTERVAL_MS = 3000;

/**
 * Returns the state of the upload server. `problem` is what keeps it from receiving: `wifiOff`,
 * `localNetworkDenied`, `listenFailed` or null.
 */
export function useWifiUpload() {
  const { wifiUpload, localServer, connectivity } = useServices();
  const { status, errorCode } = useStore(wifiUpload.store);
  const { code, isLocked } = useStore(wifiUpload.codeStore);
  const server = useStore(localServer.store);
  const isWifi = useStore(connectivity.store, (state) => state.isWifi);

  const serverErrorCode = status === 'on' ? server.errorCode : errorCode;
  // A `wifiOff` from an earlier attempt is out of date once Wi-Fi is back.
  const problemOnWifi = serverErrorCode === 'wifiOff' && status === 'off' ? null : serverErrorCode;
  return { status, problem: isWifi ? problemOnWifi : 'wifiOff', origin: server.origin, code, isLocked };
}

/** Returns the uploads to list, in the order in which they were offered. */
export function useUploads() {
  const uploads = useStore(useServices().wifiUpload.uploadStore, (state) => state.uploads);
  return uploads.filter(({ status }) => status !== 'cancelled');
}

/** Returns the bytes that uploads may use, or undefined while they are being read. */
export function useUploadFreeBytes() {
  const { wifiUpload } = useServices();
  return useQuery({
    queryKey: ['wifiUpload', 'freeBytes'],
    queryFn: wifiUpload.getFreeBytes,
    refetchInterval: FREE_SPACE_INTERVAL_MS,
  }).data;
}
