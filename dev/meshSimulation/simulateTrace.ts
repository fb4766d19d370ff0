import initSqlJs from 'sql.js';
import type { Packet } from '../../src/core/mesh/packet';
import { getSignedJson, verifyPacket } from '../../src/core/mesh/signature';
import { getMessageKind, TEMPLATE_TEXTS } from '../../src/core/message/templates';
import { SECOND_MS } from '../../src/core/time';
import { createSeededRandom } from './createSeededRandom';
import { createSimulatedClock } from './createSimulatedClock';
import { createSimulatedMedium } from './createSimulatedMedium';
import { createSimulatedPhone } from './createSimulatedPhone';
import type { Delivery, SimulationResult, Trace } from './trace';

/** Every message carries a tag and a location, so that its size is realistic. */
const LOCATION = { lat: 46.56037, lon: 7.83851, accuracyMeters: 8, altitudeMeters: null };

/** Every phone would reach the same result for the same signed bytes, and verification dominates the run time. */
function createMemoizedVerifier(): (packet: Packet) => boolean {
  const results = new Map<string, boolean>();
  return (packet) => {
    const key = JSON.stringify([packet.signature, getSignedJson(packet)]);
    const isAuthentic = results.get(key) ?? verifyPacket(packet);
    results.set(key, isAuthentic);
    return isAuthentic;
  };
}

/** Runs the production services, each on its own SQLite database, on every phone of `trace`. */
export async function simulateTrace(trace: Trace, seed = 1): Promise<SimulationResult> {
  const sqlJs = await initSqlJs();
  const clock = createSimulatedClock();
  const random = createSeededRandom(seed);
  const { transports, traffic } = createSimulatedMedium(trace, clock, random);
  const verifyPacketOnce = createMemoizedVerifier();
  const phones = transports.map((meshTransport) =>
    createSimulatedPhone(sqlJs, { clock, meshTransport, randomSource: random }, verifyPacketOnce),
  );
  const messageIndicesById = new Map<string, number>();
  const deliveries: Delivery[] = [];

  for (const [phoneIndex, { inbox }] of phones.entries()) {
    inbox.subscribeToDecisions((decision) => {
      const messageIndex =
        decision.outcome === 'created' ? messageIndicesById.get(decision.entry.id) : undefined;
      if (messageIndex !== undefined)
        deliveries.push([messageIndex, phoneIndex, clock.getMonotonicMs() / SECOND_MS]);
    });
  }

  function sendMessage(messageIndex: number, phoneIndex: number, text: string): void {
    const phone = phones[phoneIndex];
    if (!phone) throw new RangeError(`phoneIndex must be below ${phones.length}; received ${phoneIndex}`);
    phone.settings.updateSettings({ senderTag: `Phone ${phoneIndex}` });
    // The first revision has the location, so that a message causes no further one.
    phone.location.store.setState({
      fix: { ...LOCATION, measuredAtSteadyMs: phone.steadyClock.getSteadyMs() },
    });
    const { id } =
      getMessageKind(text) === 'safe'
        ? phone.incident.closeIncident()
        : phone.incident.openIncident({ text });
    phone.broadcast.startBroadcast();
    messageIndicesById.set(id, messageIndex);
  }

  for (const [
    messageIndex,
    [phoneIndex, sendSeconds, text = TEMPLATE_TEXTS.sos],
  ] of trace.messages.entries()) {
    clock.startTimeout(() => sendMessage(messageIndex, phoneIndex, text), sendSeconds * SECOND_MS);
  }

  await clock.runUntil(trace.durationSeconds * SECOND_MS);
  for (const phone of phones) phone.closeDatabase();
  return { deliveries, ...traffic };
}
