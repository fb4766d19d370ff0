import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { CODE_DISPLAY_MS } from '../../core/qr/qrCode';
import { useServices } from '../shared/useServices';

/** Returns the carousel's step count. It is constant with one code and while the screen is not focused. */
export function useCarouselStep(codeCount: number): number {
  const { clock } = useServices();
  const [step, setStep] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (codeCount <= 1) return undefined;
      return clock.startInterval(() => setStep((previousStep) => previousStep + 1), CODE_DISPLAY_MS);
    }, [clock, codeCount]),
  );
  return step;
}
