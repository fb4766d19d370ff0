import { useState } from 'react';
import { useStore } from 'zustand';
import { isPracticeSignal } from '../../core/signal/soundSignal';
import { useServices } from '../shared/useServices';
import { PRACTICE_DEFINITIONS, type PracticeKind } from './practiceKinds';

const DEFAULT_FREQUENCY_HZ = 440;
const DEFAULT_TEMPO_BPM = 120;

interface PracticeSound {
  kind: PracticeKind;
  value: number;
  isPlaying: boolean;
  setKind: (kind: PracticeKind) => void;
  setValue: (value: number) => void;
  startPlaying: () => void;
}

/** Starts from the sound that is playing, if any. A change applies to that sound immediately. */
export function usePracticeSound(): PracticeSound {
  const { sound } = useServices();
  const signal = useStore(sound.store, (state) => state.session?.signal);
  const [kind, setKind] = useState<PracticeKind>(signal?.kind === 'metronome' ? 'metronome' : 'tone');
  const [values, setValues] = useState({
    tone: signal?.kind === 'tone' ? signal.frequencyHz : DEFAULT_FREQUENCY_HZ,
    metronome: signal?.kind === 'metronome' ? signal.tempoBpm : DEFAULT_TEMPO_BPM,
  });
  const isPlaying = signal !== undefined && isPracticeSignal(signal);

  function playSignal(playedKind: PracticeKind, value: number): void {
    sound.startSound(PRACTICE_DEFINITIONS[playedKind].createSignal(value));
  }

  return {
    kind,
    value: values[kind],
    isPlaying,
    setKind: (nextKind) => {
      setKind(nextKind);
      if (isPlaying) playSignal(nextKind, values[nextKind]);
    },
    setValue: (value) => {
      setValues({ ...values, [kind]: value });
      if (isPlaying) playSignal(kind, value);
    },
    startPlaying: () => playSignal(kind, values[kind]),
  };
}
