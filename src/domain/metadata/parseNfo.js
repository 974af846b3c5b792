import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';
import { XMLParser } from 'fast-xml-parser';
import { AppError } from '../AppError';
import { readRecord } from './readNfoRecord';

const KIND_BY_ROOT_TAG = { movie: 'movie', musicvideo: 'movie', tvshow: 'series', episodedetails: 'episode' };
/** Kodi allows several roots in one file and a URL after them, so each root is parsed by itself. */
const ROOT_START_TAG = /<(movie|musicvideo|tvshow|episodedetails)[\s>]/gi;

/** Scrapers leave HTML in plots, where an XML parser would take the marked words for children. */
const INLINE_HTML_TAG = /<\/?(?:b|i|u|em|strong|p)>/gi;
const HTML_LINE_BREAK = /<br ?\/?>|<\/p>/gi;

const xmlParser = new XMLParser({
  parseTagValue: false,
  htmlEntities: true,
  ignoreAttributes: false,
  alwaysCreateTextNode: true,
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute,
  transformTagName: (name) => name.toLowerCase(),
  stopNodes: ['*.thumb', '*.fanart', '*.fileinfo'],
});

function parseRoot(xml, tagName) {
  try {
    return xmlParser.parse(xml.replace(HTML_LINE_BREAK, '\n').replace(INLINE_HTML_TAG, ''))[tagName][0];
  } catch (error) {
    throw new AppError('invalidNfo', `NFO is not valid XML: root=${tagName} cause=${error.message}`);
  }
}

function decodeText(bytes) {
  try {
    return legacyHookDecode(bytes, chardet.detect(bytes));
  } catch (cause) {
    throw new AppError('invalidNfo', `NFO is not text in a supported encoding: sizeBytes=${bytes.length}`, {
      cause,
    });
  }
}

/**
 * Parses a Kodi NFO file. Release notes and files that hold only a URL have no records. No URL or
 * path in the file is returned, so none can be fetched.
 *
 * @param {Uint8Array} bytes
 * @returns {import('./readNfoRecord').NfoRecord[]} One record, or one for each episode of the video.
 * @throws {AppError} `invalidNfo`.
 */
export function parseNfo(bytes) {
  const text = decodeText(bytes);
  const records = [];
  let endIndex = 0;
  for (const { 1: tagName, index } of text.matchAll(ROOT_START_TAG)) {
    if (index < endIndex) continue;
    const endTagIndex = text.indexOf(`</${tagName}`, index);
    if (endTagIndex === -1) throw new AppError('invalidNfo', `NFO has no end tag: root=${tagName}`);
    endIndex = endTagIndex;
    const rootName = tagName.toLowerCase();
    const root = parseRoot(`${text.slice(index, endIndex)}</${tagName}>`, rootName);
    records.push(readRecord(root, KIND_BY_ROOT_TAG[rootName]));
  }
  return records;
}
