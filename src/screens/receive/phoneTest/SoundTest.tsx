import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PhoneTest } from '../../../services/phoneTest/createPhoneTest';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { useTranslation } from '../../../ui/useTranslation';
import { LabelledProgress } from '../../shared/signal/LabelledProgress';
import { PlaybackWarning } from '../../shared/signal/PlaybackWarning';
import { useServices } from '../../shared/useServices';
import { AcousticActions, AcousticTab } from '../AcousticTab';
import { Arrivals } from './Arrivals';
import { BusyState } from './BusyState';
import type { TabProps } from './TabProps';

/** `busy`: a sound other than the test's has the audio device. */
function useSoundMode(phoneTest: PhoneTest): 'playing' | 'busy' | 'receiving' {
  const isPlaying = useStore(phoneTest.store, (state) => state.playbackProgress !== null);
  const hasPlayback = useStore(useServices().audio.store, (state) => state.playbackStatus !== null);
  if (isPlaying) return 'playing';
  return hasPlayback ? 'busy' : 'receiving';
}

function PlayingState({ phoneTest }: { phoneTest: PhoneTest }): ReactNode {
  const { t } = useTranslation();
  const progress = useStore(phoneTest.store, (state) => state.playbackProgress);
  return (
    <>
      <PlaybackWarning />
      <Card>
        <LabelledProgress label={t('acoustic.progress')} progress={progress} />
      </Card>
      <EmptyState
        icon={AudioLines}
        title={t('acoustic.statuses.playing')}
        body={t('phoneTest.instructions.acoustic')}
      />
    </>
  );
}

/** `AcousticTab` opens the microphone when it mounts, so the phone listens again after it has played. */
export function SoundTest({ phoneTest }: TabProps): ReactNode {
  const mode = useSoundMode(phoneTest);
  const isRefused = useStore(
    useServices().acousticListener.store,
    ({ status }) => status === 'permission-refused',
  );
  if (mode === 'playing') return <PlayingState phoneTest={phoneTest} />;
  if (mode === 'busy') return <BusyState />;
  return (
    <>
      {!isRefused && <Arrivals channel="acoustic" phoneTest={phoneTest} />}
      <AcousticTab />
    </>
  );
}

export function SoundTestActions({ phoneTest }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { acousticListener } = useServices();
  const mode = useSoundMode(phoneTest);
  const isListening = useStore(
    acousticListener.store,
    ({ status }) => status === 'starting' || status === 'listening',
  );
  // Playing closes the microphone, and the arriving frame may be a distress message.
  const isFrameArriving = useStore(
    acousticListener.store,
    ({ progress, incomingText }) => progress !== null || incomingText !== null,
  );
  if (mode === 'playing') return <Button label={t('common.stop')} onPress={phoneTest.stopSound} />;
  if (mode === 'busy') return null;

  return (
    <>
      <Button
        variant={isListening ? 'primary' : 'secondary'}
        icon={AudioLines}
        label={t('phoneTest.play')}
        isDisabled={isFrameArriving}
        onPress={phoneTest.playSound}
      />
      {!isListening && <AcousticActions />}
    </>
  );
}
