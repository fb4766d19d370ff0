import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { useStore } from 'zustand';
import { createSystemClock } from '../../../src/adapters/createSystemClock';
import { AppRoot } from '../../../src/AppRoot';
import { isRightToLeft } from '../../../src/i18n/locales';
import type { Ports } from '../../../src/ports/Ports';
import { createServices } from '../../../src/services/createServices';
import {
  deleteEntitlement,
  hasProEntitlement,
  writeEntitlement,
} from '../../../src/storage/entitlementRepository';
import { openStorage } from '../../../src/storage/openStorage';
import { createFakeDatabaseProvider } from '../../fakes/createFakeDatabaseProvider';
import { createFakeMeshBus } from '../../fakes/createFakeMeshBus';
import type { FakeSystemEvent } from '../../fakes/createFakeSystemPorts';
import { IDLE_DEVICE_OUTPUTS, subscribeToDeviceValue } from '../../fakes/fakeDevice';
import { consumeLaunchOptions } from '../launchOptions';
import { openCommandChannel } from '../phoneCommands';
import type { PhoneId } from '../phoneIds';
import { openEnvironmentStore, openPhoneStores } from '../sharedStores';
import './nativeLayout.css';
import { createCommandHandler } from './createCommandHandler';
import { createSimulatedPorts } from './createSimulatedPorts';
import { emulateFontScale } from './emulateFontScale';
import { emulateLanguage } from './emulateLanguage';
import { openDatabaseFile } from './openDatabaseFile';
import { patchHistory } from './patchHistory';
import type { SimulatedPhone } from './SimulatedPhone';
import { SystemBars } from './SystemBars';

function setProStored({ clock, databaseProvider, logger }: Ports, isProStored: boolean): void {
  const { database } = openStorage(databaseProvider, logger);
  try {
    if (!isProStored) deleteEntitlement(database);
    else
      writeEntitlement(database, {
        transactionId: 'simulator',
        verifiedAt: clock.getUnixMs(),
        source: 'purchase',
      });
  } catch (error) {
    logger.logError('setProStored', error);
  }
}

/** Starts the real app on fake hardware in this window, and returns its root component. */
export async function launchPhone(phoneId: PhoneId): Promise<ComponentType> {
  const commands = openCommandChannel(phoneId);
  commands.emit({ type: 'close' });
  const sqlJs = await initSqlJs();
  const launchOptions = consumeLaunchOptions(phoneId);
  const environment = openEnvironmentStore();
  const stores = openPhoneStores(phoneId);
  const { device, billingAccount, peripherals } = stores;
  device.setState({ ...IDLE_DEVICE_OUTPUTS, ...launchOptions.device });
  billingAccount.setState({ ...launchOptions.billingAccount });
  peripherals.setState({ lastSystemEvent: null, ...launchOptions.peripherals });

  const bus = createFakeMeshBus(createSystemClock());
  const file = openDatabaseFile(sqlJs, phoneId, reportEntitlement);
  const systemEvents: FakeSystemEvent[] = [];
  const ports = createSimulatedPorts({
    phoneId,
    stores,
    environment,
    bus,
    databaseProvider: createFakeDatabaseProvider({
      sqlJs,
      file: file.connection,
      device,
      onWrite: file.scheduleSave,
    }),
    onSystemEvent: (event) => {
      systemEvents.push(event);
      if (event.type !== 'announcement') peripherals.setState({ lastSystemEvent: event });
    },
  });

  if (launchOptions.isProStored !== undefined) setProStored(ports, launchOptions.isProStored);
  // The launch benchmark measures from here.
  performance.mark('createServices');
  const services = createServices(ports);
  if (launchOptions.isNoticeAcknowledged) services.settings.acknowledgeNotice();

  function reportEntitlement(): void {
    peripherals.setState({ isProStored: hasProEntitlement(services.database) });
  }

  const runCommand = createCommandHandler({ phoneId, bus, file, mesh: services.mesh });
  commands.subscribe(runCommand);
  subscribeToDeviceValue(device, 'platform', () => runCommand({ type: 'restart' }));
  environment.subscribe(({ isRadioIdeal }, previous) => {
    if (isRadioIdeal !== previous.isRadioIdeal) runCommand({ type: 'restart' });
  });
  reportEntitlement();
  patchHistory(phoneId);
  emulateFontScale(device);
  emulateLanguage(services.localization);
  document.title = `Phone ${phoneId}`;
  window.simulatedPhone = {
    ...stores,
    environment,
    services,
    systemEvents,
    runCommand,
  } satisfies SimulatedPhone;

  // A constant element: rendering `ExpoRoot` again would remount every screen when the language changes.
  const app = <AppRoot services={services} />;
  return function Phone() {
    const language = useStore(services.localization.store, (state) => state.language);
    // react-native-web resolves start and end styles from the `dir` prop, which phones lack.
    const browserProps = { dir: isRightToLeft(language) ? 'rtl' : 'ltr' };
    return (
      <>
        <View {...browserProps} style={StyleSheet.absoluteFill}>
          {app}
        </View>
        <SystemBars device={device} />
      </>
    );
  };
}
