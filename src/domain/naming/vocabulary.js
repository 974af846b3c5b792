/**
 * The words that people and release tools put in file names, as regular expression sources. They
 * are matched against text whose dots and underscores have become spaces.
 */

export const YEAR = '(?:18[89]\\d|19\\d\\d|20[0-3]\\d)';

export const SEASON_WORD =
  '(?:season|saison|staffel|stagione|temporada|seizoen|s[äæe]song?|sezon|kausi|сезон)';

export const EPISODE_WORD =
  '(?:[eé]pisod(?:e|io|ul)|episódio|ep|folge|aflevering|cap[ií]tulo|avsnitt|odcinek|серия|эпизод)';

export const BROADCAST_TAG = '(?:a?hdtv|pdtv|sdtv|dsr|tvrip)';

export const FRAME_HEIGHT = '(?:480|576|720|1080|2160)';

export const LANGUAGE_TAG =
  '(?:english|french|german|italian|spanish|eng|fre|ger|ita|spa|rus|jpn|ch[st]|multi)';

const RESOLUTION_TAG = `\\d{3,4}[pi](?:\\d\\d)?|\\d{3,4}x\\d{3,4}|(?<=${YEAR}.)${FRAME_HEIGHT}|4k|uhd|hdr(?:10)?`;
const SOURCE_TAG =
  'blu-?ray|(?:bd|br|dvd|hd|web|(?<=[([])bd|vhs|hdtv|dl|sat)[ -]?(?:rip|mux|scr)|web[ -]?dl|(?:bd)?remux|' +
  'dvd(?:-?r|[59])?|hd-?(?:dvd|cam|ts)|vhs|laserdisc|telesync|ntsc';
const CODEC_TAG =
  '[xh] ?26[45]|hevc|avc|av1|vp9|xvid|divx|(?:8|10)-?bits?|aac2?|e?ac-?3|ddp?[257] [01]|dts|flac';
const SUBTITLE_TAG = 'vostfr|truefrench|subbed|dubbed';

/** Technical terms that never occur in a name, so the name ends before the first of them. */
export const RELEASE_TAG = `(?:${RESOLUTION_TAG}|${SOURCE_TAG}|${BROADCAST_TAG}|${CODEC_TAG}|${SUBTITLE_TAG})`;

/** Terms that are tags next to a release tag, and ordinary words elsewhere. */
export const AMBIGUOUS_TAG = `(?:${LANGUAGE_TAG}|dual|dl|pal|web|hd|hq|3d|proper|repack|limited|internal|complete|docu)`;

export const EDITION =
  "(?:(?:director(?:['’]?s)?|final|alternat(?:iv)?e) cut|" +
  "(?:special|ultimate|collector['’]?s|deluxe|limited|(?:\\d+th )?anniversary) edition|" +
  '(?:extended|theatrical|unrated|uncut|remastered|imax|criterion)' +
  '(?: (?:cut|edition|version|collection))?)';
