import fc from 'fast-check';
import { launchInbox } from '../../../test/support/launchInbox';
import { createSignedPacket } from '../../../test/support/meshPackets';
import { convertToMessage } from '../../core/mesh/packetMessage';
import { DAY_MS, MINUTE_MS } from '../../core/time';

const LOCATION = { lat: 46.56037, lon: 7.83851, accuracyMeters: 8, locatedAtSteadyMs: 500 };

describe('receiveMessage', () => {
  it('counts a new entry as unread and unreported', () => {
    const { inbox, receiveMessage } = launchInbox();

    receiveMessage();

    expect(inbox.store.getState()).toMatchObject({ unreadCount: 1, unreportedCount: 1 });
  });

  it('stores SQL syntax as text', () => {
    const { receiveMessage, relaunchInbox } = launchInbox();

    receiveMessage({ text: "'); DROP TABLE InboxMessage; --" });

    expect(relaunchInbox().getEntries()).toMatchObject([{ text: "'); DROP TABLE InboxMessage; --" }]);
  });

  it('keeps the age of an entry when a wall clock error of 400 days is corrected', () => {
    const { getEntries, hardware, receiveMessage, steadyClock } = launchInbox();
    hardware.device.setState({ wallClockOffsetMs: -400 * DAY_MS });
    receiveMessage();

    hardware.device.setState({ wallClockOffsetMs: 0 });
    jest.advanceTimersByTime(MINUTE_MS);

    expect(steadyClock.getSteadyMs() - getEntries()[0].receivedAtSteadyMs).toBe(MINUTE_MS);
  });
});

describe('a full disk', () => {
  function receiveOnFullDisk() {
    const phone = launchInbox();
    phone.hardware.device.setState({ isDiskFull: true });
    phone.receiveMessage();
    return phone;
  }

  it('lists the entry from memory', () => {
    expect(receiveOnFullDisk().inbox.getEntry('message-1')).toMatchObject({ text: 'Injured' });
  });

  it('shows one error toast for consecutive failures', () => {
    const { receiveMessage, toasts } = receiveOnFullDisk();
    const firstToast = toasts.store.getState().toast;

    receiveMessage({ id: 'second' });

    expect(firstToast.tone).toBe('error');
    expect(toasts.store.getState().toast).toBe(firstToast);
  });

  it('writes the entry within a minute after space is freed', () => {
    const { hardware, relaunchInbox } = receiveOnFullDisk();
    jest.advanceTimersByTime(5 * MINUTE_MS);

    hardware.device.setState({ isDiskFull: false });
    jest.advanceTimersByTime(MINUTE_MS);

    expect(relaunchInbox().getIds()).toEqual(['message-1']);
  });
});

describe('recordPacketCopy', () => {
  function recordCopy(hops, fixAgeMs = 0) {
    const { inbox, location } = launchInbox();
    const packet = createSignedPacket({ hops });
    location.store.setState({ fix: { ...LOCATION, measuredAtSteadyMs: Date.now() - fixAgeMs } });
    inbox.receiveMessage(convertToMessage(packet, Date.now()));
    inbox.recordPacketCopy(packet);
    return inbox.getEntry(packet.id).directContact;
  }

  it('stores the time and the own location for a signed copy with hops 0', () => {
    expect(recordCopy(0)).toEqual({
      contactAtSteadyMs: Date.now(),
      receiverLocation: { ...LOCATION, locatedAtSteadyMs: Date.now() },
    });
  });

  it('stores no own location from a stale fix', () => {
    expect(recordCopy(0, 10 * MINUTE_MS).receiverLocation).toBeNull();
  });

  it('stores no contact for a relayed copy', () => {
    expect(recordCopy(1)).toBeNull();
  });
});

