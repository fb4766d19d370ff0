import { createStore, type StoreApi } from 'zustand/vanilla';
import { getStatusFrameTones } from '../../core/acoustic/status/statusFrame';
import type { Channel } from '../../core/message/message';
import {
  createTestSignal,
  decodeTestQrContent,
  getPhoneName,
  TEST_ID_BYTE_COUNT,
  type TestSignal,
} from '../../core/phoneTest/testSignal';
import { SECOND_MS } from '../../core/time';
import { joinDetails } from '../../i18n/joinDetails';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import type { AcousticListener } from '../acoustic/createAcousticListener';
import { startTransmissionPlayback, type TransmissionPlayback } from '../acoustic/startTransmissionPlayback';
import type { BeaconService } from '../beacon/createBeaconService';
import type { FeedbackService } from '../feedback/createFeedbackService';
import type { PeerChannel } from '../mesh/createCompositeTransport';
import type { MeshService } from '../mesh/createMeshService';
import type { QrScanner } from '../qr/createQrScanner';
import type { AudioService } from '../signals/createAudioService';
import type { PermissionService } from '../system/createPermissionService';
import { startRadioTest } from './startRadioTest';

/** Per channel. Further phones are ignored, so that a faulty peer cannot fill the screen. */
const MAX_ARRIVAL_COUNT = 20;

export interface Arrival {
  phoneName: string;
  /** Rounded up, and at least 1. */
  durationSeconds: number;
}

export interface PhoneTestState {
  /** The first arrival of each phone, newest first. */
  arrivals: Record<Channel, Arrival[]>;
  /** From 0 to 1 while the test sound plays, else null. */
  playbackProgress: number | null;
  /** The camera replaces this phone's own code. */
  isScanning: boolean;
}

/** One test session, with its own test id. It stores nothing. */
export interface PhoneTest {
  store: StoreApi<PhoneTestState>;
  signal: TestSignal;
  /** Runs the test, except while the app is in the background, until the returned function is called. */
  startTest: () => () => void;
  /** Plays the test sound once. Has no effect while another sound plays. */
  playSound: () => void;
  stopSound: () => void;
  /** Requests the camera permission first, unless the beacon has the torch, which a refusal would disable. */
  startScanning: () => Promise<void>;
  stopScanning: () => void;
  /** Takes every camera event, and passes all but test codes to the scanner. */
  handleScan: (content: string) => void;
}

interface Dependencies {
  acousticListener: Pick<AcousticListener, 'stopListening' | 'subscribeToTestSignals'>;
  audio: Pick<AudioService, 'acquirePlayback' | 'store'>;
  beacon: Pick<BeaconService, 'store'>;
  feedback: FeedbackService;
  mesh: Pick<MeshService, 'acquirePlatformLease' | 'store'>;
  peerChannel: PeerChannel;
  permissions: Pick<PermissionService, 'requestPermission'>;
  ports: Pick<Ports, 'appLifecycle' | 'clock' | 'platform' | 'randomSource'>;
  qrScanner: Pick<QrScanner, 'handleScan'>;
  t: Translate;
}

export function createPhoneTest(dependencies: Dependencies): PhoneTest {
  const { acousticListener, audio, beacon, feedback, mesh, peerChannel, permissions, qrScanner, t } =
    dependencies;
  const { appLifecycle, clock, platform, randomSource } = dependencies.ports;
  const signal = createTestSignal(platform, randomSource.getRandomBytes(TEST_ID_BYTE_COUNT));
  const store = createStore<PhoneTestState>(() => ({
    arrivals: { mesh: [], acoustic: [], qr: [] },
    playbackProgress: null,
    isScanning: false,
  }));
  let stopFunctions: (() => void)[] = [];
  let playback: TransmissionPlayback | null = null;
  let scanStartedAtMonotonicMs = 0;

  /** Returns whether the phone is new on `channel`. */
  function recordArrival(channel: Channel, peerSignal: TestSignal, durationMs: number): boolean {
    const { arrivals } = store.getState();
    const phoneName = getPhoneName(peerSignal);
    if (arrivals[channel].some((arrival) => arrival.phoneName === phoneName)) return false;
    if (arrivals[channel].length >= MAX_ARRIVAL_COUNT) return false;

    const durationSeconds = Math.max(1, Math.ceil(durationMs / SECOND_MS));
    store.setState({
      arrivals: { ...arrivals, [channel]: [{ phoneName, durationSeconds }, ...arrivals[channel]] },
    });
    feedback.playHaptic('success');
    feedback.announceText(joinDetails(phoneName, t('phoneTest.arrived', { seconds: durationSeconds })));
    return true;
  }

  function stopSound(): void {
    playback?.stop();
    playback = null;
    store.setState({ playbackProgress: null });
  }

  function playSound(): void {
    if (audio.store.getState().playbackStatus !== null) return;
    acousticListener.stopListening();
    store.setState({ playbackProgress: 0 });
    playback = startTransmissionPlayback(
      { audio, clock },
      {
        frames: [getStatusFrameTones(signal)],
        title: t('phoneTest.title'),
        onProgress: (playbackProgress) => store.setState({ playbackProgress }),
        onCompleted: stopSound,
        onTakeover: stopSound,
      },
    );
  }

  async function startScanning(): Promise<void> {
    if (beacon.store.getState().lightStatus !== 'torch') await permissions.requestPermission('camera');
    scanStartedAtMonotonicMs = clock.getMonotonicMs();
    store.setState({ isScanning: true });
  }

  function stopScanning(): void {
    store.setState({ isScanning: false });
  }

  function handleScan(content: string): void {
    const peerSignal = decodeTestQrContent(content);
    if (!peerSignal) {
      qrScanner.handleScan(content);
      return;
    }
    recordArrival('qr', peerSignal, clock.getMonotonicMs() - scanStartedAtMonotonicMs);
    // Shows this phone's code again, for the other phone to scan.
    stopScanning();
  }

  function startChannels(): void {
    if (stopFunctions.length > 0) return;
    const onArrival = (peerSignal: TestSignal, durationMs: number): boolean =>
      recordArrival('mesh', peerSignal, durationMs);
    stopFunctions = [
      startRadioTest({ clock, mesh, peerChannel, signal, onArrival }),
      acousticListener.subscribeToTestSignals((event) =>
        recordArrival('acoustic', event.signal, event.durationMs),
      ),
      // The whistle has a background lease, which the test sound would suspend.
      beacon.store.subscribe(({ whistleStatus }) => {
        if (whistleStatus !== 'off' && playback) stopSound();
      }),
    ];
  }

  function stopChannels(): void {
    stopFunctions.forEach((stop) => stop());
    stopFunctions = [];
    stopSound();
    stopScanning();
  }

  function applyAppStatus(): void {
    if (appLifecycle.getStatus() === 'background') stopChannels();
    else startChannels();
  }

  function startTest(): () => void {
    const unsubscribe = appLifecycle.subscribe(applyAppStatus);
    applyAppStatus();
    return () => {
      unsubscribe();
      stopChannels();
    };
  }

  return { store, signal, startTest, playSound, stopSound, startScanning, stopScanning, handleScan };
}
