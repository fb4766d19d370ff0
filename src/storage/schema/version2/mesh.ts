// Version 1 relayed every packet except the user's own distress messages, and did not mark own replies as seen.
export const MESH_MIGRATION = `
  DROP INDEX StoredPacketOwner;
  ALTER TABLE StoredPacket RENAME COLUMN createdAtMs TO createdAtSteadyMs;
  ALTER TABLE StoredPacket ADD COLUMN offered INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE StoredPacket ADD COLUMN sourcePeerId TEXT;
  UPDATE StoredPacket SET offered = 0
    WHERE own = 1 AND iif(json_valid(json), json ->> 'text' != 'Safe' AND json ->> 'replyTo' IS NULL, 1);

  ALTER TABLE SeenPacket ADD COLUMN own INTEGER NOT NULL DEFAULT 0;
  INSERT INTO SeenPacket (id, firstSeenAt, lastSeenAt, own)
    SELECT id, createdAtSteadyMs, createdAtSteadyMs, 1 FROM StoredPacket WHERE own = 1
    ON CONFLICT (id) DO UPDATE SET own = 1;
`;
