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

/** Shows the saved values. A change is saved, and applies immediately to a playing tone or metronome. */
export function usePracticeSound(): PracticeSound {
  const { sound, toolSettings } = useServices();
  const { practiceKind: kind, practiceValues: values } = useStore(toolSettings.store);
  const isPlaying = useStore(
    sound.store,
    ({ session }) => session !== null && isPracticeSignal(session.signal),
  );

  function playSignal(playedKind: PracticeKind, value: number): void {
    sound.startSound(PRACTICE_DEFINITIONS[playedKind].createSignal(value));
  }

  return {
    kind,
    value: values[kind],
    isPlaying,
    setKind: (nextKind) => {
      toolSettings.updateSettings({ practiceKind: nextKind });
      if (isPlaying) playSignal(nextKind, values[nextKind]);
    },
    setValue: (value) => {
      toolSettings.updateSettings({ practiceValues: { ...values, [kind]: value } });
      if (isPlaying) playSignal(kind, value);
    },
    startPlaying: () => playSignal(kind, values[kind]),
  };
}
