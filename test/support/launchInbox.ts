import { createServices } from '../../src/services/createServices';
import { createIncomingMessage } from './createIncomingMessage';
import { createTestHardware } from './createTestHardware';

export function launchInbox(hardware = createTestHardware()) {
  const services = createServices(hardware.createPorts());
  const getEntries = () => services.inbox.store.getState().entries;
  return {
    ...services,
    hardware,
    getEntries,
    getIds: () => getEntries().map(({ id }) => id),
    receiveMessage: (fields = {}, options = {}) =>
      services.inbox.receiveMessage(createIncomingMessage(fields), options),
    relaunchInbox: () => launchInbox(hardware),
  };
}
