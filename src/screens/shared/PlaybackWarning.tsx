import Headphones from 'lucide-react-native/icons/headphones';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Volume1 from 'lucide-react-native/icons/volume-1';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { AudioState } from '../../services/signals/createAudioService';
import { Callout } from '../../ui/Callout';
import { useServices } from './useServices';

const PROBLEM_ICONS = { interrupted: PhoneCall, unavailable: VolumeX, external: Headphones, low: Volume1 };

function getPlaybackProblem({ playbackStatus, volumeStatus }: AudioState): keyof typeof PROBLEM_ICONS | null {
  if (playbackStatus === 'interrupted' || playbackStatus === 'unavailable') return playbackStatus;
  return volumeStatus === 'full' ? null : volumeStatus;
}

/** Says why the current playback may not be heard. `isVolumeChosenByUser` is for practice sounds. */
export function PlaybackWarning({
  isVolumeChosenByUser = false,
}: {
  isVolumeChosenByUser?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const problem = useStore(useServices().audio.store, getPlaybackProblem);
  if (problem === null || (isVolumeChosenByUser && problem === 'low')) return null;
  return (
    <Callout
      isWarning
      icon={PROBLEM_ICONS[problem]}
      title={t(`common.playback.${problem}.title`)}
      text={t(`common.playback.${problem}.text`)}
    />
  );
}
