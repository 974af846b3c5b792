export const DOWNLOADS_MIGRATION = '';
