import fc from 'fast-check';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createTestHardware } from '../../../test/support/createTestHardware';
import { readInboxEntries } from '../../storage/inboxRepository';
import { createBaseServices } from '../createBaseServices';

function createInbox(hardware = createTestHardware()) {
  const { inbox } = createBaseServices(hardware.createPorts());
  inbox.loadNextPage();
  return { inbox, hardware, getIds: () => inbox.store.getState().entries.map((entry) => entry.id) };
}

describe('receiveMessage', () => {
  it('counts a new entry as unread', () => {
    const { inbox } = createInbox();

    inbox.receiveMessage(createIncomingMessage());

    expect(inbox.store.getState().unreadCount).toBe(1);
  });

  it('keeps an entry across a restart', () => {
    const { inbox, hardware } = createInbox();
    inbox.receiveMessage(createIncomingMessage({ id: 'first' }));

    expect(createInbox(hardware).getIds()).toEqual(['first']);
  });

  it('stores SQL syntax as text', () => {
    const { inbox } = createInbox();

    inbox.receiveMessage(createIncomingMessage({ id: 'first', text: "'); DROP TABLE InboxMessage; --" }));

    expect(inbox.getEntry('first')?.text).toBe("'); DROP TABLE InboxMessage; --");
  });

  it('accepts a message again after its transaction failed', () => {
    const { inbox } = createInbox();
    const failWrite = () => {
      throw new Error('disk I/O error');
    };
    expect(() => inbox.receiveMessage(createIncomingMessage(), failWrite)).toThrow('disk I/O error');

    expect(inbox.receiveMessage(createIncomingMessage()).outcome).toBe('created');
  });
});

describe('entries', () => {
  it('lists entries that need help before newer safe ones', () => {
    const { inbox, getIds } = createInbox();

    inbox.receiveMessage(createIncomingMessage({ id: 'injured' }));
    inbox.receiveMessage(createIncomingMessage({ id: 'safe', text: 'Safe' }));

    expect(getIds()).toEqual(['injured', 'safe']);
  });

  it('orders by arrival when the clock moves backwards', () => {
    const { inbox, getIds } = createInbox();

    inbox.receiveMessage(createIncomingMessage({ id: 'first' }));
    jest.setSystemTime(new Date('2020-01-01'));
    inbox.receiveMessage(createIncomingMessage({ id: 'second' }));

    expect(getIds()).toEqual(['second', 'first']);
  });

  it('loads 30 more entries with each page', () => {
    const { inbox, getIds } = createInbox();
    for (let index = 0; index < 70; index += 1)
      inbox.receiveMessage(createIncomingMessage({ id: `id-${index}` }));

    inbox.loadNextPage();

    expect(getIds()).toHaveLength(60);
  });
});

describe('deleteEntry', () => {
  function createInboxWithDeletedEntry() {
    const context = createInbox();
    context.inbox.receiveMessage(createIncomingMessage({ id: 'first', sequence: 1 }));
    context.inbox.deleteEntry('first');
    return context;
  }

  it('can be undone', () => {
    const { inbox, getIds } = createInboxWithDeletedEntry();

    inbox.restoreEntry('first');

    expect(getIds()).toEqual(['first']);
  });

  it('erases the row when the undo period ends', () => {
    const { inbox } = createInboxWithDeletedEntry();

    jest.advanceTimersByTime(6000);

    expect(inbox.getEntry('first')).toBeUndefined();
  });

  it('is not reversed by a mesh repeat', () => {
    const { inbox, getIds } = createInboxWithDeletedEntry();
    jest.advanceTimersByTime(6000);

    inbox.receiveMessage(createIncomingMessage({ id: 'first', sequence: 2 }));

    expect(getIds()).toEqual([]);
  });

  it.each([0, 6000])('is reversed by a scan after %i ms', (delayMs) => {
    const { inbox, getIds } = createInboxWithDeletedEntry();
    jest.advanceTimersByTime(delayMs);

    inbox.receiveMessage(createIncomingMessage({ id: 'first', channel: 'qr' }));

    expect(getIds()).toEqual(['first']);
  });

  it('accepts the id again a day after it was last seen', () => {
    const { inbox, getIds } = createInboxWithDeletedEntry();
    jest.advanceTimersByTime(25 * 3_600_000);

    inbox.receiveMessage(createIncomingMessage({ id: 'first' }));

    expect(getIds()).toEqual(['first']);
  });
});

describe('openList', () => {
  it('keeps the pages while another list is open', () => {
    const { inbox, getIds } = createInbox();
    inbox.receiveMessage(createIncomingMessage({ id: 'first' }));
    inbox.openList();

    inbox.openList()();

    expect(getIds()).toEqual(['first']);
  });

  it('unloads the pages when the last list closes', () => {
    const { inbox, getIds } = createInbox();
    inbox.receiveMessage(createIncomingMessage({ id: 'first' }));

    inbox.openList()();

    expect(getIds()).toEqual([]);
  });
});

it('keeps the loaded page equal to the start of the stored list through any writes', () => {
  const write = fc.tuple(fc.constantFrom('receive', 'markSafe', 'markRead', 'delete', 'restore'), fc.nat(44));

  fc.assert(
    fc.property(fc.array(write, { minLength: 30 }), (writes) => {
      const { database, inbox } = createBaseServices(createTestHardware().createPorts());
      for (let index = 0; index < 35; index++)
        inbox.receiveMessage(createIncomingMessage({ id: `id-${index}` }));
      inbox.openList();
      const operations = {
        receive: (id, sequence) => inbox.receiveMessage(createIncomingMessage({ id, sequence })),
        markSafe: (id, sequence) =>
          inbox.receiveMessage(createIncomingMessage({ id, sequence, text: 'Safe' })),
        markRead: inbox.markRead,
        delete: inbox.deleteEntry,
        restore: inbox.restoreEntry,
      };

      writes.forEach(([operation, idIndex], writeIndex) =>
        operations[operation](`id-${idIndex}`, writeIndex + 1),
      );

      expect(inbox.store.getState().entries).toEqual(readInboxEntries(database, 30));
    }),
    { seed: 1, numRuns: 20 },
  );
});
