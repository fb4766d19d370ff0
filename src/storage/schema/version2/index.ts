import { BEACON_MIGRATION } from './beacon';
import { INBOX_MIGRATION } from './inbox';
import { INCIDENT_MIGRATION } from './incident';
import { MESH_MIGRATION } from './mesh';
import { SETTINGS_MIGRATION } from './settings';
import { TOOLS_MIGRATION } from './tools';

// `INCIDENT_MIGRATION` reads the version 1 columns of `StoredPacket`, so it precedes `MESH_MIGRATION`.
export const SCHEMA_VERSION_2 =
  SETTINGS_MIGRATION +
  TOOLS_MIGRATION +
  BEACON_MIGRATION +
  INCIDENT_MIGRATION +
  INBOX_MIGRATION +
  MESH_MIGRATION;
