import { useStore } from 'zustand';
import { isPracticeSignal } from '../../core/signal/soundSignal';
import { useServices } from '../shared/useServices';
import { PRACTICE_DEFINITIONS, type PracticeKind } from './practiceKinds';

interface PracticeSound {
  kind: PracticeKind;
  value: number;
  isPlaying: boolean;
  setKind: (kind: PracticeKind) => void;
  setValue: (value: number) => void;
  startPlaying: () => void;
}

/** A change is saved, and applies immediately to a playing tone or metronome. */
export function usePracticeSound(): PracticeSound {
  const { sound, toolSettings } = useServices();
  const signal = useStore(sound.store, (state) => state.session?.signal);
  const { practiceKind: kind, practiceValues: values } = useStore(toolSettings.store);
  const isPlaying = signal !== undefined && isPracticeSignal(signal);

  function playSignal(playedKind: PracticeKind, value: number): void {
    sound.startSound(PRACTICE_DEFINITIONS[playedKind].createSignal(value));
  }

  return {
    kind,
    value: values[kind],
    isPlaying,
    setKind: (practiceKind) => {
      toolSettings.updateSettings({ practiceKind });
      if (isPlaying) playSignal(practiceKind, values[practiceKind]);
    },
    setValue: (value) => {
      toolSettings.updateSettings({ practiceValues: { ...values, [kind]: value } });
      if (isPlaying) playSignal(kind, value);
    },
    startPlaying: () => playSignal(kind, values[kind]),
  };
}
