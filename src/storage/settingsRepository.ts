import type { Database } from '../ports/Database';
import type { PermissionName } from '../ports/Permissions';

export interface Settings {
  safetyAckAt: number | null;
  /** The version of the notice that the user acknowledged, or 0. */
  noticeVersion: number;
  /** Null selects the default accent. */
  accentHex: string | null;
  /** Null selects the default of the current country. */
  emergencyNumber: string | null;
  /** The country in which `emergencyNumber` was chosen. */
  emergencyNumberCountryCode: string | null;
  /** The recipient of the distress SMS, in E.164 form. */
  contactNumber: string | null;
  senderTag: string;
  meshEnabled: boolean;
  locationIncluded: boolean;
  /** Tile ids in the user's order. Empty selects the default order. */
  homeLayout: readonly string[];
  hiddenTileIds: readonly string[];
  /** The missing permissions for which the user dismissed the set-up card. */
  dismissedPermissions: readonly PermissionName[];
}

interface SettingsRow extends Omit<
  Settings,
  'meshEnabled' | 'locationIncluded' | 'homeLayout' | 'hiddenTileIds' | 'dismissedPermissions'
> {
  meshEnabled: number;
  locationIncluded: number;
  homeLayout: string;
  hiddenTileIds: string;
  dismissedPermissions: string;
}

const DEFAULT_SETTINGS: Settings = {
  safetyAckAt: null,
  noticeVersion: 0,
  accentHex: null,
  emergencyNumber: null,
  emergencyNumberCountryCode: null,
  contactNumber: null,
  senderTag: '',
  meshEnabled: true,
  locationIncluded: true,
  homeLayout: [],
  hiddenTileIds: [],
  dismissedPermissions: [],
};

const COLUMNS = `safetyAckAt, noticeVersion, accentHex, emergencyNumber, emergencyNumberCountryCode,
  contactNumber, senderTag, meshEnabled, locationIncluded, homeLayout, hiddenTileIds, dismissedPermissions`;

/** A corrupt list reads as empty, so that the other settings still load. */
export function readSettings(database: Database): Settings {
  const [row] = database.getRows<SettingsRow>(
    `SELECT safetyAckAt, noticeVersion, accentHex, emergencyNumber, emergencyNumberCountryCode,
       contactNumber, senderTag, meshEnabled, locationIncluded,
       iif(json_valid(homeLayout), homeLayout, '[]') AS homeLayout,
       iif(json_valid(hiddenTileIds), hiddenTileIds, '[]') AS hiddenTileIds,
       iif(json_valid(dismissedPermissions), dismissedPermissions, '[]') AS dismissedPermissions
     FROM Settings`,
  );
  if (!row) return DEFAULT_SETTINGS;
  return {
    ...row,
    meshEnabled: row.meshEnabled === 1,
    locationIncluded: row.locationIncluded === 1,
    homeLayout: JSON.parse(row.homeLayout) as string[],
    hiddenTileIds: JSON.parse(row.hiddenTileIds) as string[],
    dismissedPermissions: JSON.parse(row.dismissedPermissions) as PermissionName[],
  };
}

export function writeSettings(database: Database, settings: Settings): void {
  database.run(`REPLACE INTO Settings (id, ${COLUMNS}) VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`, [
    settings.safetyAckAt,
    settings.noticeVersion,
    settings.accentHex,
    settings.emergencyNumber,
    settings.emergencyNumberCountryCode,
    settings.contactNumber,
    settings.senderTag,
    Number(settings.meshEnabled),
    Number(settings.locationIncluded),
    JSON.stringify(settings.homeLayout),
    JSON.stringify(settings.hiddenTileIds),
    JSON.stringify(settings.dismissedPermissions),
  ]);
}
