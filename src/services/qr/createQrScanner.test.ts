import { createTestHardware } from '../../../test/support/createTestHardware';
import { createSignedPacket } from '../../../test/support/meshPackets';
import { createNumberedCodes } from '../../core/qr/maker';
import { createPacketCodes, encodePacketCode } from '../../core/qr/packetCode';
import { createServices } from '../createServices';

const PAYLOAD = 'SOS1|a|Trail2|1718000000|Injured @46.56037,7.83851';
const FIRST_PART = 'SOS1P|b|1/2|SOS1|b|Tent7|17180';
const SECOND_PART = 'SOS1P|b|2/2|00000|Lost';

function createScanner() {
  const hardware = createTestHardware();
  const services = createServices(hardware.createPorts());
  const { qrScanner } = services;
  const outcomes = [];
  services.inbox.subscribeToDecisions(({ outcome }) => outcomes.push(outcome));

  function showCodes(contents, durationMs = 500) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
      contents.forEach((content) => qrScanner.handleScan(content));
      jest.advanceTimersByTime(500);
    }
  }

  return { ...services, hardware, qrScanner, outcomes, showCodes, getState: qrScanner.store.getState };
}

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

describe('a maker text in parts', () => {
  const TEXT = '登山道 から\n'.repeat(60).trim();
  const CONTENTS = createNumberedCodes(TEXT).map(({ content }) => content);

  it('shows progress after the first part', () => {
    const { showCodes, getState } = createScanner();

    showCodes([CONTENTS[1]]);

    expect(getState()).toMatchObject({ result: null, progress: { partCount: 4, scannedPartNumbers: [2] } });
  });

  it('shows the whole text after the last part', () => {
    const { showCodes, getState } = createScanner();

    showCodes([...CONTENTS].reverse());

    expect(getState()).toEqual({ progress: null, result: { outcome: 'plain-text', text: TEXT } });
  });

  it('keeps its progress while only one part of the carousel decodes', () => {
    const { showCodes, getState } = createScanner();

    for (let cycleIndex = 0; cycleIndex < 3; cycleIndex += 1) {
      showCodes([CONTENTS[0]], 2000);
      showCodes([], 2000);
    }

    expect(getState()).toMatchObject({ result: null, progress: { scannedPartNumbers: [1] } });
  });

  it('is assembled from static codes that each stay in view', () => {
    const { showCodes, getState } = createScanner();

    for (const content of CONTENTS) showCodes([content], 6000);

    expect(getState()).toEqual({ progress: null, result: { outcome: 'plain-text', text: TEXT } });
  });

  it('is not confused with a static text of the size of a part that starts with a fraction', () => {
    const { showCodes, getState } = createScanner();
    const text = `1/2 ${'a'.repeat(200)}`;

    showCodes([text], 4500);

    expect(getState()).toEqual({ progress: null, result: { outcome: 'plain-text', text } });
  });

  it('is not confused with a short text that starts with a fraction', () => {
    const { showCodes, getState } = createScanner();

    showCodes(['1/2 price']);

    expect(getState().result).toEqual({ outcome: 'plain-text', text: '1/2 price' });
  });

  it('is not confused with a text above the size of a part that starts with a fraction', () => {
    const { showCodes, getState } = createScanner();
    const text = `1/2 ${'a'.repeat(297)}`;

    showCodes([text]);

    expect(getState().result).toEqual({ outcome: 'plain-text', text });
  });
});

describe('parts', () => {
  it('publish their progress once', () => {
    const { qrScanner, showCodes } = createScanner();
    const updates = [];
    qrScanner.store.subscribe(({ progress }) => updates.push(progress));

    showCodes([SECOND_PART], 2000);

    expect(updates).toEqual([{ seriesId: 'b', partCount: 2, scannedPartNumbers: [2] }]);
  });

  it('stay saved while the carousel loops', () => {
    const { showCodes, getState } = createScanner();

    for (const part of [SECOND_PART, FIRST_PART, SECOND_PART, FIRST_PART, SECOND_PART])
      showCodes([part], 2000);

    expect(getState()).toEqual({ progress: null, result: { outcome: 'saved', entryId: 'b' } });
  });

  it('lose their progress after 60 s', () => {
    const { showCodes, getState } = createScanner();
    showCodes([FIRST_PART]);

    jest.advanceTimersByTime(60_000);

    expect(getState().progress).toBeNull();
  });

  it('are discarded by resetState', () => {
    const { qrScanner, showCodes, getState } = createScanner();
    showCodes([FIRST_PART]);

    qrScanner.resetState();
    showCodes([SECOND_PART]);

    expect(getState().progress.scannedPartNumbers).toEqual([2]);
  });
});
