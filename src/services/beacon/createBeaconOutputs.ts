import type { StoreApi } from 'zustand/vanilla';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import { getIncidentStatus } from '../acoustic/getIncidentStatus';
import type { BroadcastService } from '../broadcast/createBroadcastService';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { IncidentService } from '../incident/IncidentService';
import type { LocationService } from '../location/createLocationService';
import type { AudioService } from '../signals/createAudioService';
import type { TorchService } from '../signals/createTorchService';
import type { DisplayService } from '../system/createDisplayService';
import type { SteadyClock } from '../time/createSteadyClock';
import type { BeaconOutput, BeaconState, TimedOutput } from './beaconState';
import { createLightOutput } from './createLightOutput';
import { createMeshOutput } from './createMeshOutput';
import { createPowerOutput } from './createPowerOutput';
import { createWhistleOutput } from './createWhistleOutput';

export interface OutputDependencies {
  audio: AudioService;
  broadcast: BroadcastService;
  display: DisplayService;
  errorReporter: ErrorReporter;
  incident: IncidentService;
  location: LocationService;
  ports: Pick<Ports, 'clock' | 'platform'>;
  steadyClock: SteadyClock;
  t: Translate;
  torch: TorchService;
}

interface BeaconOutputs {
  light: TimedOutput;
  whistle: TimedOutput;
  /** Applies the plan in `store` to every output. One that throws is logged, and the others still change. */
  applyPlan: () => void;
}

export function createBeaconOutputs(
  dependencies: OutputDependencies,
  store: StoreApi<BeaconState>,
): BeaconOutputs {
  const { audio, broadcast, display, errorReporter, incident, location, steadyClock, t, torch } =
    dependencies;
  const { clock, platform } = dependencies.ports;
  const power = createPowerOutput({ display, getState: store.getState, location, platform });
  const light = createLightOutput({
    clock,
    display,
    torch,
    onStatus: (lightStatus) => {
      store.setState({ lightStatus });
      applyPlanTo(power);
    },
    onScreenFlashing: (isScreenFlashing) => store.setState({ isScreenFlashing }),
  });
  const whistle = createWhistleOutput({
    audio,
    clock,
    getStatus: () => getIncidentStatus(incident, steadyClock),
    incident,
    t,
    onStatus: (whistleStatus) => store.setState({ whistleStatus }),
  });
  const outputs = [light, whistle, createMeshOutput(broadcast), power];

  function applyPlanTo(output: BeaconOutput): void {
    try {
      output.applyPlan(store.getState().plan);
    } catch (error) {
      errorReporter.logError('applyBeaconPlan', error);
    }
  }

  return { light, whistle, applyPlan: () => outputs.forEach(applyPlanTo) };
}
