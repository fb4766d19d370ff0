import {
  createContentFields,
  type IncidentContent,
  type IncidentRevision,
  readRevision,
} from '../../core/incident/revision';
import { KEY_LIFETIME_MS } from '../../core/incident/revisionRule';
import { getSequence, MAX_SEQUENCE, type StoredPacket } from '../../core/mesh/packet';
import { SECRET_KEY_BYTE_COUNT, signPacket } from '../../core/mesh/signature';
import { isExpired } from '../../core/mesh/storageRules';
import { convertToUnixSeconds, SECOND_MS } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import type { RandomSource } from '../../ports/RandomSource';
import {
  deleteIncident,
  type IncidentRecord,
  readIncidents,
  writeIncident,
} from '../../storage/incidentRepository';
import { runTransaction } from '../../storage/runTransaction';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { InboxService } from '../inbox/InboxService';
import type { MeshRelay } from '../relay/MeshRelay';
import type { SteadyClock } from '../time/createSteadyClock';

/** The highest sequence of the packet format, so "Safe" supersedes revisions that were sent but not written. */
const CLOSING_SEQUENCE = MAX_SEQUENCE;
/**
 * An earlier launch may have sent revisions that it could not write. The first revision of a launch skips
 * this many sequences, and one more for each second since the written revision.
 */
const RESTART_SEQUENCE_GAP = 1000;

export type RecordFlags = Partial<
  Pick<IncidentRecord, 'transmittedAtSteadyMs' | 'isDelivered' | 'isDismissed'>
>;

/** Signs and persists revisions. If a write fails, an error toast is shown and the record stays in memory. */
export interface IncidentRecords {
  /** Oldest first. */
  getRecords: () => IncidentRecord[];
  /** Whether no revision of `record` was signed in this launch. */
  isRestored: (record: IncidentRecord) => boolean;
  createRecord: (content: IncidentContent) => IncidentRevision;
  /** Throws if `record` has no key. */
  reviseRecord: (record: IncidentRecord, content: IncidentContent, flags?: RecordFlags) => IncidentRevision;
  updateRecord: (record: IncidentRecord, flags: RecordFlags) => void;
  /** Adopts `stored` if it is a revision that an earlier launch sent and failed to write. Returns whether it was. */
  adoptRevision: (stored: StoredPacket) => boolean;
  deleteExpiredRecords: () => void;
  resetState: () => void;
}

export interface IncidentRecordsDependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
  inbox: Pick<InboxService, 'addOwnId'>;
  randomSource: RandomSource;
  relay: MeshRelay;
  steadyClock: SteadyClock;
}

/** A closing "Safe" is relayed without a broadcast. Any other revision enters the mesh only through one. */
export function convertToStoredPacket({ packet, createdAtSteadyMs }: IncidentRevision): StoredPacket {
  return { packet, createdAtSteadyMs, isOwn: true, isOffered: getSequence(packet) === CLOSING_SEQUENCE };
}

function replaceRevision(record: IncidentRecord, revision: IncidentRevision): IncidentRecord {
  if (revision.kind === 'distress') return { ...record, revision };
  return { ...record, revision, secretKey: null, isDelivered: false };
}

