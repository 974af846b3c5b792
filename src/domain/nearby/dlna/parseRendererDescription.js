import { resolveUrlOnHost } from './ssdp';
import { parseXml } from './xml';

/**
 * @typedef {{ serviceType: string, controlUrl: string }} UpnpService
 *
 * @typedef {object} DlnaRenderer
 * @property {string} id
 * @property {string} name
 * @property {UpnpService} avTransport
 * @property {UpnpService | null} renderingControl
 * @property {UpnpService | null} connectionManager
 */

function listDevices(parent) {
  return (parent?.device ?? []).flatMap((device) => [device, ...listDevices(device.deviceList)]);
}

function findService(device, serviceName, baseUrl, host) {
  const typePattern = new RegExp(`^urn:schemas-upnp-org:service:${serviceName}:\\d+$`);
  const service = device.serviceList?.service?.find(({ serviceType }) => typePattern.test(serviceType));
  const controlUrl = service?.controlURL && resolveUrlOnHost(service.controlURL, host, baseUrl);
  return controlUrl ? { serviceType: service.serviceType, controlUrl } : null;
}

/**
 * Finds the renderer in a UPnP device description, where it may be an embedded device.
 *
 * @returns {DlnaRenderer | null}
 */
export function parseRendererDescription(xml, location) {
  const { root } = parseXml(xml);
  const host = new URL(location).hostname;
  const baseUrl = (root?.URLBase && resolveUrlOnHost(root.URLBase, host)) || location;

  for (const device of listDevices(root)) {
    const avTransport = findService(device, 'AVTransport', baseUrl, host);
    if (!avTransport) continue;
    return {
      id: `dlna:${device.UDN || location}`,
      name: String(device.friendlyName || device.modelName || host),
      avTransport,
      renderingControl: findService(device, 'RenderingControl', baseUrl, host),
      connectionManager: findService(device, 'ConnectionManager', baseUrl, host),
    };
  }
  return null;
}
