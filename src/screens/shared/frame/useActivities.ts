import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import Radio from 'lucide-react-native/icons/radio';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useStore } from 'zustand';
import { getSignalId } from '../../../core/signal/soundSignal';
import { isMeshRunning } from '../../../services/mesh/meshState';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

export type ActivityId = 'beacon' | 'broadcast' | 'forwarding' | 'sound' | 'acoustic-message' | 'listening';

/** A signal or a transmission that continues across screens. */
export interface Activity {
  id: ActivityId;
  icon: LucideIcon;
  title: string;
  route: string;
  /** Only audio has it, so at most one activity does. A distress message stops by a long press on its own screen. */
  onStop?: () => void;
}

const SOUND_ROUTES = { sound: '/sounds', cpr: '/cpr', tone: '/tone', metronome: '/tone' };

export function useActivities(): Activity[] {
  const { t } = useTranslation();
  const { acousticListener, acousticSender, beacon, broadcast, forwarding, mesh, sound } = useServices();
  const isBeaconOn = useStore(beacon.store, (state) => state.plan !== null);
  const isBroadcasting = useStore(broadcast.store, (state) => state.progress !== null);
  const isForwarding = useStore(forwarding.store, (state) => state.broadcasts.length > 0);
  const meshStatus = useStore(mesh.store, (state) => state.status);
  const meshProblem = isMeshRunning(meshStatus) ? null : t(`mesh.titles.${meshStatus}`);
  const isPlayingMessage = useStore(acousticSender.store, (state) => state.isPlaying);
  const isListening = useStore(acousticListener.store, (state) => state.status === 'listening');
  const signal = useStore(sound.store, (state) => state.session?.signal);

  const activities: Activity[] = [];
  if (isBeaconOn) {
    activities.push({ id: 'beacon', icon: Radio, title: t('beacon.title'), route: '/beacon' });
  } else if (isBroadcasting) {
    const title = meshProblem ? t('send.notSending', { reason: meshProblem }) : t('send.broadcasting');
    activities.push({ id: 'broadcast', icon: Waypoints, title, route: '/sending' });
  }
  if (isForwarding) {
    const title = meshProblem ? t('send.notForwarding', { reason: meshProblem }) : t('send.forwarding');
    activities.push({ id: 'forwarding', icon: Waypoints, title, route: '/forwarding' });
  }
  if (signal) {
    const title = t(`sounds.names.${getSignalId(signal)}`);
    activities.push({
      id: 'sound',
      icon: Volume2,
      title,
      route: SOUND_ROUTES[signal.kind],
      onStop: sound.stopSound,
    });
  }
  if (isPlayingMessage) {
    const title = t('acoustic.playingTitle');
    const onStop = acousticSender.stopSending;
    activities.push({ id: 'acoustic-message', icon: AudioLines, title, route: '/send-sound', onStop });
  }
  if (isListening) {
    const title = t('acoustic.listeningTitle');
    const onStop = acousticListener.stopListening;
    activities.push({ id: 'listening', icon: Mic, title, route: '/receive?tab=acoustic', onStop });
  }
  return activities;
}
