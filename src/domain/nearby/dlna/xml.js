import { XMLBuilder, XMLParser } from 'fast-xml-parser';

const LIST_ELEMENT_NAMES = ['device', 'service'];

/** Control characters that XML 1.0 cannot carry, even escaped. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uFFFD]/g;

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (elementName) => LIST_ELEMENT_NAMES.includes(elementName),
});

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@' });

/** Parses UPnP XML without namespace prefixes. Returns an empty object for malformed XML. */
export function parseXml(xml) {
  try {
    return parser.parse(xml);
  } catch {
    return {};
  }
}

/** Serialises `elements`, escaping all values. Keys that start with `@` are attributes. */
export function buildXml(elements) {
  return builder.build(elements).replace(FORBIDDEN_CHARACTER_PATTERN, '');
}
