import { MESH_TABLES } from './version1Mesh';

// Times are Unix milliseconds and booleans are 0 or 1.

const SINGLE_ROW_TABLES = `
  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    safetyAckAt INTEGER,
    noticeVersion INTEGER NOT NULL,
    accentHex TEXT,
    emergencyNumber TEXT,
    senderTag TEXT NOT NULL,
    meshEnabled INTEGER NOT NULL,
    locationIncluded INTEGER NOT NULL,
    homeLayout TEXT NOT NULL,
    hiddenTileIds TEXT NOT NULL
  );

  CREATE TABLE Entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isPro INTEGER NOT NULL,
    productId TEXT NOT NULL,
    transactionId TEXT,
    verifiedAt INTEGER,
    source TEXT NOT NULL CHECK (source IN ('purchase', 'restore'))
  );
`;

const RECOVERY_TABLE = `
  CREATE TABLE RecoveryValue (
    key TEXT PRIMARY KEY,
    value INTEGER NOT NULL
  ) WITHOUT ROWID;
`;

const MESSAGE_TABLES = `
  CREATE TABLE InboxMessage (
    arrivalIndex INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL,
    channel TEXT NOT NULL CHECK (channel IN ('mesh', 'acoustic', 'qr')),
    senderTag TEXT,
    hops INTEGER NOT NULL CHECK (hops BETWEEN 0 AND 5),
    sequence INTEGER NOT NULL,
    ts INTEGER,
    sentAt INTEGER,
    receivedAt INTEGER NOT NULL,
    read INTEGER NOT NULL,
    safe INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    lat REAL,
    lon REAL,
    accuracyMeters REAL,
    locatedAt INTEGER
  );
  CREATE INDEX InboxMessageListOrder ON InboxMessage (deleted, safe, arrivalIndex DESC);
  CREATE INDEX InboxMessageUnread ON InboxMessage (deleted, read);

  CREATE TABLE SentMessage (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    channel TEXT NOT NULL CHECK (channel IN ('mesh', 'acoustic', 'qr')),
    sentAt INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('sending', 'sent', 'stopped'))
  );

  CREATE TABLE SeenPacket (
    id TEXT PRIMARY KEY,
    firstSeenAt INTEGER NOT NULL,
    lastSeenAt INTEGER NOT NULL
  ) WITHOUT ROWID;
`;

const PRESET_TABLES = `
  CREATE TABLE LightPreset (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    colorHex TEXT NOT NULL,
    rateHz REAL NOT NULL CHECK (rateHz BETWEEN 0.5 AND 15),
    mode TEXT NOT NULL CHECK (mode IN ('strobe', 'steady', 'morse'))
  );

  CREATE TABLE MarqueePreset (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    speed INTEGER NOT NULL CHECK (speed BETWEEN 1 AND 5)
  );

  CREATE TABLE SavedQr (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
`;

export const SCHEMA_VERSION_1 =
  SINGLE_ROW_TABLES + RECOVERY_TABLE + MESSAGE_TABLES + PRESET_TABLES + MESH_TABLES;
