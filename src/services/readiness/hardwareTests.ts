import { createLevelMeter } from '../../core/acoustic/createLevelMeter';
import { createTransientRenderer, SAMPLE_RATE_HZ } from '../../core/signal/synthesis';
import { createPartialSum } from '../../core/signal/waveforms';
import { SECOND_MS } from '../../core/time';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import type { AcousticListener } from '../acoustic/createAcousticListener';
import type { BeaconService } from '../beacon/createBeaconService';
import type { AudioService } from '../signals/createAudioService';
import type { LightService } from '../signals/createLightService';
import type { TorchService } from '../signals/createTorchService';

const TORCH_DURATION_MS = 2 * SECOND_MS;
const CHIME_DURATION_MS = 1500;
const SPEAKER_TIMEOUT_MS = 5 * SECOND_MS;
const MICROPHONE_DURATION_MS = 5 * SECOND_MS;
/** −52 dBFS: below speech at arm's length. */
const MIN_AUDIBLE_LEVEL = 0.3;
/** One fading note, which does not resemble a distress signal and which no acoustic receiver decodes. */
const CHIME_PARTIALS = [
  { frequencyHz: 660, amplitude: 1, decaySeconds: 0.35 },
  { frequencyHz: 1320, amplitude: 0.4, decaySeconds: 0.2 },
];

export type HardwareTestId = 'torch' | 'speaker' | 'microphone';

export type HardwareTestResult =
  | 'lit'
  | 'played'
  | 'heard'
  | 'silent'
  | 'busy'
  | 'no-flash'
  | 'camera-refused'
  | 'microphone-refused'
  | 'failed';

export interface HardwareTestDependencies {
  acousticListener: Pick<AcousticListener, 'store'>;
  audio: Pick<AudioService, 'store' | 'acquireMicrophone' | 'acquirePlayback'>;
  beacon: Pick<BeaconService, 'store'>;
  light: Pick<LightService, 'store'>;
  ports: Pick<Ports, 'clock'>;
  t: Translate;
  torch: Pick<TorchService, 'store' | 'acquireTorch'>;
}

interface Callbacks {
  /** Ends the test early. Never called synchronously. */
  onResult: (result: HardwareTestResult) => void;
  onLevel: (level: number) => void;
}

interface RunningTest {
  release: () => void;
  timeoutMs: number;
  getResultAtTimeout: () => HardwareTestResult;
}

interface HardwareTest {
  /** Whether starting would take the device from a signal. */
  isDeviceBusy: (dependencies: HardwareTestDependencies) => boolean;
  start: (dependencies: HardwareTestDependencies, callbacks: Callbacks) => RunningTest;
}

function isTorchBusy({ beacon, light }: HardwareTestDependencies): boolean {
  return beacon.store.getState().lightStatus !== 'off' || light.store.getState().session !== null;
}

function isAudioBusy({ acousticListener, audio }: HardwareTestDependencies): boolean {
  const { status } = acousticListener.store.getState();
  return audio.store.getState().playbackStatus !== null || status === 'starting' || status === 'listening';
}

function startTorchTest({ ports, torch }: HardwareTestDependencies, { onResult }: Callbacks): RunningTest {
  let isLit = false;
  const { release } = torch.acquireTorch({
    pattern: [TORCH_DURATION_MS],
    startedAtMonotonicMs: ports.clock.getMonotonicMs(),
    onStatus: (status) => {
      isLit = status === 'running';
      if (isLit) return;
      const { availability } = torch.store.getState();
      onResult(availability === 'no-flash' || availability === 'camera-refused' ? availability : 'failed');
    },
    onTakeover: () => onResult('busy'),
  });
  return { release, timeoutMs: TORCH_DURATION_MS, getResultAtTimeout: () => (isLit ? 'lit' : 'failed') };
}

function startSpeakerTest({ audio, t }: HardwareTestDependencies, { onResult }: Callbacks): RunningTest {
  const samples = createTransientRenderer(createPartialSum(CHIME_PARTIALS))(CHIME_DURATION_MS);
  const { release } = audio.acquirePlayback({
    clip: { samples, sampleRateHz: SAMPLE_RATE_HZ },
    isLooping: false,
    title: t('readiness.tests.running.speaker'),
    isVolumeRaised: false,
    onStatus: (status) => {
      if (status === 'unavailable' || status === 'interrupted') onResult('failed');
    },
    onFinished: () => onResult('played'),
    onTakeover: () => onResult('busy'),
  });
  return { release, timeoutMs: SPEAKER_TIMEOUT_MS, getResultAtTimeout: () => 'failed' };
}

function startMicrophoneTest(
  { audio }: HardwareTestDependencies,
  { onLevel, onResult }: Callbacks,
): RunningTest {
  let peakLevel = 0;
  const meter = createLevelMeter((level) => {
    peakLevel = Math.max(peakLevel, level);
    onLevel(level);
  });
  const { release } = audio.acquireMicrophone({
    onSamples: meter.pushSamples,
    onFailure: () => onResult('failed'),
    onTakeover: () => onResult('busy'),
  });
  return {
    release,
    timeoutMs: MICROPHONE_DURATION_MS,
    getResultAtTimeout: () => (peakLevel >= MIN_AUDIBLE_LEVEL ? 'heard' : 'silent'),
  };
}

export const HARDWARE_TESTS: Record<HardwareTestId, HardwareTest> = {
  torch: { isDeviceBusy: isTorchBusy, start: startTorchTest },
  speaker: { isDeviceBusy: isAudioBusy, start: startSpeakerTest },
  microphone: { isDeviceBusy: isAudioBusy, start: startMicrophoneTest },
};
