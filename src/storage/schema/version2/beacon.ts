export const BEACON_MIGRATION = '';
