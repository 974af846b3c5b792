export const SCANS_MIGRATION = '';
