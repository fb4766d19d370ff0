import type { Database } from '../ports/Database';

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
  /** The recipient of "Text for help", in E.164 form. */
  contactNumber: string | null;
  senderTag: string;
  meshEnabled: boolean;
  locationIncluded: boolean;
  /** Tile ids in the user's order. Empty selects the default order. */
  homeLayout: readonly string[];
  hiddenTileIds: readonly string[];
}

interface SettingsRow extends Omit<
  Settings,
  'meshEnabled' | 'locationIncluded' | 'homeLayout' | 'hiddenTileIds'
> {
  meshEnabled: number;
  locationIncluded: number;
  homeLayout: string;
  hiddenTileIds: string;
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
};

const COLUMNS = `safetyAckAt, noticeVersion, accentHex, emergencyNumber, emergencyNumberCountryCode,
  contactNumber, senderTag, meshEnabled, locationIncluded, homeLayout, hiddenTileIds`;

/** A damaged tile list reads as the default layout, so that it costs no other setting. */
export function readSettings(database: Database): Settings {
  const [row] = database.getRows<SettingsRow>(
    `SELECT safetyAckAt, noticeVersion, accentHex, emergencyNumber, emergencyNumberCountryCode,
       contactNumber, senderTag, meshEnabled, locationIncluded,
       iif(json_valid(homeLayout), homeLayout, '[]') AS homeLayout,
       iif(json_valid(hiddenTileIds), hiddenTileIds, '[]') AS hiddenTileIds
     FROM Settings`,
  );
  if (!row) return DEFAULT_SETTINGS;
  return {
    ...row,
    meshEnabled: row.meshEnabled === 1,
    locationIncluded: row.locationIncluded === 1,
    homeLayout: JSON.parse(row.homeLayout) as string[],
    hiddenTileIds: JSON.parse(row.hiddenTileIds) as string[],
  };
}

export function writeSettings(database: Database, settings: Settings): void {
  database.run(`REPLACE INTO Settings (id, ${COLUMNS}) VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`, [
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
  ]);
}
