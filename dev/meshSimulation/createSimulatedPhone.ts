import type { SqlJsStatic } from 'sql.js';
import { verifyPacket as verifySignedPacket } from '../../src/core/mesh/signature';
import type { Ports } from '../../src/ports/Ports';
import { createBroadcastService } from '../../src/services/broadcast/createBroadcastService';
import { createForwardingService } from '../../src/services/broadcast/createForwardingService';
import { createErrorReporter } from '../../src/services/feedback/createErrorReporter';
import { createToastService } from '../../src/services/feedback/createToastService';
import { createInboxService } from '../../src/services/inbox/createInboxService';
import { createIncidentService } from '../../src/services/incident/createIncidentService';
import { createLocationService } from '../../src/services/location/createLocationService';
import { createRelay } from '../../src/services/relay/createRelay';
import type { MeshNode } from '../../src/services/relay/MeshRelay';
import { createReplyLog } from '../../src/services/replies/createReplyLog';
import { createReplyService } from '../../src/services/replies/createReplyService';
import type { Services } from '../../src/services/Services';
import { createLocalizationService } from '../../src/services/settings/createLocalizationService';
import { createSettingsService } from '../../src/services/settings/createSettingsService';
import { createDisplayService } from '../../src/services/system/createDisplayService';
import { createPermissionService } from '../../src/services/system/createPermissionService';
import { createSteadyClock } from '../../src/services/time/createSteadyClock';
import { openStorage } from '../../src/storage/openStorage';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createSimulatedPorts, prepareSimulatedApp } from './simulatedApp';

export interface SimulatedPhone extends Pick<
  Services,
  | 'broadcast'
  | 'database'
  | 'forwarding'
  | 'inbox'
  | 'incident'
  | 'location'
  | 'relay'
  | 'replies'
  | 'settings'
  | 'steadyClock'
> {
  device: FakeDevice;
  node: MeshNode;
  closeDatabase: () => void;
}

/** Runs the relay, and the services that use it, directly on `meshTransport`. The notice is acknowledged. */
export function createSimulatedPhone(
  sqlJs: SqlJsStatic,
  { clock, meshTransport, randomSource }: Pick<Ports, 'clock' | 'meshTransport' | 'randomSource'>,
  { verifyPacket = verifySignedPacket, file = new sqlJs.Database() } = {},
): SimulatedPhone {
  const device = createFakeDevice();
  const ports = createSimulatedPorts({ sqlJs, file, device }, clock);
  const { appLifecycle, battery, bootClock, locationSource, logger } = ports;
  const { database } = openStorage(ports.databaseProvider, logger);
  const steadyClock = createSteadyClock({ appLifecycle, bootClock, clock, database, logger });
  const { t } = createLocalizationService(ports);
  const errorReporter = createErrorReporter({ logger, toasts: createToastService(ports), t });
  const display = createDisplayService(ports);
  const permissions = createPermissionService(ports);
  const settings = createSettingsService({ clock, database, errorReporter });
  prepareSimulatedApp({ database, settings });

  const location = createLocationService({
    appLifecycle,
    clock,
    errorReporter,
    locationSource,
    permissions,
    steadyClock,
    t,
  });
  const inbox = createInboxService({ clock, database, errorReporter, location, steadyClock });
  const replyLog = createReplyLog({ clock, database, errorReporter, steadyClock });
  const { node, relay } = createRelay({
    clock,
    database,
    errorReporter,
    inbox,
    meshTransport,
    randomSource,
    replyLog,
    steadyClock,
    verifyPacket,
  });
  const incident = createIncidentService({
    battery,
    clock,
    database,
    errorReporter,
    inbox,
    location,
    permissions,
    randomSource,
    relay,
    replyLog,
    settings,
    steadyClock,
  });
  meshTransport.subscribe(node.handleTransportEvent);

  return {
    broadcast: createBroadcastService({ clock, display, incident, relay, settings, steadyClock }),
    database,
    device,
    forwarding: createForwardingService({ clock, display, inbox, relay, settings, steadyClock }),
    inbox,
    incident,
    location,
    node,
    relay,
    replies: createReplyService({
      clock,
      errorReporter,
      incident,
      randomSource,
      relay,
      replyLog,
      settings,
      steadyClock,
    }),
    settings,
    steadyClock,
    closeDatabase: () => file.close(),
  };
}
