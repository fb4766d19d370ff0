import { prepareSigning } from '../core/mesh/ed25519';
import { verifyPacket } from '../core/mesh/signature';
import { SECOND_MS } from '../core/time';
import type { Ports } from '../ports/Ports';
import { openStorage } from '../storage/openStorage';
import { createAcousticListener } from './acoustic/createAcousticListener';
import { createAcousticSender } from './acoustic/createAcousticSender';
import { createBeaconService } from './beacon/createBeaconService';
import { createBillingService } from './billing/createBillingService';
import { createBroadcastService } from './broadcast/createBroadcastService';
import { createForwardingService } from './broadcast/createForwardingService';
import { createCountryService } from './country/createCountryService';
import { createErrorReporter } from './feedback/createErrorReporter';
import { createFeedbackService } from './feedback/createFeedbackService';
import { createToastService } from './feedback/createToastService';
import { createAlertService } from './inbox/createAlertService';
import { createInboxService } from './inbox/createInboxService';
import { createIncidentService } from './incident/createIncidentService';
import { createLocationService } from './location/createLocationService';
import { createMeshService } from './mesh/createMeshService';
import { createMeshTransports } from './mesh/createMeshTransports';
import { createQrScanner } from './qr/createQrScanner';
import { createSavedQrCodeService } from './qr/createSavedQrCodeService';
import { createSetupService } from './readiness/createSetupService';
import { createRelay } from './relay/createRelay';
import { createReplyLog } from './replies/createReplyLog';
import { createReplyService } from './replies/createReplyService';
import { createQrCarousel } from './sending/createQrCarousel';
import { createSender } from './sending/createSender';
import type { Services } from './Services';
import { createLocalizationService } from './settings/createLocalizationService';
import { createSettingsService } from './settings/createSettingsService';
import { createAudioService } from './signals/createAudioService';
import { createBatteryService } from './signals/createBatteryService';
import { createLightService } from './signals/createLightService';
import { createMarqueeService } from './signals/createMarqueeService';
import { createPresetService } from './signals/createPresetService';
import { createSoundService } from './signals/createSoundService';
import { createToolSettingsService } from './signals/createToolSettingsService';
import { createTorchService } from './signals/createTorchService';
import { createBackgroundTimerService } from './system/createBackgroundTimerService';
import { createDisplayService } from './system/createDisplayService';
import { createPermissionService } from './system/createPermissionService';
import { createSteadyClock } from './time/createSteadyClock';

/** The composition root: creates each service after its dependencies. */
export function createServices(ports: Ports): Services {
  const {
    appLifecycle,
    bootClock,
    clock,
    haptics,
    locationSource,
    logger,
    platform,
    randomSource,
    screenReader,
  } = ports;

  const storage = openStorage(ports.databaseProvider, logger);
  const { database } = storage;
  const steadyClock = createSteadyClock({ appLifecycle, bootClock, clock, database, logger });
  const localization = createLocalizationService(ports);
  const { t } = localization;
  const toasts = createToastService(ports);
  const errorReporter = createErrorReporter({ logger, toasts, t });
  const feedback = createFeedbackService({ errorReporter, haptics, screenReader });
  const display = createDisplayService(ports);
  const backgroundTimers = createBackgroundTimerService({
    backgroundTimers: ports.backgroundTimers,
    errorReporter,
  });
  const permissions = createPermissionService(ports);
  const settings = createSettingsService({ clock, database, errorReporter });
  // Deferred, because the statement that failed may be part of a transaction.
  storage.subscribeToFailover(() => clock.startTimeout(errorReporter.reportFailover, 0));

  const audio = createAudioService({ backgroundTimers, database, display, ports });
  const torch = createTorchService({ permissions, ports, t, toasts });
  const sound = createSoundService({ audio, feedback, ports, t });
  const light = createLightService({ display, ports, t, torch });
  const battery = createBatteryService(ports);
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
  // The transports and the relay refer to each other. No peer exists before `mesh` starts a transport.
  const isPeerIdle = (peerId: string): boolean => node.isPeerIdle(peerId);
  const transports = createMeshTransports({
    appLifecycle,
    bluetoothRadio: ports.bluetoothRadio,
    clock,
    isPeerIdle,
    meshTransport: ports.meshTransport,
    platform,
    randomSource,
    steadyClock,
    t,
  });
  const { node, relay } = createRelay({
    clock,
    database,
    errorReporter,
    inbox,
    meshTransport: transports.composite,
    randomSource,
    replyLog,
    steadyClock,
    verifyPacket,
  });

  // After the launch and before the first SOS, so that neither waits for it.
  clock.startTimeout(prepareSigning, SECOND_MS);
  const incident = createIncidentService({
    battery: ports.battery,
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
  const broadcast = createBroadcastService({ clock, display, incident, relay, settings, steadyClock });
  const forwarding = createForwardingService({ clock, display, inbox, relay, settings, steadyClock });
  const replies = createReplyService({
    clock,
    errorReporter,
    incident,
    randomSource,
    relay,
    replyLog,
    settings,
    steadyClock,
  });
  const mesh = createMeshService({ appLifecycle, clock, logger, node, permissions, settings, transports });
  const acousticSender = createAcousticSender({ audio, feedback, inbox, incident, ports, steadyClock, t });

  return {
    acousticListener: createAcousticListener({
      audio,
      display,
      feedback,
      inbox,
      incident,
      permissions,
      ports,
      steadyClock,
      t,
    }),
    acousticSender,
    alerts: createAlertService({
      appLifecycle,
      clock,
      errorReporter,
      feedback,
      inbox,
      localization,
      location,
      notifier: ports.notifier,
      replies,
      steadyClock,
      t,
    }),
    audio,
    battery,
    beacon: createBeaconService({
      acousticSender,
      audio,
      backgroundTimers,
      battery,
      broadcast,
      database,
      display,
      errorReporter,
      incident,
      light,
      location,
      mesh,
      ports,
      replies,
      sound,
      steadyClock,
      t,
      torch,
    }),
    billing: createBillingService({ database, errorReporter, ports, t, toasts }),
    broadcast,
    country: createCountryService({
      appLifecycle,
      clock,
      database,
      errorReporter,
      localization,
      location,
      settings,
      steadyClock,
    }),
    database,
    display,
    errorReporter,
    feedback,
    forwarding,
    inbox,
    incident,
    light,
    localization,
    location,
    marquee: createMarqueeService({ display, ports, t }),
    mesh,
    peerChannel: transports.composite,
    permissions,
    ports,
    presets: createPresetService({ database, errorReporter, ports }),
    qrCarousel: createQrCarousel({ clock, display, inbox, incident, location, relay, steadyClock }),
    qrScanner: createQrScanner({ appLifecycle, clock, inbox, logger, relay }),
    relay,
    replies,
    savedQrCodes: createSavedQrCodeService({ database, errorReporter, ports }),
    sender: createSender({ acousticSender, broadcast, forwarding, incident }),
    settings,
    setup: createSetupService({ permissions, platform, settings }),
    sound,
    steadyClock,
    storage,
    t,
    toasts,
    toolSettings: createToolSettingsService({ clock, database, errorReporter }),
    torch,
  };
}
