import type { LucideIcon } from 'lucide-react-native';
import Headphones from 'lucide-react-native/icons/headphones';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Volume1 from 'lucide-react-native/icons/volume-1';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useStore } from 'zustand';
import type { AudioState } from '../../../services/signals/createAudioService';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

const PROBLEM_ICONS = {
  'call-blocked': PhoneCall,
  interrupted: PhoneCall,
  unavailable: VolumeX,
  external: Headphones,
  low: Volume1,
};

type PlaybackProblemId = keyof typeof PROBLEM_ICONS;

interface PlaybackProblem {
  id: PlaybackProblemId;
  icon: LucideIcon;
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

function getProblemId({ playbackStatus, volumeStatus }: AudioState): PlaybackProblemId | null {
  if (playbackStatus !== 'starting' && playbackStatus !== 'playing') return playbackStatus;
  return volumeStatus === 'full' ? null : volumeStatus;
}

/** Returns why the current playback may be inaudible, or null. */
export function usePlaybackProblem(): PlaybackProblem | null {
  const { t } = useTranslation();
  const { audio } = useServices();
  const id = useStore(audio.store, getProblemId);
  if (id === null) return null;
  const textKey = id === 'call-blocked' ? 'interrupted' : id;
  return {
    id,
    icon: PROBLEM_ICONS[id],
    title: t(`common.playback.${textKey}.title`),
    text: t(`common.playback.${textKey}.text`),
    action:
      id === 'call-blocked' ? { label: t('sounds.playAnyway'), onPress: audio.playDespiteCall } : undefined,
  };
}
