import { createServices } from '../../src/services/createServices';
import { eraseAllData } from '../../src/services/settings/eraseAllData';
import { advanceSeconds } from '../support/advanceSeconds';
import { createIncomingMessage } from '../support/createIncomingMessage';
import { createTestHardware } from '../support/createTestHardware';
import { createTestPhone } from '../support/createTestPhone';
import { createMeshNetwork } from '../support/meshNetwork';
import { createPacket } from '../support/meshPackets';

/** Returns the services, and the connection to their file, whose methods a test can replace. */
function launchWithConnection() {
  const ports = createTestHardware().createPorts();
  const connection = ports.databaseProvider.openFileDatabase();
  const databaseProvider = { ...ports.databaseProvider, openFileDatabase: () => connection };
  return { connection, services: createServices({ ...ports, databaseProvider }) };
}

describe('eraseAllData', () => {
  it('relays no earlier packet once the mesh runs again', async () => {
    const network = createMeshNetwork();
    const phone = await network.addPhone('B');
    network.addScriptedPeer('A', 'B').sendPacket(createPacket());
    await advanceSeconds(2);

    eraseAllData(phone);
    phone.settings.acknowledgeNotice();
    await advanceSeconds(5);
    network.addScriptedPeer('C', 'B').sendSummary([]);
    await advanceSeconds(2);

    expect(phone.getMeshState().peerCount).toBe(2);
    expect(network.getPackets('B', 'C')).toEqual([]);
  });

  it('discards the packets that wait for verification if a failed VACUUM leaves the mesh running', async () => {
    const network = createMeshNetwork();
    const phone = await network.addPhone('B');
    const peer = network.addScriptedPeer('A', 'B');
    await advanceSeconds(1);
    for (const id of ['message-1', 'message-2', 'message-3']) peer.sendPacket(createPacket({ id }));
    await jest.advanceTimersToNextTimerAsync();
    expect(phone.getEntries()).toHaveLength(1);
    const execute = (sql) => {
      if (sql === 'VACUUM') throw new Error('database or disk is full');
      phone.database.execute(sql);
    };

    eraseAllData({ ...phone, database: { ...phone.database, execute } });
    await advanceSeconds(1);

    expect(phone.getEntries()).toEqual([]);
  });

  it('discards a reply whose write failed, so that a later transaction does not write it', () => {
    const { device, services } = createTestPhone();
    device.setState({ isDiskFull: true });
    services.replies.sendReply('message-1', 'coming');
    device.setState({ isDiskFull: false });

    eraseAllData(services);
    services.incident.openIncident();

    expect(services.database.getRows('SELECT id FROM Reply')).toEqual([]);
  });

  it('discards a deleted entry whose deletion could still be undone', () => {
    const { services } = createTestPhone();
    services.inbox.receiveMessage(createIncomingMessage({ id: 'message-1' }));
    services.inbox.deleteEntry('message-1');

    eraseAllData(services);
    services.inbox.undoDeletions();

    expect(services.inbox.store.getState().entries).toEqual([]);
  });

  it('returns "incomplete" if a failover leaves the rows in the file', () => {
    const { connection, services } = launchWithConnection();
    connection.getRows = () => {
      throw new Error('disk I/O error');
    };

    expect(eraseAllData(services)).toBe('incomplete');
  });

  it('returns "incomplete" if the write-ahead log cannot be truncated', () => {
    const { connection, services } = launchWithConnection();
    const { getRows } = connection;
    connection.getRows = (sql, parameters) =>
      sql.includes('wal_checkpoint') ? [{ busy: 1 }] : getRows(sql, parameters);

    expect(eraseAllData(services)).toBe('incomplete');
  });
});

it('leaves no text of a deleted inbox entry in the bytes of the database file', () => {
  const { hardware, services } = createTestPhone();
  services.inbox.receiveMessage(createIncomingMessage({ id: 'message-1', text: 'Deleted text' }));
  services.inbox.receiveMessage(createIncomingMessage({ id: 'message-2', text: 'Retained text' }));

  services.inbox.deleteEntry('message-1');

  const bytes = Buffer.from(hardware.databaseFile.export());
  expect([bytes.includes('Deleted text'), bytes.includes('Retained text')]).toEqual([false, true]);
});
