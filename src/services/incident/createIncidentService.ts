import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { IncidentContent, IncidentLocation, IncidentRevision } from '../../core/incident/revision';
import {
  confirmLocation,
  hasContentChanged,
  INCIDENT_LIFETIME_MS,
  isConfirmationDue,
  isRevisionDue,
  MIN_REVISION_INTERVAL_MS,
} from '../../core/incident/revisionRule';
import type { StoredPacket } from '../../core/mesh/packet';
import { getMessageKind } from '../../core/message/templates';
import { MINUTE_MS } from '../../core/time';
import type { IncidentRecord } from '../../storage/incidentRepository';
import { type ContentSourceDependencies, createContentSource } from './createContentSource';
import {
  createIncidentRecords,
  type IncidentRecordsDependencies,
  type RecordFlags,
} from './createIncidentRecords';
import { createLeaseRegistry } from './createLeaseRegistry';
import { type ConfirmationDependencies, getConfirmationIntervalMs } from './getConfirmationIntervalMs';
import type { IncidentChanges, IncidentService, IncidentState } from './IncidentService';
import { validateChanges } from './validateChanges';

const EXPIRY_INTERVAL_MS = MINUTE_MS;

type Dependencies = ConfirmationDependencies & ContentSourceDependencies & IncidentRecordsDependencies;