export function createIncidentRecords(dependencies: IncidentRecordsDependencies): IncidentRecords {
  const { clock, database, errorReporter, inbox, randomSource, relay, steadyClock } = dependencies;
  const records = new Map(readIncidents(database).map((record) => [record.revision.id, record]));
  const restoredIds = new Set(records.keys());

  function writeRecord(record: IncidentRecord): void {
    writeIncident(database, record);
    steadyClock.writeCheckpoint();
  }

  function saveRecord(record: IncidentRecord): void {
    records.set(record.revision.id, record);
    errorReporter.tryWrite('writeIncident', () => runTransaction(database, () => writeRecord(record)));
  }

  function saveRecordAndPacket(record: IncidentRecord): void {
    records.set(record.revision.id, record);
    relay.savePacket(convertToStoredPacket(record.revision), {
      writeRows: () => writeRecord(record),
      publish: () => undefined,
    });
  }

  function signRevision(
    secretKey: Uint8Array,
    content: IncidentContent,
    previous: IncidentRevision | undefined,
  ): IncidentRevision {
    const createdAtSteadyMs = steadyClock.getSteadyMs();
    const times = { startedAtSteadyMs: previous?.startedAtSteadyMs ?? createdAtSteadyMs, createdAtSteadyMs };
    const sequence = previous ? getNextSequence(previous, content) : 1;
    // A `SOS1` code has no sequence, so `ts` orders the revisions and must increase.
    const ts = Math.max(convertToUnixSeconds(clock.getUnixMs()), (previous?.packet.ts ?? -Infinity) + 1);
    const fields = { ...createContentFields(content, times), origin: relay.origin, ts, sequence };
    // A receiver would show the lower bound as exact.
    if (steadyClock.hasGapSince(times.startedAtSteadyMs)) delete fields.incidentAgeSeconds;
    return readRevision(signPacket({ v: 1, ...fields }, secretKey), times);
  }

  function getNextSequence(previous: IncidentRevision, { kind }: IncidentContent): number {
    if (kind === 'safe') return CLOSING_SEQUENCE;
    if (!restoredIds.has(previous.id)) return getSequence(previous.packet) + 1;
    const ageSeconds = Math.floor((steadyClock.getSteadyMs() - previous.createdAtSteadyMs) / SECOND_MS);
    return getSequence(previous.packet) + RESTART_SEQUENCE_GAP + Math.max(0, ageSeconds);
  }

  function createRecord(content: IncidentContent): IncidentRevision {
    const secretKey = randomSource.getRandomBytes(SECRET_KEY_BYTE_COUNT);
    const revision = signRevision(secretKey, content, undefined);
    inbox.addOwnId(revision.id);
    saveRecordAndPacket({
      secretKey: content.kind === 'distress' ? secretKey : null,
      revision,
      transmittedAtSteadyMs: revision.createdAtSteadyMs,
      isDelivered: false,
      isDismissed: false,
    });
    return revision;
  }

  function reviseRecord(
    record: IncidentRecord,
    content: IncidentContent,
    flags?: RecordFlags,
  ): IncidentRevision {
    if (!record.secretKey) throw new Error(`incident ${record.revision.id} is closed and has no secretKey`);
    const revision = signRevision(record.secretKey, content, record.revision);
    restoredIds.delete(revision.id);
    saveRecordAndPacket(replaceRevision({ ...record, ...flags }, revision));
    return revision;
  }

  function adoptRevision({ packet, createdAtSteadyMs }: StoredPacket): boolean {
    const record = records.get(packet.id);
    if (!record || getSequence(packet) <= getSequence(record.revision.packet)) return false;
    const revision = readRevision(packet, { ...record.revision, createdAtSteadyMs });
    saveRecordAndPacket(replaceRevision({ ...record, isDelivered: true }, revision));
    return true;
  }

  function isRecordExpired({ secretKey, revision, transmittedAtSteadyMs }: IncidentRecord): boolean {
    const nowSteadyMs = steadyClock.getSteadyMs();
    if (secretKey) return nowSteadyMs - transmittedAtSteadyMs >= KEY_LIFETIME_MS;
    return isExpired(convertToStoredPacket(revision), nowSteadyMs);
  }

  function deleteExpiredRecords(): void {
    for (const [id, record] of records) {
      if (!isRecordExpired(record)) continue;
      records.delete(id);
      errorReporter.tryWrite('deleteIncident', () => deleteIncident(database, id));
    }
  }

  deleteExpiredRecords();
  for (const id of records.keys()) inbox.addOwnId(id);

  return {
    getRecords: () => [...records.values()],
    isRestored: ({ revision }) => restoredIds.has(revision.id),
    createRecord,
    reviseRecord,
    updateRecord: (record, flags) => saveRecord({ ...record, ...flags }),
    adoptRevision,
    deleteExpiredRecords,
    resetState: () => records.clear(),
  };
}
