import { XMLParser } from 'fast-xml-parser';

import { decodeUrlComponent } from '../../../domain/serverAddress';
import { createUnreachableError } from './httpErrors';

const ORIGIN_PATTERN = /^https?:\/\/[^/]*/i;
const CLOSING_TAG_PATTERN = /<\/(?:[\w.-]+:)?multistatus\s*>/;

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (tagName) => tagName === 'response' || tagName === 'propstat',
});

/** Splits by hand: some servers leave `#` and `?` unescaped, where URL would cut the name. */
function splitHref(href) {
  return href.replace(ORIGIN_PATTERN, '').split('/').filter(Boolean).map(decodeUrlComponent);
}

function parseResource({ href = '', propstat = [] }) {
  const foundGroups = propstat.filter(({ status = ' 200' }) => status.includes(' 200'));
  const properties = Object.assign({}, ...foundGroups.map(({ prop }) => prop));
  return {
    segments: splitHref(href),
    isDirectory: properties.resourcetype?.collection !== undefined || href.endsWith('/'),
    sizeBytes: Number(properties.getcontentlength) || 0,
    modifiedAt: Date.parse(properties.getlastmodified) || 0,
  };
}

function isSafeName(name) {
  return name !== '.' && name !== '..' && !name.includes('/');
}

/**
 * Parses the reply to a `Depth: 1` PROPFIND into the directory's entries. A partial reply
 * throws, because a scan would take the missing entries for deleted files.
 *
 * @param {string} xml
 * @param {string} directoryUrl The URL that was listed.
 * @returns {import('../SourceProvider').DirectoryEntry[]}
 */
export function parseMultistatus(xml, directoryUrl) {
  const responses = CLOSING_TAG_PATTERN.test(xml) && parser.parse(xml).multistatus?.response;
  if (!responses || responses.some(({ status }) => status?.includes(' 507'))) {
    throw createUnreachableError('serverError', `Incomplete listing: url=${directoryUrl}`);
  }

  const resources = responses.map(parseResource);
  // A reverse proxy can strip a prefix from hrefs, so the directory itself is told by its depth.
  const directoryDepth = resources.reduce(
    (depth, { segments }) => Math.min(depth, segments.length),
    splitHref(directoryUrl).length,
  );
  return resources
    .filter(({ segments }) => segments.length > directoryDepth)
    .map(({ segments, ...entry }) => ({ name: segments.at(-1), ...entry }))
    .filter(({ name }) => isSafeName(name));
}
