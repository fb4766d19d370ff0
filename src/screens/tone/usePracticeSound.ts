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

/** Shows the playing signal, else the last values. A change is saved, and applies immediately to a playing tone or metronome. */
export function usePracticeSound(): PracticeSound {
  const { sound, toolSettings } = useServices();
  const signal = useStore(sound.store, (state) => state.session?.signal);
  const { practiceKind, practiceValues } = useStore(toolSettings.store);
  const isPlaying = signal !== undefined && isPracticeSignal(signal);
  const kind = signal?.kind === 'tone' || signal?.kind === 'metronome' ? signal.kind : practiceKind;
  const values = {
    tone: signal?.kind === 'tone' ? signal.frequencyHz : practiceValues.tone,
    metronome: signal?.kind === 'metronome' ? signal.tempoBpm : practiceValues.metronome,
  };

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
