import type { StoreApi } from 'zustand/vanilla';
import type { Translate } from '../../i18n/Translate';
import type { CancelTimer } from '../../ports/Clock';
import type { Ports } from '../../ports/Ports';
import type { MeshService } from '../mesh/createMeshService';
import { isMeshRunning, type MeshState } from '../mesh/meshState';
import type { BeaconState } from './beaconState';

/** Allows the outputs to start or fail first, so that one announcement covers them all. */
const ANNOUNCEMENT_DELAY_MS = 1500;

interface Dependencies {
  mesh: Pick<MeshService, 'store'>;
  ports: Pick<Ports, 'clock' | 'screenReader'>;
  store: StoreApi<BeaconState>;
  t: Translate;
}

/** Returns the outputs that are transmitting, whatever their switches show. */
function getRunningOutputs(
  { plan, lightStatus, whistleStatus }: BeaconState,
  { status: meshStatus }: Pick<MeshState, 'status'>,
): ('torch' | 'screen' | 'whistle' | 'mesh')[] {
  const outputs: ReturnType<typeof getRunningOutputs> = [];
  if (lightStatus === 'torch' || lightStatus === 'screen') outputs.push(lightStatus);
  if (whistleStatus === 'playing') outputs.push('whistle');
  if (plan?.isBroadcastEnabled && isMeshRunning(meshStatus)) outputs.push('mesh');
  return outputs;
}

export function describeRunningOutputs(
  t: Translate,
  state: BeaconState,
  meshState: Pick<MeshState, 'status'>,
): string {
  const names = getRunningOutputs(state, meshState).map((output) => t(`beacon.outputs.${output}`));
  if (names.length === 0) return t('beacon.nothingRunning');
  return t('beacon.running', { outputs: names.join(t('beacon.outputSeparator')) });
}

/** Announces the running outputs to a screen reader, at the start and after each change. */
export function startOutputAnnouncer({ mesh, ports, store, t }: Dependencies): () => void {
  let announcedText = '';
  let cancelAnnouncement: CancelTimer | null = null;

  function announceOutputs(): void {
    cancelAnnouncement = null;
    const text = describeRunningOutputs(t, store.getState(), mesh.store.getState());
    if (text !== announcedText) ports.screenReader.announceText(text);
    announcedText = text;
  }

  function scheduleAnnouncement(): void {
    cancelAnnouncement ??= ports.clock.startTimeout(announceOutputs, ANNOUNCEMENT_DELAY_MS);
  }

  ports.screenReader.announceText(t('beacon.title'));
  scheduleAnnouncement();
  const unsubscribeFunctions = [
    store.subscribe(scheduleAnnouncement),
    mesh.store.subscribe(scheduleAnnouncement),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    cancelAnnouncement?.();
    ports.screenReader.announceText(t('beacon.stopped'));
  };
}
