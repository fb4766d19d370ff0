import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** Equals `relaunchNotificationName` in the bluetooth-radio module. */
const NOTIFICATION_NAME = 'BluetoothRadioDidRelaunch';
const ANCHOR = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const OBSERVER = `NotificationCenter.default.addObserver(
      self,
      selector: #selector(startReactHostWithoutScene),
      name: Notification.Name("${NOTIFICATION_NAME}"),
      object: nil)

    `;

// A debug build has no bundle URL until the development launcher is on screen.
const EXTENSION = `
extension AppDelegate {
  @objc func startReactHostWithoutScene() {
#if !DEBUG
    guard let factory = reactNativeFactory, UIApplication.shared.connectedScenes.isEmpty else { return }
    factory.rootViewFactory.initializeReactHost(
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif
  }
}
`;

/**
 * Expo starts React Native when a scene connects, and a relaunch for a Bluetooth event may connect none.
 * This starts the JS runtime without a view. A scene that connects later uses the same runtime.
 */
const withBluetoothRelaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(NOTIFICATION_NAME)) return modConfig;
    if (!contents.includes(ANCHOR)) throw new Error(`AppDelegate.swift must contain "${ANCHOR}"`);
    modConfig.modResults.contents = contents.replace(ANCHOR, OBSERVER + ANCHOR) + EXTENSION;
    return modConfig;
  });

export default withBluetoothRelaunch;
