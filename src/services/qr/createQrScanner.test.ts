import { createTestHardware } from '../../../test/support/createTestHardware';
import { writeSentMessage } from '../../storage/sentMessageRepository';
import { createBaseServices } from '../createBaseServices';
import { createQrServices } from './createQrServices';

const PAYLOAD = 'SOS1|a|Trail2|1718000000|Injured @46.56037,7.83851';
const FIRST_PART = 'SOS1P|b|1/2|SOS1|b|Tent7|17180';
const SECOND_PART = 'SOS1P|b|2/2|00000|Lost';

function createScanner() {
  const hardware = createTestHardware();
  const base = createBaseServices(hardware.createPorts());
  const { qrScanner } = createQrServices(base);
  const outcomes = [];
  base.inbox.subscribeToDecisions(({ outcome }) => outcomes.push(outcome));

  function showCodes(contents, durationMs = 500) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
      contents.forEach((content) => qrScanner.handleScan(content));
      jest.advanceTimersByTime(500);
    }
  }

  return { ...base, hardware, qrScanner, outcomes, showCodes, getState: qrScanner.store.getState };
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
    qrScanner.resetScanner();

    showCodes([PAYLOAD]);

    expect(inbox.store.getState().unreadCount).toBe(1);
  });

  it('is recognised as a message of this phone', () => {
    const { database, showCodes, getState } = createScanner();
    writeSentMessage(database, { id: 'a', text: 'Injured', channel: 'qr', sentAt: 0, status: 'sent' });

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

describe('a full disk', () => {
  it('still yields the message', () => {
    const { hardware, showCodes, getState } = createScanner();
    hardware.device.setState({ isDiskFull: true });

    showCodes([PAYLOAD]);

    expect(getState().result).toMatchObject({ outcome: 'save-failed', message: { text: 'Injured' } });
  });

  it('is retried while the code stays in view', () => {
    const { hardware, showCodes, getState } = createScanner();
    hardware.device.setState({ isDiskFull: true });
    showCodes([PAYLOAD]);
    hardware.device.setState({ isDiskFull: false });

    showCodes([PAYLOAD], 5000);

    expect(getState().result).toEqual({ outcome: 'saved', entryId: 'a' });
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

  it('are discarded by resetScanner', () => {
    const { qrScanner, showCodes, getState } = createScanner();
    showCodes([FIRST_PART]);

    qrScanner.resetScanner();
    showCodes([SECOND_PART]);

    expect(getState().progress.scannedPartNumbers).toEqual([2]);
  });
});
