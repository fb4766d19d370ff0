-- A schema version 1 database, written by the services of a phone whose beacon was running at 2027-01-10T18:46Z.
-- Every later release must open it. Never change this file once version 1 is released.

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
INSERT INTO Settings VALUES (1, 1799606760000, 1, '#00E5FF', '1414', 'Trail2', 1, 1, '["sounds","strobe"]', '["marquee"]');

CREATE TABLE Entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  isPro INTEGER NOT NULL,
  productId TEXT NOT NULL,
  transactionId TEXT,
  verifiedAt INTEGER,
  source TEXT NOT NULL CHECK (source IN ('purchase', 'restore'))
);
INSERT INTO Entitlement VALUES (1, 1, 'pro_unlock', 'fake-transaction', 1799606760000, 'purchase');

CREATE TABLE RecoveryValue (
  key TEXT PRIMARY KEY,
  value INTEGER NOT NULL
) WITHOUT ROWID;
INSERT INTO RecoveryValue VALUES ('beaconStartedAt', 1799606763200);
INSERT INTO RecoveryValue VALUES ('volumePercentBeforeSignal', 50);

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
INSERT INTO InboxMessage VALUES (1, 'scanned-1', 'Lost', 'qr', '山小屋', 0, 0, 1718000000, NULL, 1799606760100, 1, 0, 0, 46.56037, 7.83851, NULL, NULL);
INSERT INTO InboxMessage VALUES (2, 'dc34f6a8-d867-42b8-895e-8d3c68441ff6', 'HELP AT CAMP 2', 'acoustic', NULL, 0, 0, NULL, 1799606760200, 1799606760200, 0, 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO InboxMessage VALUES (3, '4203ab00-4437-4108-a341-3f4d638d0ac6', 'Injured', 'mesh', 'Hut', 0, 1, 1799606760, 1799606760220, 1799606760220, 0, 0, 0, 46.55832, 7.83521, 8.0, 1799606760220);
CREATE INDEX InboxMessageListOrder ON InboxMessage (deleted, safe, arrivalIndex DESC);
CREATE INDEX InboxMessageUnread ON InboxMessage (deleted, read);

CREATE TABLE SentMessage (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  channel TEXT NOT NULL CHECK (channel IN ('mesh', 'acoustic', 'qr')),
  sentAt INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('sending', 'sent', 'stopped'))
);
INSERT INTO SentMessage VALUES ('3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7', 'SOS – need help', 'mesh', 1799606763200, 'sent');

CREATE TABLE SeenPacket (
  id TEXT PRIMARY KEY,
  firstSeenAt INTEGER NOT NULL,
  lastSeenAt INTEGER NOT NULL
) WITHOUT ROWID;
INSERT INTO SeenPacket VALUES ('3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7', 1799606763200, 1799606763200);
INSERT INTO SeenPacket VALUES ('4203ab00-4437-4108-a341-3f4d638d0ac6', 1799606760220, 1799606760220);
INSERT INTO SeenPacket VALUES ('dc34f6a8-d867-42b8-895e-8d3c68441ff6', 1799606760200, 1799606760200);
INSERT INTO SeenPacket VALUES ('scanned-1', 1799606760100, 1799606760100);

CREATE TABLE LightPreset (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  colorHex TEXT NOT NULL,
  rateHz REAL NOT NULL CHECK (rateHz BETWEEN 0.5 AND 15),
  mode TEXT NOT NULL CHECK (mode IN ('strobe', 'steady', 'morse'))
);
INSERT INTO LightPreset VALUES ('4ae63463-035c-4864-aa5a-0f74256b20c7', 'Night', '#FF0000', 2.0, 'strobe');

CREATE TABLE MarqueePreset (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  speed INTEGER NOT NULL CHECK (speed BETWEEN 1 AND 5)
);
INSERT INTO MarqueePreset VALUES ('b29e70c8-9891-4348-9d7d-39d5ed408091', 'NEED WATER', 4);

