// `createdAtMs` and `steadyMs` are on the mesh's steady clock, which a change of the wall clock does not move.
export const MESH_TABLES = `
  CREATE TABLE StoredPacket (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL,
    createdAtMs INTEGER NOT NULL,
    own INTEGER NOT NULL
  );
  CREATE INDEX StoredPacketOwner ON StoredPacket (own, createdAtMs);

  CREATE TABLE MessageKey (
    id TEXT PRIMARY KEY,
    secretKey BLOB NOT NULL,
    locationShared INTEGER NOT NULL,
    broadcasting INTEGER NOT NULL
  );

  CREATE TABLE Reply (
    id TEXT PRIMARY KEY,
    replyTo TEXT NOT NULL,
    senderTag TEXT,
    receivedAt INTEGER NOT NULL,
    own INTEGER NOT NULL
  );
  CREATE INDEX ReplyTarget ON Reply (replyTo);

  CREATE TABLE ClockCheckpoint (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    steadyMs INTEGER NOT NULL,
    wallMs INTEGER NOT NULL
  );
`;
