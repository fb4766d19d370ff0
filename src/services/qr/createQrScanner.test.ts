import { createScanner } from '../../../test/support/createScanner';
import { createSignedPacket } from '../../../test/support/meshPackets';
import { createPacketCodes, encodePacketCode } from '../../core/qr/packetCode';

const PAYLOAD = 'SOS1|a|Trail2|1718000000|Injured @46.56037,7.83851';

describe('a single code', () => {
  it('is saved with its text, tag and location', () => {
    const { inbox, showCodes } = createScanner();

    showCodes([PAYLOAD]);

    expect(inbox.getEntry('a')).toMatchObject({
      channel: 'qr',
      text: 'Injured',
      senderTag: 'Trail2',
      location: { lat: 46.56037, lon: 7.83851 },
    });
  });

  it('keeps its result while it stays in view', () => {
    const { showCodes, getState } = createScanner();

    showCodes([PAYLOAD], 30_000);

    expect(getState().result).toEqual({ outcome: 'saved', entryId: 'a' });
  });

  it('reaches the inbox once when another code is in view too', () => {
    const { showCodes, outcomes } = createScanner();

    showCodes([PAYLOAD, 'SOS1|c||0|Lost'], 30_000);

    expect(outcomes).toEqual(['created', 'created']);
  });

  it('is already in the inbox when it returns into view', () => {
    const { showCodes, getState } = createScanner();
    showCodes([PAYLOAD]);
    jest.advanceTimersByTime(5000);

    showCodes([PAYLOAD]);

    expect(getState().result).toEqual({ outcome: 'already-in-inbox', entryId: 'a' });
  });

  it('restores its deleted entry', () => {
    const { inbox, qrScanner, showCodes } = createScanner();
    showCodes([PAYLOAD]);
    inbox.deleteEntry('a');
    qrScanner.resetState();

    showCodes([PAYLOAD]);

    expect(inbox.store.getState().unreadCount).toBe(1);
  });

  it('is recognised as a message of this phone', () => {
    const { inbox, showCodes, getState } = createScanner();
    inbox.addOwnId('a');

    showCodes([PAYLOAD]);

    expect(getState().result).toEqual({ outcome: 'own-message' });
  });

  it('stays dismissed while it is in view', () => {
    const { qrScanner, showCodes, getState } = createScanner();
    showCodes(['Hello']);

    qrScanner.dismissResult();
    showCodes(['Hello'], 10_000);

    expect(getState().result).toBeNull();
  });
});

describe('foreign content', () => {
  it('is shown as sanitised text with its line breaks', () => {
    const { showCodes, getState } = createScanner();

    showCodes(['Menu\r\n\u202Etel:123']);

    expect(getState().result).toEqual({ outcome: 'plain-text', text: 'Menu\ntel:123' });
  });

  it.each(['Hello', 'SOS1|a|broken', 'SOS1P|b|1/1|SOS1|other-id||0|Lost'])('is not saved: %s', (content) => {
    const { showCodes, outcomes } = createScanner();

    showCodes([content]);

    expect(outcomes).toEqual([]);
  });
});

it('lists a scanned message when the disk is full', () => {
  const { hardware, inbox, showCodes } = createScanner();
  hardware.device.setState({ isDiskFull: true });

  showCodes([PAYLOAD]);

  expect(inbox.getEntry('a')).toMatchObject({ text: 'Injured' });
});

describe('a packet code', () => {
  const FIRST = createSignedPacket({ lat: 1, lon: 2, fixAgeSeconds: 0 });
  const SECOND = createSignedPacket({ sequence: 2, lat: 3, lon: 4, fixAgeSeconds: 0 });
  const SAFE = createSignedPacket({ sequence: 3, text: 'Safe' });
  const UNSIGNED_CODE = `SOS1|${FIRST.id}|Trail2|1718000000|Injured`;

  function scanPackets(...packets) {
    const scanner = createScanner();
    scanner.showCodes(packets.map(encodePacketCode));
    return { ...scanner, getEntry: () => scanner.inbox.getEntry(FIRST.id) };
  }

  it('makes a signed entry with the real age', () => {
    const scannedAtSteadyMs = Date.now();

    expect(scanPackets({ ...FIRST, ageSeconds: 3 * 3600 }).getEntry()).toMatchObject({
      channel: 'qr',
      sequence: 1,
      startedAtSteadyMs: scannedAtSteadyMs - 3 * 3_600_000,
    });
  });

  it('is stored but not offered to peers', () => {
    expect(scanPackets(FIRST).relay.getPacket(FIRST.id).isOffered).toBe(false);
  });

  it('does not replace a newer revision', () => {
    expect(scanPackets(SECOND, FIRST).getEntry().location.lat).toBe(3);
  });

  it('closes the entry with "Safe"', () => {
    expect(scanPackets(FIRST, SAFE).getEntry()).toMatchObject({ kind: 'safe', sequence: 3 });
  });

  it('is not saved if its signature is invalid', () => {
    expect(scanPackets({ ...FIRST, text: 'Safe' }).getEntry()).toBeUndefined();
  });

  it('is assembled from its parts', () => {
    const { inbox, showCodes } = createScanner();
    const packet = createSignedPacket({ text: '遭'.repeat(140) });

    showCodes(createPacketCodes(packet).map(({ content }) => content));

    expect(inbox.getEntry(packet.id).text).toBe(packet.text);
  });

  it('makes one result together with the payload in its carousel', () => {
    const { qrScanner, showCodes } = createScanner();
    const results = [];
    qrScanner.store.subscribe(({ result }) => results.push(result));

    for (const ageSeconds of [0, 4, 8]) {
      showCodes([UNSIGNED_CODE], 2000);
      showCodes([encodePacketCode({ ...FIRST, ageSeconds })], 2000);
    }

    expect(results).toEqual([{ outcome: 'saved', entryId: FIRST.id }]);
  });

  it('takes precedence when a payload restores its deleted entry', () => {
    const { getEntry, inbox, showCodes } = scanPackets(SAFE);
    inbox.deleteEntry(FIRST.id);
    jest.advanceTimersByTime(10_000);

    showCodes([UNSIGNED_CODE]);

    expect(getEntry()).toMatchObject({ kind: 'safe', sequence: 3 });
  });
});
