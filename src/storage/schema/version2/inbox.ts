export const INBOX_MIGRATION = '';
