import { useState } from 'react';
import { useStore } from 'zustand';
import type { ParsedText } from '../../core/message/text';
import { type MarqueeSpeed, parseMarqueeText } from '../../core/signal/marquee';
import type { MarqueePreset } from '../../core/signal/presets';
import { describeTextError } from '../../i18n/describeTextError';
import { useTranslation } from '../../ui/useTranslation';
import { useProGate } from '../shared/billing/useProGate';
import { useServices } from '../shared/useServices';

export type MarqueeMessage = 'sos' | 'help' | 'custom';

export interface MarqueeSetup {
  message: MarqueeMessage;
  input: string;
  speed: MarqueeSpeed;
  parsedText: ParsedText;
  inputError: string | undefined;
  setMessage: (message: MarqueeMessage) => void;
  setInput: (input: string) => void;
  setSpeed: (speed: MarqueeSpeed) => void;
  applyPreset: (preset: MarqueePreset) => void;
  /** Returns the text to show, or null after revealing why it is invalid. */
  submitText: () => string | null;
}

export function useMarqueeSetup(): MarqueeSetup {
  const { t } = useTranslation();
  const { isPro } = useProGate();
  const [chosenMessage, setMessage] = useState<MarqueeMessage>('sos');
  const [input, setInput] = useState('');
  const { toolSettings } = useServices();
  const speed = useStore(toolSettings.store, (state) => state.marqueeSpeed);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const message = chosenMessage === 'custom' && !isPro ? 'sos' : chosenMessage;
  const parsedText = parseMarqueeText(message === 'custom' ? input : t(`marquee.messages.${message}`));
  const isErrorShown = !parsedText.isValid && (isSubmitted || parsedText.error.reason !== 'empty');

  function setSpeed(marqueeSpeed: MarqueeSpeed): void {
    toolSettings.updateSettings({ marqueeSpeed });
  }

  return {
    message,
    input,
    speed,
    parsedText,
    inputError: isErrorShown ? describeTextError(t, parsedText.error) : undefined,
    setMessage,
    setInput,
    setSpeed,
    applyPreset: (preset) => {
      setMessage('custom');
      setInput(preset.text);
      setSpeed(preset.speed);
    },
    submitText: () => {
      setIsSubmitted(!parsedText.isValid);
      return parsedText.isValid ? parsedText.text : null;
    },
  };
}
