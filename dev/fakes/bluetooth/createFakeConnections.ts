import type { BluetoothRadio, LinkCloseReason } from '../../../src/ports/BluetoothRadio';
import type { MediumPayload, StationEvent } from './createFakeBluetoothMedium';
import type { RadioHardware } from './RadioHardware';

/** The limit of older Android phones. */
const MAX_CONNECTION_COUNT = 7;
/** At MTU 23, 185 and 517. */
const CHUNK_BYTES = { minimum: 20, ios: 182, android: 512 } as const;
const MAX_BYTES_PER_MS = 20;

interface Connection {
  linkId: string;
  deviceId: string;
  isCentral: boolean;
  /** Null until an attempt receives an advertisement from `deviceId`. */
  phoneId: string | null;
  /** A `lost` connection drops every chunk, and its `linkClosed` event is still pending. */
  state: 'connecting' | 'open' | 'lost';
  maxChunkBytes: number;
  pendingChunk: { resolve: () => void; reject: (error: Error) => void } | null;
}

export interface FakeConnections extends Pick<BluetoothRadio, 'closeLink' | 'openLink' | 'sendChunk'> {
  /** Includes attempts. */
  getLinkIds: () => string[];
  /** Removes the connections without a callback. */
  stopConnections: () => void;
}

export function createFakeConnections(
  hardware: RadioHardware,
  getCentralAddress: () => string,
): FakeConnections {
  const { clock, config, device, model, station, createId, emitEvent, runInApp } = hardware;
  const connections = new Map<string, Connection>();
  let transmitterFreeAtMonotonicMs = 0;

  function isFull(): boolean {
    return [...connections.values()].filter(({ state }) => state === 'open').length >= MAX_CONNECTION_COUNT;
  }

  function endConnection(linkId: string, reason: LinkCloseReason): void {
    const pendingChunk = connections.get(linkId)?.pendingChunk;
    if (!connections.delete(linkId)) return;
    emitEvent({ type: 'linkClosed', linkId, reason });
    if (pendingChunk) runInApp(() => pendingChunk.reject(new Error(`linkId ${linkId} closed`)));
  }

  function loseConnection(connection: Connection, reason: LinkCloseReason, delayMs: number): void {
    if (connection.state === 'lost') return;
    connection.state = 'lost';
    if (model.shouldInjectFault('missing-disconnection-callback')) return;
    clock.startTimeout(() => endConnection(connection.linkId, reason), delayMs);
  }

  function reportOpened(connection: Connection): void {
    const { linkId, deviceId, isCentral, maxChunkBytes } = connection;
    const event = { type: 'linkOpened', linkId, deviceId, isCentral, maxChunkBytes } as const;
    connection.state = 'open';
    emitEvent(event);
    if (model.shouldInjectFault('duplicate-mtu-callback')) emitEvent(event);
  }

  function completeSetup({ linkId, phoneId, state, maxChunkBytes }: Connection): void {
    if (!connections.has(linkId) || state !== 'connecting') return;
    if (model.shouldInjectFault('missing-connection-callback')) return;
    if (isFull() || model.shouldInjectFault('status-133')) {
      endConnection(linkId, 'failed');
      return;
    }
    const { serviceUuid } = config;
    const centralAddress = getCentralAddress();
    station.sendPayload(phoneId, { type: 'connect', linkId, centralAddress, serviceUuid, maxChunkBytes });
  }

  /** An attempt waits without a timeout for an advertisement from its address. */
  function startSetups(): void {
    for (const connection of connections.values()) {
      if (connection.phoneId !== null) continue;
      const [phoneId, target] =
        station.getAdvertisements().find(([, { address }]) => address === connection.deviceId) ?? [];
      if (phoneId === undefined || !target) continue;
      const platform = target.platform === 'ios' ? 'ios' : device.getState().platform;
      connection.phoneId = phoneId;
      connection.maxChunkBytes = CHUNK_BYTES[model.shouldInjectFault('minimum-mtu') ? 'minimum' : platform];
      clock.startTimeout(() => completeSetup(connection), model.getSetupDelayMs());
    }
  }

  function openLink(deviceId: string): string {
    const linkId = createId();
    const isRepeated = [...connections.values()].some(
      (other) => other.isCentral && other.deviceId === deviceId,
    );
    connections.set(linkId, {
      linkId,
      deviceId,
      isCentral: true,
      phoneId: null,
      state: 'connecting',
      maxChunkBytes: 0,
      pendingChunk: null,
    });
    if (isRepeated) endConnection(linkId, 'failed');
    startSetups();
    return linkId;
  }

  function closeLink(linkId: string): void {
    const connection = connections.get(linkId);
    endConnection(linkId, 'disconnected');
    if (!connection?.isCentral || connection.phoneId === null) return;
    station.sendPayload(connection.phoneId, { type: 'disconnect', linkId, reason: 'disconnected' });
  }

  function sendChunk(linkId: string, bytes: Uint8Array): Promise<void> {
    const connection = connections.get(linkId);
    if (!connection || connection.state === 'connecting' || connection.pendingChunk) {
      return Promise.reject(new Error(`linkId ${linkId} is not open, or has a chunk in flight`));
    }
    if (bytes.length > connection.maxChunkBytes) {
      throw new RangeError(
        `bytes.length must be at most ${connection.maxChunkBytes}; received ${bytes.length}`,
      );
    }
    const nowMonotonicMs = clock.getMonotonicMs();
    const queueDelayMs = Math.max(0, transmitterFreeAtMonotonicMs - nowMonotonicMs);
    transmitterFreeAtMonotonicMs = nowMonotonicMs + queueDelayMs + bytes.length / MAX_BYTES_PER_MS;
    clock.startTimeout(() => {
      if (!connections.has(linkId) || connection.state !== 'open') return;
      station.sendPayload(connection.phoneId, { type: 'chunk', linkId, bytes });
    }, queueDelayMs + model.getChunkDurationMs());
    return new Promise((resolve, reject) => {
      connection.pendingChunk = { resolve, reject };
    });
  }

  function acceptConnection(phoneId: string, request: Extract<MediumPayload, { type: 'connect' }>): void {
    const { linkId, centralAddress: deviceId, maxChunkBytes } = request;
    if (request.serviceUuid !== config.serviceUuid || isFull()) {
      station.sendPayload(phoneId, {
        type: 'disconnect',
        linkId,
        reason: isFull() ? 'failed' : 'service-missing',
      });
      return;
    }
    const connection: Connection = {
      linkId,
      deviceId,
      isCentral: false,
      phoneId,
      state: 'open',
      maxChunkBytes,
      pendingChunk: null,
    };
    connections.set(linkId, connection);
    reportOpened(connection);
    station.sendPayload(phoneId, { type: 'accept', linkId });
  }

  function receiveLinkPayload(phoneId: string, payload: Extract<MediumPayload, { linkId: string }>): void {
    const { linkId } = payload;
    const connection = connections.get(linkId);
    if (payload.type === 'connect') {
      acceptConnection(phoneId, payload);
      return;
    }
    if (payload.type === 'disconnect') {
      endConnection(linkId, payload.reason);
      return;
    }
    if (!connection || connection.state === 'lost') {
      station.sendPayload(phoneId, { type: 'disconnect', linkId, reason: 'failed' });
      return;
    }
    if (payload.type === 'accept') {
      reportOpened(connection);
      return;
    }
    if (payload.type === 'chunk') {
      emitEvent({ type: 'chunkReceived', linkId, bytes: payload.bytes });
      station.sendPayload(phoneId, { type: 'acknowledge', linkId });
      return;
    }
    if (!connection.pendingChunk || model.shouldInjectFault('missing-chunk-callback')) return;
    runInApp(connection.pendingChunk.resolve);
    connection.pendingChunk = null;
  }

  function loseConnections(isLost: (phoneId: string) => boolean, reason: LinkCloseReason): void {
    for (const connection of connections.values()) {
      if (connection.phoneId === null || !isLost(connection.phoneId)) continue;
      loseConnection(connection, reason, model.getSupervisionTimeoutMs());
    }
  }

  function handleStationEvent(event: StationEvent): void {
    if (event === 'range-changed') {
      loseConnections((phoneId) => !station.isInRange(phoneId), 'disconnected');
      startSetups();
      return;
    }
    const { senderId, payload } = event;
    if (payload.type === 'advertise') startSetups();
    else if (payload.type === 'reset') loseConnections((phoneId) => phoneId === senderId, payload.reason);
    else receiveLinkPayload(senderId, payload);
  }

  const unsubscribe = station.subscribe(handleStationEvent);

  return {
    openLink,
    closeLink,
    sendChunk,
    getLinkIds: () => [...connections.keys()],
    stopConnections: () => {
      unsubscribe();
      connections.clear();
    },
  };
}
