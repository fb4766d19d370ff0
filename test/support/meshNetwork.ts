import { createFakeMeshBus, type FakeFrame, type FakeMeshBus } from '../../dev/fakes/createFakeMeshBus';
import { createSystemClock } from '../../src/adapters/createSystemClock';
import { decodeFrame } from '../../src/core/mesh/frame';
import type { Packet } from '../../src/core/mesh/packet';
import { createServices } from '../../src/services/createServices';
import { advanceSeconds, flushPromises } from './advanceSeconds';
import { createTestHardware, type TestHardware, type TestHardwareOptions } from './createTestHardware';
import { encodeJson } from './meshPackets';

/** Starts the app's services on `hardware`, after killing its previous process. */
export function launchPhone(hardware: TestHardware) {
  const services = createServices(hardware.createPorts());
  services.mesh.acquirePlatformLease();

  return {
    ...services,
    hardware,
    getEntries: () => services.inbox.store.getState().entries,
    getProgress: () => services.broadcast.store.getState().progress,
    getMeshState: services.mesh.store.getState,
    countRows: (table: string) => services.database.getRows(`SELECT 1 FROM ${table}`).length,
    /** Broadcasts `text`, which may be "Safe", and returns the id of the incident. */
    sendMessage: ({
      text = 'Injured',
      senderTag = 'Trail2',
    }: { text?: string; senderTag?: string | null } = {}) => {
      services.settings.updateSettings({ senderTag: senderTag ?? '' });
      const { id } =
        text === 'Safe' ? services.incident.closeIncident() : services.incident.openIncident({ text });
      services.broadcast.startBroadcast();
      return id;
    },
  };
}

export type MeshPhone = ReturnType<typeof launchPhone>;

export async function restartPhone(phone: MeshPhone) {
  const restartedPhone = launchPhone(phone.hardware);
  await flushPromises();
  return restartedPhone;
}

/** A radio without an app: it sends only the frames that the test passes to it. */
function createScriptedPeer(bus: FakeMeshBus, peerId: string, phoneId: string) {
  const radio = bus.createRadio(peerId);
  radio.setPresence('ios');
  bus.setInRange(peerId, phoneId, true);
  return {
    sendBytes: (bytes: Uint8Array) => radio.sendFrame(phoneId, bytes),
    sendPacket: (packet: Packet) => radio.sendFrame(phoneId, encodeJson(packet)),
    sendSummary: (summary: [id: string, sequence: number, ttl: number][]) =>
      radio.sendFrame(phoneId, encodeJson({ v: 1, summary })),
  };
}

/** Phones that run the production services on one fake radio medium. */
export function createMeshNetwork() {
  const bus = createFakeMeshBus(createSystemClock());
  const sentFrames: FakeFrame[] = [];
  bus.subscribeToSentFrames((frame) => sentFrames.push(frame));

  const getFrameBytes = (senderId: string, receiverId: string) =>
    sentFrames
      .filter((frame) => frame.senderId === senderId && frame.receiverId === receiverId)
      .map(({ bytes }) => bytes);

  async function addPhone(phoneId: string, options: TestHardwareOptions = {}) {
    const phone = launchPhone(createTestHardware({ phoneId, bus, location: null, ...options }));
    phone.settings.acknowledgeNotice();
    await flushPromises();
    return phone;
  }

  return {
    bus,
    sentFrames,
    addPhone,
    /** Each phone is in range of the adjacent ones in `phoneIds` only. */
    addChain: async (...phoneIds: string[]) => {
      const phones: MeshPhone[] = [];
      for (const phoneId of phoneIds) phones.push(await addPhone(phoneId));
      phoneIds.slice(1).forEach((phoneId, index) => bus.setInRange(phoneIds[index], phoneId, true));
      await advanceSeconds(1);
      return phones;
    },
    addScriptedPeer: (peerId: string, phoneId: string) => createScriptedPeer(bus, peerId, phoneId),
    getPackets: (senderId: string, receiverId: string) =>
      getFrameBytes(senderId, receiverId)
        .map(decodeFrame)
        .flatMap((frame) => (frame.kind === 'packet' ? [frame.packet] : [])),
    /** Returns the entries of each JSON summary, which a scripted peer gets. */
    getSummaries: (senderId: string, receiverId: string) =>
      getFrameBytes(senderId, receiverId)
        .filter((bytes) => decodeFrame(bytes).kind === 'summary')
        .map((bytes) => JSON.parse(new TextDecoder().decode(bytes)).summary),
  };
}
