export const INCIDENT_MIGRATION = '';
