import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import { formatUpnpTime, parseUpnpTime } from '../../src/domain/nearby/dlna/upnpValues';
import { buildXml, parseXml } from '../../src/domain/nearby/dlna/xml';
import { addCleanup } from '../cleanup';

const SERVICE_NAMES = ['AVTransport', 'RenderingControl', 'ConnectionManager'];
const TRANSITION_NOT_AVAILABLE = 701;

function createDescription(name) {
  const service = SERVICE_NAMES.map((serviceName) => ({
    serviceType: `urn:schemas-upnp-org:service:${serviceName}:1`,
    controlURL: `/${serviceName}`,
  }));
  return buildXml({
    root: { device: { friendlyName: name, UDN: `uuid:${name}`, serviceList: { service } } },
  });
}

/** Each returns the action's output arguments, or null to refuse it. */
function createActions(state) {
  const isStopped = () => state.transportState === 'STOPPED';
  const update = (patch) => Object.assign(state, patch) && {};
  return {
    GetProtocolInfo: () => ({ Sink: 'http-get:*:video/mp4:*,http-get:*:video/x-mkv:*' }),
    GetVolume: () => ({ CurrentVolume: state.volume }),
    SetVolume: ({ DesiredVolume }) => update({ volume: Number(DesiredVolume) }),
    SetAVTransportURI: ({ CurrentURI, CurrentURIMetaData }) =>
      isStopped() ? update({ url: CurrentURI, didl: CurrentURIMetaData, positionSec: 0 }) : null,
    Play: () => (state.ignoresPlay ? {} : update({ transportState: 'PLAYING' })),
    Pause: () => (isStopped() ? null : update({ transportState: 'PAUSED_PLAYBACK' })),
    Stop: () => (isStopped() ? null : update({ transportState: 'STOPPED' })),
    Seek: ({ Target }) =>
      isStopped() || state.refusesSeek ? null : update({ positionSec: parseUpnpTime(Target) }),
    GetTransportInfo: () => ({
      CurrentTransportState: state.transportState,
      CurrentTransportStatus: state.transportStatus,
    }),
    GetPositionInfo: () => ({
      TrackURI: state.url,
      TrackDuration: formatUpnpTime(isStopped() ? 0 : state.durationSec),
      RelTime: formatUpnpTime(isStopped() ? 0 : state.positionSec),
    }),
  };
}

/**
 * Starts a DLNA renderer on loopback that plays nothing. Tests read and change its `state`. Like a strict
 * TV, it refuses a new address unless stopped, and refuses to seek while stopped.
 */
export async function startSimulatedTv({ name = 'Living room TV' } = {}) {
  const state = {
    transportState: 'STOPPED',
    transportStatus: 'OK',
    url: '',
    didl: '',
    positionSec: 0,
    durationSec: 6000,
    volume: 20,
    isOffline: false,
    refusesSeek: false,
    ignoresPlay: false,
  };
  const actions = createActions(state);

  const server = http.createServer(async (request, response) => {
    if (state.isOffline) return request.socket.destroy();
    if (request.method === 'GET') return response.end(createDescription(name));
    const [[action, input]] = Object.entries(parseXml(await text(request)).Envelope.Body);
    const output = actions[action](input);
    const fault = { 's:Fault': { detail: { UPnPError: { errorCode: TRANSITION_NOT_AVAILABLE } } } };
    response.statusCode = output ? 200 : 500;
    response.end(
      buildXml({ 's:Envelope': { 's:Body': output ? { [`u:${action}Response`]: output } : fault } }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close().closeAllConnections());

  const location = `http://127.0.0.1:${server.address().port}/description.xml`;
  return { id: `dlna:uuid:${name}`, state, ssdpReply: `HTTP/1.1 200 OK\r\nLOCATION: ${location}\r\n\r\n` };
}
