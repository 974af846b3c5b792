import { createWifiUploadService } from './createWifiUploadService';

/** Creates the Wi-Fi upload service. It needs the library's services and `localServer`. */
export function createUploadServices(context) {
  return { wifiUpload: createWifiUploadService(context) };
}