describe('deleteEntry', () => {
  function deleteFirstEntry() {
    const phone = launchInbox();
    phone.receiveMessage({ id: 'first', sequence: 1 });
    phone.inbox.deleteEntry('first');
    return phone;
  }

  it('is undone for two consecutive deletions', () => {
    const { getIds, inbox, receiveMessage } = deleteFirstEntry();
    receiveMessage({ id: 'second' });
    inbox.deleteEntry('second');

    inbox.undoDeletions();

    expect(getIds()).toEqual(['second', 'first']);
  });

  it('is undone with a revision that arrived meanwhile', () => {
    const { getEntries, inbox, receiveMessage } = deleteFirstEntry();
    receiveMessage({ id: 'first', sequence: 2, text: 'Safe' });

    inbox.undoDeletions();

    expect(getEntries()).toMatchObject([{ kind: 'safe' }]);
  });

  it('cannot be undone after the toast', () => {
    const { getIds, inbox } = deleteFirstEntry();
    jest.advanceTimersByTime(6000);

    inbox.undoDeletions();

    expect(getIds()).toEqual([]);
  });

  it('is not reversed by a mesh revision after a restart', () => {
    expect(deleteFirstEntry().relaunchInbox().receiveMessage({ id: 'first', sequence: 2 }).outcome).toBe(
      'deleted',
    );
  });

  it.each([0, 6000])('is reversed by a scan after %i ms', (delayMs) => {
    const { receiveMessage, relaunchInbox } = deleteFirstEntry();
    jest.advanceTimersByTime(delayMs);

    receiveMessage({ id: 'first', channel: 'qr' });

    expect(relaunchInbox().getIds()).toEqual(['first']);
  });

  it('accepts the id again 73 h after it was last seen', () => {
    const { relaunchInbox } = deleteFirstEntry();
    jest.setSystemTime(Date.now() + 73 * 60 * MINUTE_MS);

    expect(relaunchInbox().receiveMessage({ id: 'first' }).outcome).toBe('created');
  });
});

describe('a launch with 150 entries', () => {
  function relaunchWithEntries() {
    const { receiveMessage, relaunchInbox } = launchInbox();
    for (let index = 0; index < 150; index++) receiveMessage({ id: `id-${index}` });
    return relaunchInbox();
  }

  it('reads the newest 20 at once and the rest in a later turn', () => {
    const { getIds } = relaunchWithEntries();
    const countAtLaunch = getIds().length;

    jest.advanceTimersByTime(1);

    expect([countAtLaunch, getIds().length]).toEqual([20, 150]);
  });

  it('finds an entry that has not been read yet for its revision', () => {
    expect(relaunchWithEntries().receiveMessage({ id: 'id-0', sequence: 1 }).outcome).toBe('updated');
  });
});

it('has the same entries after a restart, whatever was written', () => {
  const write = fc.tuple(
    fc.constantFrom('receiveMessage', 'close', 'read', 'report', 'delete', 'undo'),
    fc.nat(5),
  );
  const sortById = (entries) => [...entries].sort((first, second) => first.id.localeCompare(second.id));

  fc.assert(
    fc.property(fc.array(write, { minLength: 30 }), (writes) => {
      const { getEntries, inbox, receiveMessage, relaunchInbox } = launchInbox();
      const details = { personCount: 3, conditions: ['trapped'], floor: -1 };
      const operations = {
        receiveMessage: (id, sequence) =>
          receiveMessage({ id, sequence, details, batteryPercent: 9, location: LOCATION }),
        close: (id, sequence) => receiveMessage({ id, sequence, text: 'Safe' }),
        read: inbox.markRead,
        report: (id) => inbox.setProgress([id], 'reported'),
        delete: inbox.deleteEntry,
        undo: inbox.undoDeletions,
      };

      writes.forEach(([name, idIndex], writeIndex) => operations[name](`id-${idIndex}`, writeIndex + 1));

      expect(sortById(relaunchInbox().getEntries())).toEqual(sortById(getEntries()));
    }),
    { seed: 1, numRuns: 15 },
  );
});
