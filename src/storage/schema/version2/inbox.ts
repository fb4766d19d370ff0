/** Converts a Unix time of version 1 to the steady clock, which starts at Unix time if it has no checkpoint. */
const STEADY_OFFSET_MS = 'COALESCE((SELECT steadyMs - wallMs FROM ClockCheckpoint), 0)';

// `receivedAt`, `firstSeenAt` and `lastSeenAt` move to the steady clock. A row with `deleted` set was
// waiting for its purge. Version 1 stored the time of reception as the `sentAt` of an acoustic message.
export const INBOX_MIGRATION = `
  DELETE FROM InboxMessage WHERE deleted = 1;
  DROP INDEX InboxMessageListOrder;
  DROP INDEX InboxMessageUnread;
  ALTER TABLE InboxMessage DROP COLUMN deleted;
  ALTER TABLE InboxMessage RENAME COLUMN sentAt TO sentAtSteadyMs;
  ALTER TABLE InboxMessage RENAME COLUMN locatedAt TO locatedAtSteadyMs;
  ALTER TABLE InboxMessage ADD COLUMN details INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE InboxMessage ADD COLUMN batteryPercent INTEGER;
  ALTER TABLE InboxMessage ADD COLUMN startedAtSteadyMs INTEGER;
  ALTER TABLE InboxMessage ADD COLUMN progress TEXT NOT NULL DEFAULT 'open';
  ALTER TABLE InboxMessage ADD COLUMN unconfirmedSafeAtSteadyMs INTEGER;
  ALTER TABLE InboxMessage ADD COLUMN directContactJson TEXT;
  UPDATE InboxMessage SET
    sentAtSteadyMs = CASE WHEN channel = 'mesh' THEN sentAtSteadyMs + ${STEADY_OFFSET_MS} END,
    locatedAtSteadyMs = locatedAtSteadyMs + ${STEADY_OFFSET_MS},
    receivedAt = receivedAt + ${STEADY_OFFSET_MS};
  ALTER TABLE ClockCheckpoint ADD COLUMN bootMs REAL;
  ALTER TABLE ClockCheckpoint ADD COLUMN bootId TEXT;
  ALTER TABLE ClockCheckpoint ADD COLUMN lastGapAtSteadyMs INTEGER;
  UPDATE SeenPacket SET
    firstSeenAt = firstSeenAt + ${STEADY_OFFSET_MS},
    lastSeenAt = lastSeenAt + ${STEADY_OFFSET_MS};
`;
