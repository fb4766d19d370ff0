export const SETTINGS_MIGRATION = '';