export function createIncidentService(dependencies: Dependencies): IncidentService {
  const { clock, relay, steadyClock } = dependencies;
  const records = createIncidentRecords(dependencies);
  const contentSource = createContentSource(dependencies, reviseIfDue);
  const leases = createLeaseRegistry(dependencies, {
    onDelivery: () => updateCurrentRecord({ isDelivered: true }),
    onRelease: () => updateCurrentRecord({ transmittedAtSteadyMs: steadyClock.getSteadyMs() }),
  });
  const store = createStore(getState);

  function isTransmitting(): boolean {
    return leases.getChannels().length > 0;
  }

  function getCurrentRecord(): IncidentRecord | undefined {
    const record = records.getRecords().at(-1);
    if (!record?.secretKey || isTransmitting()) return record;
    return steadyClock.getSteadyMs() - record.transmittedAtSteadyMs < INCIDENT_LIFETIME_MS
      ? record
      : undefined;
  }

  function getOpenRecord(): IncidentRecord | undefined {
    const record = getCurrentRecord();
    return record?.revision.kind === 'distress' ? record : undefined;
  }

  function getState(): IncidentState {
    const record = getCurrentRecord();
    return {
      revision: record?.revision ?? null,
      isDismissed: record?.isDismissed ?? false,
      isDelivered: record?.isDelivered ?? false,
      hasUnclosedIncident: records.getRecords().some(({ secretKey }) => secretKey !== null),
      activeChannels: leases.getChannels(),
    };
  }

  function publishState(): void {
    const { activeChannels, ...values } = getState();
    const { activeChannels: previousChannels, ...previousValues } = store.getState();
    if (!shallow(activeChannels, previousChannels)) store.setState({ ...values, activeChannels });
    else if (!shallow(values, previousValues)) store.setState(values);
    contentSource.setMeasuring(isTransmitting() && getOpenRecord() !== undefined);
  }

  function updateCurrentRecord(flags: RecordFlags): void {
    const record = records.getRecords().at(-1);
    if (record) records.updateRecord(record, flags);
    publishState();
  }

  function reviseIfDue(changes?: IncidentChanges): void {
    const record = getOpenRecord();
    if (!record) return;
    const nowSteadyMs = steadyClock.getSteadyMs();
    const content = contentSource.getDistressContent(record.revision, changes);
    if (isTransmitting()) {
      const intervalMs = getConfirmationIntervalMs(dependencies, record);
      const isDue =
        isRevisionDue(record.revision, content, steadyClock) ||
        isConfirmationDue(record.revision, content, nowSteadyMs, intervalMs);
      if (!isDue) return;
      records.reviseRecord(record, content, { transmittedAtSteadyMs: nowSteadyMs });
    } else {
      if (!hasContentChanged(record.revision, content)) return;
      records.reviseRecord(record, content);
    }
    publishState();
  }

  function continueIncident(record: IncidentRecord, content: IncidentContent): IncidentRevision {
    const nowSteadyMs = steadyClock.getSteadyMs();
    const flags = { transmittedAtSteadyMs: nowSteadyMs, isDismissed: false };
    // Receivers read the age of a revision as the time since its sender last transmitted.
    const isRecent = nowSteadyMs - record.revision.createdAtSteadyMs < MIN_REVISION_INTERVAL_MS;
    if (!isRecent || records.isRestored(record) || isRevisionDue(record.revision, content, steadyClock)) {
      return records.reviseRecord(record, content, flags);
    }
    records.updateRecord(record, flags);
    return record.revision;
  }

  function openIncident(requestedChanges: IncidentChanges = {}): IncidentRevision {
    const changes = validateChanges(requestedChanges);
    const record = getOpenRecord();
    if (!record) leases.endLeases();
    const content = contentSource.getDistressContent(record?.revision ?? null, changes);
    const revision = record ? continueIncident(record, content) : records.createRecord(content);
    publishState();
    return revision;
  }

  function signSafe(): IncidentRevision {
    const content = contentSource.getSafeContent();
    for (const record of records.getRecords()) if (record.secretKey) records.reviseRecord(record, content);
    const revision = getCurrentRecord()?.revision;
    return revision ?? records.createRecord(content);
  }

  function closeIncident(): IncidentRevision {
    deleteExpiredRecords();
    if (getOpenRecord()) leases.endLeases();
    const revision = signSafe();
    publishState();
    return revision;
  }

  function deleteExpiredRecords(): void {
    if (isTransmitting() && getOpenRecord()) return;
    const id = getCurrentRecord()?.revision.id;
    records.deleteExpiredRecords();
    if (getCurrentRecord()?.revision.id !== id) leases.endLeases();
    publishState();
  }

  /**
   * A peer can return a revision that an earlier launch failed to write. A running transmission then keeps
   * its content: in a higher revision, or in a new incident if that revision is "Safe".
   */
  function handleStoredPacket(stored: StoredPacket): void {
    if (!stored.isOwn) return;
    const transmitted = isTransmitting() ? getOpenRecord()?.revision : undefined;
    if (!records.adoptRevision(stored)) return;
    const record = getOpenRecord();
    if (transmitted && record) records.reviseRecord(record, transmitted);
    else if (transmitted) records.createRecord(transmitted);
    reviseIfDue();
    publishState();
  }

  function getLocation(): IncidentLocation | null {
    const location = getOpenRecord()?.revision.location;
    return location ? confirmLocation(location, contentSource.getLocation(location)) : null;
  }

  relay.subscribeToPackets(handleStoredPacket);
  clock.startInterval(deleteExpiredRecords, EXPIRY_INTERVAL_MS);
  // The settings may have been written without the revision that they caused.
  reviseIfDue();

  return {
    store,
    openIncident,
    reviseIncident: (changes) => reviseIfDue(validateChanges(changes)),
    closeIncident,
    dismissIncident: () => updateCurrentRecord({ isDismissed: true }),
    acquireLease: (request) => {
      const record = getCurrentRecord();
      if (!record)
        throw new Error('acquireLease requires a revision; call openIncident or closeIncident first');
      const lease = leases.addLease(request, record.revision);
      publishState();
      return lease;
    },
    previewContent: (text) =>
      getMessageKind(text) === 'safe'
        ? contentSource.getSafeContent()
        : contentSource.getDistressContent(getOpenRecord()?.revision ?? null, { text }),
    getLocation,
    getOwnIds: () => records.getRecords().map(({ revision }) => revision.id),
    resetState: () => {
      records.resetState();
      leases.resetState();
      publishState();
    },
  };
}
