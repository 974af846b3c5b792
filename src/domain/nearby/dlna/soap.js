import { AppError } from '../../AppError';
import { buildXml, parseXml } from './xml';

/** Returns the headers and body of a UPnP action. Devices require `parameters` in declared order. */
export function buildSoapRequest(serviceType, action, parameters) {
  const envelope = buildXml({
    's:Envelope': {
      '@xmlns:s': 'http://schemas.xmlsoap.org/soap/envelope/',
      '@s:encodingStyle': 'http://schemas.xmlsoap.org/soap/encoding/',
      's:Body': { [`u:${action}`]: { '@xmlns:u': serviceType, ...parameters } },
    },
  });
  return {
    headers: {
      'Content-Type': 'text/xml; charset="utf-8"',
      SOAPAction: `"${serviceType}#${action}"`,
    },
    body: `<?xml version="1.0" encoding="utf-8"?>${envelope}`,
  };
}

/**
 * Returns the output arguments of `action` as strings.
 *
 * @throws {AppError} `targetRefused`, with `details.upnpErrorCode` if the device sent one
 */
export function parseSoapResponse(xml, action) {
  const body = parseXml(xml).Envelope?.Body;
  const output = body?.[`${action}Response`];
  if (output !== undefined) return output || {};

  const upnpErrorCode = body?.Fault?.detail?.UPnPError?.errorCode ?? null;
  throw new AppError('targetRefused', `UPnP action failed: action=${action} errorCode=${upnpErrorCode}`, {
    upnpErrorCode,
  });
}
