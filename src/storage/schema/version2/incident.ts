/** Added to a Unix time of version 1, it gives the time on the steady clock. */
const STEADY_OFFSET_MS = 'coalesce((SELECT steadyMs - wallMs FROM ClockCheckpoint), 0)';

const INCIDENT_TABLE = `
  CREATE TABLE Incident (
    id TEXT PRIMARY KEY,
    secretKey BLOB,
    packetJson TEXT NOT NULL,
    startedAtSteadyMs INTEGER NOT NULL,
    revisedAtSteadyMs INTEGER NOT NULL,
    transmittedAtSteadyMs INTEGER NOT NULL,
    delivered INTEGER NOT NULL,
    dismissed INTEGER NOT NULL
  );
`;

// A key whose packet is missing gets an unsigned one. A restored incident is signed again before it is sent.
const MESSAGE_KEY_MIGRATION = `
  INSERT INTO Incident
  SELECT id, secretKey, packetJson, min(startedAt, revisedAt), revisedAt, revisedAt, delivered, NOT broadcasting
  FROM (
    SELECT MessageKey.rowid AS keyIndex, id, secretKey, broadcasting, status IS 'sent' AS delivered,
      iif(json_valid(json), json, json_object(
        'v', 1, 'id', id, 'origin', '0', 'text', coalesce(text, 'SOS – need help'),
        'ttl', 5, 'hops', 0, 'ts', coalesce(sentAt / 1000, 0)
      )) AS packetJson,
      coalesce(sentAt + ${STEADY_OFFSET_MS}, createdAtMs, 0) AS startedAt,
      coalesce(createdAtMs, sentAt + ${STEADY_OFFSET_MS}, 0) AS revisedAt
    FROM MessageKey LEFT JOIN StoredPacket USING (id) LEFT JOIN SentMessage USING (id)
  )
  ORDER BY keyIndex;
  DROP TABLE MessageKey;
`;

const REPLY_MIGRATION = `
  ALTER TABLE Reply RENAME COLUMN receivedAt TO createdAtSteadyMs;
  ALTER TABLE Reply ADD COLUMN kind TEXT NOT NULL DEFAULT 'coming';
  ALTER TABLE Reply ADD COLUMN delivered INTEGER NOT NULL DEFAULT 0;
  UPDATE Reply SET createdAtSteadyMs = coalesce(
    (SELECT createdAtMs FROM StoredPacket WHERE StoredPacket.id = Reply.id),
    createdAtSteadyMs + ${STEADY_OFFSET_MS}
  );
`;

export const INCIDENT_MIGRATION = INCIDENT_TABLE + MESSAGE_KEY_MIGRATION + REPLY_MIGRATION;
