import { LIBRARY_MIGRATION } from './001-library';
import { SYNC_MIGRATION } from './002-sync';
import { SCANS_MIGRATION } from './003-scans';
import { DOWNLOADS_MIGRATION } from './004-downloads';
import { SEARCH_MIGRATION } from './005-search';
import { PLAYBACK_MIGRATION } from './006-playback';
import { NEARBY_MIGRATION } from './007-nearby';
import { SYSTEM_MIGRATION } from './008-system';

/** In order. A released migration is never edited: append another. */
export const MIGRATIONS = [
  LIBRARY_MIGRATION,
  SYNC_MIGRATION,
  SCANS_MIGRATION,
  DOWNLOADS_MIGRATION,
  SEARCH_MIGRATION,
  PLAYBACK_MIGRATION,
  NEARBY_MIGRATION,
  SYSTEM_MIGRATION,
];
