import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createSystemClock } from '../../adapters/createSystemClock';
import { splitFrame } from '../../core/bluetooth/chunks';
import { encodeLinkFrame } from '../../core/bluetooth/linkFrame';
import { createLinkTable } from './createLinkTable';

const PEER_ID = '0000000000000002';
const HELLO = encodeLinkFrame({ type: 'hello', identity: { peerId: PEER_ID, platform: 'ios' } });

/** The local peer id is the lower one. */
function createTable() {
  const clock = createSystemClock();
  const writeDelaysMs = new Map<string, number>();
  const closedLinkIds: string[] = [];
  const eventTypes: string[] = [];
  const table = createLinkTable({
    identity: { peerId: '0000000000000001', platform: 'android' },
    radio: {
      closeLink: (linkId) => closedLinkIds.push(linkId),
      sendChunk: (linkId) => new Promise((resolve) => setTimeout(resolve, writeDelaysMs.get(linkId))),
    },
    timers: { getSteadyMs: clock.getUnixMs, startTimeout: clock.startTimeout },
    isPeerIdle: () => true,
    emitEvent: ({ type }) => eventTypes.push(type),
  });

  /** Opens a link on which the peer's `hello` arrives at once. */
  function addLink(linkId: string, { isCentral, writeDelayMs = 0 }) {
    writeDelaysMs.set(linkId, writeDelayMs);
    table.addLink({ type: 'linkOpened', linkId, deviceId: linkId, isCentral, maxChunkBytes: 20 });
    splitFrame(HELLO, 20, 0).forEach(table.getLink(linkId).receiveChunk);
  }

  return { table, addLink, closedLinkIds, eventTypes };
}

describe('the central of a duplicate link', () => {
  it('closes the older link when its hello has been written on the newer', async () => {
    const { addLink, closedLinkIds } = createTable();
    addLink('older', { isCentral: true });

    addLink('newer', { isCentral: true });
    await advanceSeconds(1);

    expect(closedLinkIds).toEqual(['older']);
  });

  it('keeps the older link if the write of its hello times out on the newer', async () => {
    const { addLink, closedLinkIds, eventTypes } = createTable();
    addLink('older', { isCentral: true });

    addLink('newer', { isCentral: true, writeDelayMs: 60_000 });
    await advanceSeconds(30);

    expect([closedLinkIds, eventTypes]).toEqual([['newer'], ['peerFound']]);
  });
});

describe('the peripheral of a duplicate link', () => {
  it('keeps the older link if the central abandons the newer after the chunk timeout', async () => {
    const { table, addLink, closedLinkIds, eventTypes } = createTable();
    addLink('older', { isCentral: false });
    addLink('newer', { isCentral: false });

    await advanceSeconds(10.5);
    table.getLink('newer').handleDisconnection();
    await advanceSeconds(30);

    expect([closedLinkIds, eventTypes]).toEqual([[], ['peerFound']]);
  });

  it('closes the older link if both are open after 12 s', async () => {
    const { addLink, closedLinkIds } = createTable();
    addLink('older', { isCentral: false });

    addLink('newer', { isCentral: false });
    await advanceSeconds(13);

    expect(closedLinkIds).toEqual(['older']);
  });
});
