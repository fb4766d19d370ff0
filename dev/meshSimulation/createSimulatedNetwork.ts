import initSqlJs from 'sql.js';
import type { Packet } from '../../src/core/mesh/packet';
import { getSignedJson, verifyPacket } from '../../src/core/mesh/signature';
import { createSeededRandom } from './createSeededRandom';
import { createSimulatedClock, type SimulatedClock } from './createSimulatedClock';
import { createSimulatedMedium, type MediumOptions, type SimulatedMedium } from './createSimulatedMedium';
import { createSimulatedPhone, type SimulatedPhone } from './createSimulatedPhone';

export interface SimulatedNetwork {
  clock: SimulatedClock;
  medium: SimulatedMedium;
  /** Starts the production services on the station `phoneIndex`, with their own SQLite database. */
  launchPhone: (phoneIndex: number) => SimulatedPhone;
  closeDatabases: () => void;
}

interface Options extends MediumOptions {
  seed?: number;
  verifyPacket?: (packet: Packet) => boolean;
}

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

export async function createSimulatedNetwork(options: Options): Promise<SimulatedNetwork> {
  const sqlJs = await initSqlJs();
  const clock = createSimulatedClock();
  const randomSource = createSeededRandom(options.seed ?? 1);
  const medium = createSimulatedMedium(options, clock, randomSource);
  const verifySharedPacket = options.verifyPacket ?? createMemoizedVerifier();
  const phones: SimulatedPhone[] = [];

  function launchPhone(phoneIndex: number): SimulatedPhone {
    const meshTransport = medium.transports[phoneIndex];
    if (!meshTransport) {
      throw new RangeError(`phoneIndex must be below ${options.phoneCount}; received ${phoneIndex}`);
    }
    const phone = createSimulatedPhone(
      sqlJs,
      { clock, meshTransport, randomSource },
      { verifyPacket: verifySharedPacket },
    );
    phones.push(phone);
    return phone;
  }

  return {
    clock,
    medium,
    launchPhone,
    closeDatabases: () => phones.forEach((phone) => phone.closeDatabase()),
  };
}
