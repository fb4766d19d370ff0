import { type IncidentRevision, readRevision } from '../core/incident/revision';
import type { Packet } from '../core/mesh/packet';
import type { Database } from '../ports/Database';

export interface IncidentRecord {
  /** Null once "Safe" is signed. */
  secretKey: Uint8Array | null;
  revision: IncidentRevision;
  transmittedAtSteadyMs: number;
  /** A revision of the current kind was acknowledged, shown or played. */
  isDelivered: boolean;
  isDismissed: boolean;
}

interface IncidentRow {
  secretKey: Uint8Array | null;
  packetJson: string;
  startedAtSteadyMs: number;
  revisedAtSteadyMs: number;
  transmittedAtSteadyMs: number;
  delivered: number;
  dismissed: number;
}

/** Returns the oldest first, and omits a row whose packet is corrupt. */
export function readIncidents(database: Database): IncidentRecord[] {
  return database
    .getRows<IncidentRow>('SELECT * FROM Incident WHERE json_valid(packetJson) ORDER BY rowid')
    .map((row) => ({
      secretKey: row.secretKey,
      revision: readRevision(JSON.parse(row.packetJson) as Packet, {
        startedAtSteadyMs: row.startedAtSteadyMs,
        createdAtSteadyMs: row.revisedAtSteadyMs,
      }),
      transmittedAtSteadyMs: row.transmittedAtSteadyMs,
      isDelivered: row.delivered === 1,
      isDismissed: row.dismissed === 1,
    }));
}

export function writeIncident(database: Database, record: IncidentRecord): void {
  const { revision } = record;
  // An upsert keeps the rowid, which orders the incidents.
  database.run(
    `INSERT INTO Incident (id, secretKey, packetJson, startedAtSteadyMs, revisedAtSteadyMs,
       transmittedAtSteadyMs, delivered, dismissed)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT (id) DO UPDATE SET secretKey = ?2, packetJson = ?3, revisedAtSteadyMs = ?5,
       transmittedAtSteadyMs = ?6, delivered = ?7, dismissed = ?8`,
    [
      revision.id,
      record.secretKey,
      JSON.stringify(revision.packet),
      revision.startedAtSteadyMs,
      revision.createdAtSteadyMs,
      record.transmittedAtSteadyMs,
      Number(record.isDelivered),
      Number(record.isDismissed),
    ],
  );
}

export function deleteIncident(database: Database, id: string): void {
  database.run('DELETE FROM Incident WHERE id = ?', [id]);
}
