import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Radio from 'lucide-react-native/icons/radio';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getSignalId } from '../../core/signal/soundSignal';
import { isWhistlePlaying } from '../../services/createBeaconService';
import { IconButton } from '../../ui/IconButton';
import { Toast } from '../../ui/Toast';
import { useServices } from './useServices';

/** Something that continues across screens. */
export type Activity = 'beacon' | 'broadcast' | 'forwarding' | 'sound' | 'acoustic-message';

const SOUND_ROUTES = { sound: '/sounds', cpr: '/cpr', tone: '/tone', metronome: '/tone' };

interface Bar {
  activity: Activity;
  icon: LucideIcon;
  title: string;
  route: string;
  /** Absent for a call for help, which only a long press on its own screen stops. */
  onStop?: () => void;
}

function useBars(): Bar[] {
  const { t } = useTranslation();
  const { acousticSender, beacon, broadcast, sound } = useServices();
  const isBeaconOn = useStore(beacon.store, (state) => state.session !== null);
  const isBroadcasting = useStore(broadcast.store, (state) => state.activeBroadcast?.isForwarded === false);
  const isForwarding = useStore(broadcast.store, (state) => state.forwardedBroadcast !== null);
  const isPlayingMessage = useStore(acousticSender.store, (state) => state.isPlaying);
  const soundState = useStore(sound.store);
  const signal = isBeaconOn && isWhistlePlaying(soundState) ? undefined : soundState.session?.signal;

  const bars: Bar[] = [];
  if (isBeaconOn) {
    bars.push({ activity: 'beacon', icon: Radio, title: t('beacon.title'), route: '/beacon' });
  } else if (isBroadcasting) {
    bars.push({ activity: 'broadcast', icon: Waypoints, title: t('send.broadcasting'), route: '/sending' });
  }
  if (isForwarding) {
    bars.push({ activity: 'forwarding', icon: Waypoints, title: t('send.forwarding'), route: '/forwarding' });
  }
  if (signal) {
    const title = t(`sounds.names.${getSignalId(signal)}`);
    bars.push({
      activity: 'sound',
      icon: Volume2,
      title,
      route: SOUND_ROUTES[signal.kind],
      onStop: sound.stopSound,
    });
  }
  if (isPlayingMessage) {
    const title = t('acoustic.playingTitle');
    const onStop = acousticSender.stopSending;
    bars.push({ activity: 'acoustic-message', icon: AudioLines, title, route: '/send-sound', onStop });
  }
  return bars;
}

/** Shows what is running in the background of the current screen. */
export function ActivityBars({ ownActivity }: { ownActivity?: Activity }): ReactNode {
  const { t } = useTranslation();
  return useBars()
    .filter(({ activity }) => activity !== ownActivity)
    .map(({ activity, icon, title, route, onStop }) => (
      <Toast
        key={activity}
        icon={icon}
        title={title}
        isHighlighted={false}
        action={{ label: t('common.open'), onPress: () => openScreen(route) }}
        accessory={
          onStop && (
            <IconButton
              isFilled
              icon={Square}
              label={t('common.stopNamed', { name: title })}
              onPress={onStop}
            />
          )
        }
      />
    ));
}

function openScreen(route: string): void {
  router.navigate(route, { dangerouslySingular: true });
}