CREATE TABLE SavedQr (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);
INSERT INTO SavedQr VALUES ('9bba0714-c2d3-46d8-9907-b1a72910297b', 'Blood type O
I''m allergic to penicillin', 1799606760100);

CREATE TABLE StoredPacket (
  id TEXT PRIMARY KEY,
  json TEXT NOT NULL,
  createdAtMs INTEGER NOT NULL,
  own INTEGER NOT NULL
);
INSERT INTO StoredPacket VALUES ('4203ab00-4437-4108-a341-3f4d638d0ac6', '{"v":1,"origin":"b902e80899cc","text":"Injured","tag":"Hut","ts":1799606760,"sequence":1,"lat":46.55832,"lon":7.83521,"accuracyMeters":8,"fixAgeSeconds":0,"id":"4203ab00-4437-4108-a341-3f4d638d0ac6","publicKey":"f282c2fc33795f9a5043484ebc7dbb585a17f934b0addad86820204e6bad9dfc","ttl":5,"hops":0,"signature":"47c4c70dec68128d4208bb4a37a465a528a8dcab097d9baf028c6f2f215526404e7d1368e004e175b5c9b1294196184d35a6cbe59d504bf0db20bc0d6c12e707","ageSeconds":0}', 1799606760220, 0);
INSERT INTO StoredPacket VALUES ('eba22378-bcf4-4a3e-8815-f82bc06c1a41', '{"v":1,"id":"eba22378-bcf4-4a3e-8815-f82bc06c1a41","origin":"9a19072e4aea","tag":"Trail2","text":"I''m coming","ttl":5,"hops":0,"ts":1799606763,"replyTo":"4203ab00-4437-4108-a341-3f4d638d0ac6"}', 1799606763200, 1);
INSERT INTO StoredPacket VALUES ('3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7', '{"v":1,"origin":"9a19072e4aea","text":"SOS – need help","tag":"Trail2","ts":1799606763,"sequence":1,"lat":46.55832,"lon":7.83521,"accuracyMeters":8,"fixAgeSeconds":3,"id":"3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7","publicKey":"d6287e446580fac9ed972d32c9461218eaf70156b0c183911acfc0e7beaa99ad","ttl":5,"hops":0,"signature":"08d5ab8e49b3d2ebd9f5511636f4662dc27910a64702a39b3d70aaa7ff6626a98fd001907fe7765e8ff8a12023c1faa1791ca6196d32d2224464ce25b4858a06"}', 1799606763200, 1);
INSERT INTO StoredPacket VALUES ('ce6b39a4-89e2-4cf8-8de3-d418694cd177', '{"v":1,"id":"ce6b39a4-89e2-4cf8-8de3-d418694cd177","origin":"b902e80899cc","tag":"Hut","text":"I''m coming","ttl":5,"hops":0,"ts":1799606766,"replyTo":"3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7","ageSeconds":0}', 1799606766270, 0);
CREATE INDEX StoredPacketOwner ON StoredPacket (own, createdAtMs);

CREATE TABLE MessageKey (
  id TEXT PRIMARY KEY,
  secretKey BLOB NOT NULL,
  locationShared INTEGER NOT NULL,
  broadcasting INTEGER NOT NULL
);
INSERT INTO MessageKey VALUES ('3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7', X'BFD3D0F7723C4B41F519EB98720E96E444D5C7EB3009D5665E7F5ABA9FEE0AAF', 1, 1);

CREATE TABLE Reply (
  id TEXT PRIMARY KEY,
  replyTo TEXT NOT NULL,
  senderTag TEXT,
  receivedAt INTEGER NOT NULL,
  own INTEGER NOT NULL
);
INSERT INTO Reply VALUES ('eba22378-bcf4-4a3e-8815-f82bc06c1a41', '4203ab00-4437-4108-a341-3f4d638d0ac6', 'Trail2', 1799606763200, 1);
INSERT INTO Reply VALUES ('ce6b39a4-89e2-4cf8-8de3-d418694cd177', '3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7', 'Hut', 1799606766270, 0);
CREATE INDEX ReplyTarget ON Reply (replyTo);

CREATE TABLE ClockCheckpoint (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  steadyMs INTEGER NOT NULL,
  wallMs INTEGER NOT NULL
);
INSERT INTO ClockCheckpoint VALUES (1, 1799606766270, 1799606766270);

PRAGMA user_version = 1;
