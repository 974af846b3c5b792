import { buildSoapRequest, parseSoapResponse } from '../../../domain/nearby/dlna/soap';
import { formatUpnpTime, parseSinkMimeTypes, parseUpnpTime } from '../../../domain/nearby/dlna/upnpValues';
import { sendLanRequest } from '../sendLanRequest';

/** A TV answers these only after it has fetched the start of the file, or asked its owner. */
const SLOW_ACTIONS = ['SetAVTransportURI', 'Play', 'Seek'];
const SLOW_ACTION_TIMEOUT_MS = 30000;
const MAX_VOLUME = 100;

/** Resolves to null when the renderer refuses an action that playback can do without. */
export function ignoreRefusal(error) {
  if (error.code !== 'targetRefused') throw error;
  return null;
}

/** The UPnP actions of one renderer. Each rejects with `unreachable` or `targetRefused`. */
export function createRendererClient({ lanFetch, renderer }) {
  async function callAction({ serviceType, controlUrl }, action, parameters = {}) {
    const { bytes } = await sendLanRequest(lanFetch, controlUrl, {
      method: 'POST',
      timeoutMs: SLOW_ACTIONS.includes(action) ? SLOW_ACTION_TIMEOUT_MS : undefined,
      ...buildSoapRequest(serviceType, action, parameters),
    });
    return parseSoapResponse(new TextDecoder().decode(bytes), action);
  }

  const callTransport = (action, parameters) =>
    callAction(renderer.avTransport, action, { InstanceID: 0, ...parameters });
  const callRendering = (action, parameters) =>
    callAction(renderer.renderingControl, action, { InstanceID: 0, Channel: 'Master', ...parameters });

  return {
    setMedia: (url, didl) =>
      callTransport('SetAVTransportURI', { CurrentURI: url, CurrentURIMetaData: didl }),
    play: () => callTransport('Play', { Speed: 1 }),
    pause: () => callTransport('Pause'),
    stop: () => callTransport('Stop'),
    seekTo: (positionSec) => callTransport('Seek', { Unit: 'REL_TIME', Target: formatUpnpTime(positionSec) }),
    setVolume: (volume) => callRendering('SetVolume', { DesiredVolume: Math.round(volume * MAX_VOLUME) }),

    async getTransportInfo() {
      const output = await callTransport('GetTransportInfo');
      return {
        transportState: output.CurrentTransportState,
        hasError: output.CurrentTransportStatus === 'ERROR_OCCURRED',
      };
    },

    async getPositionInfo() {
      const output = await callTransport('GetPositionInfo');
      return {
        trackUrl: output.TrackURI ?? '',
        positionSec: parseUpnpTime(output.RelTime),
        durationSec: parseUpnpTime(output.TrackDuration) || null,
      };
    },

    /** Resolves to 0..1, or null if the renderer has no volume. */
    async getVolume() {
      if (!renderer.renderingControl) return null;
      const volume = Number((await callRendering('GetVolume')).CurrentVolume);
      return volume >= 0 ? Math.min(1, volume / MAX_VOLUME) : null;
    },

    /** Resolves to null if the renderer does not restrict MIME types. */
    async listMimeTypes() {
      if (!renderer.connectionManager) return null;
      return parseSinkMimeTypes((await callAction(renderer.connectionManager, 'GetProtocolInfo')).Sink);
    },
  };
}
