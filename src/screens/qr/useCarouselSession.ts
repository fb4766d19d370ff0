import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import type { CarouselSelection } from '../../services/sending/createQrCarousel';
import { useServices } from '../shared/useServices';

/** Shows the selected message while the screen is focused, and clears the selection when it closes. */
export function useCarouselSession(): void {
  const { qrCarousel, sender } = useServices();
  // A second carousel that opens above this one clears the selection when it closes.
  const selectionAtBlur = useRef<CarouselSelection | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!qrCarousel.store.getState().selection) {
        if (selectionAtBlur.current) qrCarousel.selectMessage(selectionAtBlur.current);
        else sender.selectDefaultQrMessage();
      }
      const stopShowing = qrCarousel.startShowing();
      return () => {
        selectionAtBlur.current = qrCarousel.store.getState().selection;
        stopShowing();
      };
    }, [qrCarousel, sender]),
  );

  useEffect(() => () => qrCarousel.selectMessage(null), [qrCarousel]);
}
