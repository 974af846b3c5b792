import { XMLValidator } from 'fast-xml-parser';
import fc from 'fast-check';

import { buildDidl } from './buildDidl';
import { parseRendererDescription } from './parseRendererDescription';
import { buildSoapRequest, parseSoapResponse } from './soap';
import { parseSsdpLocation } from './ssdp';
import { formatUpnpTime, parseSinkMimeTypes, parseUpnpTime } from './upnpValues';
import { parseXml } from './xml';

const LOCATION = 'http://192.168.1.9:7676/smp/description.xml';
const AV_TRANSPORT = 'urn:schemas-upnp-org:service:AVTransport:1';

function createDevice({ name = 'TV', controlUrl = '/control', serviceType = AV_TRANSPORT } = {}) {
  const service = `<service><serviceType>${serviceType}</serviceType><controlURL>${controlUrl}</controlURL></service>`;
  return `<device><friendlyName>${name}</friendlyName><UDN>uuid:1</UDN><serviceList>${service}</serviceList></device>`;
}

const parseDescription = (content) =>
  parseRendererDescription(`<root xmlns="urn:schemas-upnp-org:device-1-0">${content}</root>`, LOCATION);

describe('parseSsdpLocation', () => {
  it('reads the header in any case', () => {
    expect(parseSsdpLocation(`HTTP/1.1 200 OK\r\nLocation:${LOCATION}\r\n\r\n`, '192.168.1.9')).toBe(
      LOCATION,
    );
  });

  it('ignores a location on a host other than the sender', () => {
    expect(parseSsdpLocation(`HTTP/1.1 200 OK\r\nLOCATION: ${LOCATION}\r\n\r\n`, '192.168.1.10')).toBeNull();
  });

  it('ignores a datagram that is no search reply', () => {
    expect(parseSsdpLocation(`NOTIFY * HTTP/1.1\r\nLOCATION: ${LOCATION}\r\n\r\n`, '192.168.1.9')).toBeNull();
  });
});

describe('parseRendererDescription', () => {
  it('decodes entities in the name', () => {
    expect(parseDescription(createDevice({ name: 'Tom &amp; Ann&#8217;s 55&quot;' })).name).toBe(
      'Tom & Ann’s 55"',
    );
  });

  it('resolves a relative control URL against the location', () => {
    expect(parseDescription(createDevice({ controlUrl: 'avt' })).avTransport.controlUrl).toBe(
      'http://192.168.1.9:7676/smp/avt',
    );
  });

  it('resolves a control URL against URLBase', () => {
    const renderer = parseDescription(`<URLBase>http://192.168.1.9:1400/</URLBase>${createDevice()}`);
    expect(renderer.avTransport.controlUrl).toBe('http://192.168.1.9:1400/control');
  });

  it('finds an embedded renderer with a later service version', () => {
    const embedded = createDevice({
      name: 'Receiver',
      serviceType: 'urn:schemas-upnp-org:service:AVTransport:3',
    });
    expect(parseDescription(`<device><deviceList>${embedded}</deviceList></device>`).name).toBe('Receiver');
  });

  it('ignores a renderer whose control URL is on another host', () => {
    expect(parseDescription(createDevice({ controlUrl: 'http://192.168.1.1/control' }))).toBeNull();
  });

  it('returns null for any truncated description', () => {
    const xml = `<root>${createDevice()}</root>`;
    for (let length = 0; length < xml.indexOf('<controlURL>'); length += 1) {
      expect(parseRendererDescription(xml.slice(0, length), LOCATION)).toBeNull();
    }
  });
});

describe('SOAP', () => {
  it('names the action in the SOAPAction header', () => {
    expect(buildSoapRequest(AV_TRANSPORT, 'Pause', { InstanceID: 0 }).headers.SOAPAction).toBe(
      `"${AV_TRANSPORT}#Pause"`,
    );
  });

  it('accepts a reply without output arguments', () => {
    expect(parseSoapResponse('<s:Envelope><s:Body><u:PlayResponse/></s:Body></s:Envelope>', 'Play')).toEqual(
      {},
    );
  });

  it('throws targetRefused with the code of a fault', () => {
    const fault = '<s:Fault><detail><UPnPError><errorCode>701</errorCode></UPnPError></detail></s:Fault>';
    expect(() => parseSoapResponse(`<s:Envelope><s:Body>${fault}</s:Body></s:Envelope>`, 'Play')).toThrow(
      expect.objectContaining({ code: 'targetRefused', details: { upnpErrorCode: '701' } }),
    );
  });
});

describe('buildDidl', () => {
  const video = {
    name: 'Low Tide',
    url: 'http://192.168.1.24/v.mkv',
    mimeType: 'video/x-mkv',
    sizeBytes: 5,
    durationSec: 60,
  };

  it('keeps markup in a name as text through both layers of XML', () => {
    const name = 'Été & 雨 <b>"(2020)" 🎬';
    const { body } = buildSoapRequest(AV_TRANSPORT, 'Set', { Didl: buildDidl({ ...video, name }) });
    expect(parseXml(parseXml(body).Envelope.Body.Set.Didl)['DIDL-Lite'].item.title).toBe(name);
  });

  it('is well formed for any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), (name) => {
        expect(XMLValidator.validate(buildDidl({ ...video, name }))).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('UPnP values', () => {
  it('reads back any whole number of seconds', () => {
    fc.assert(
      fc.property(fc.nat(500_000), (seconds) => {
        expect(parseUpnpTime(formatUpnpTime(seconds))).toBe(seconds);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['1:02:03.500', 3723.5],
    ['NOT_IMPLEMENTED', null],
    [undefined, null],
  ])('parses the time %s', (text, expected) => {
    expect(parseUpnpTime(text)).toBe(expected);
  });

  it('lists the MIME types that a renderer fetches over HTTP', () => {
    expect(parseSinkMimeTypes('http-get:*:Video/MP4:DLNA.ORG_PN=AVC, rtsp-rtp-udp:*:video/mpeg:*')).toEqual([
      'video/mp4',
    ]);
  });

  it('sets no restriction for a wildcard', () => {
    expect(parseSinkMimeTypes('http-get:*:*:*')).toBeNull();
  });
});
