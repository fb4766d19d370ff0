import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import type { CarouselSelection } from '../../services/sending/createQrCarousel';
import { goBack } from '../shared/goBack';
import { useServices } from '../shared/useServices';

/** Shows the selected message while the screen is focused, and clears the selection when it closes. */
export function useCarouselSession(): void {
  const { inbox, qrCarousel, sender } = useServices();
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

  // A call for help must not be passed on after its sender has said that they are safe.
  useFocusEffect(
    useCallback(() => {
      function closeIfSenderIsSafe(): void {
        const { selection } = qrCarousel.store.getState();
        if (selection?.isForwarded && inbox.getEntry(selection.message.id)?.kind === 'safe') goBack();
      }
      closeIfSenderIsSafe();
      return inbox.subscribeToDecisions(({ outcome }) => {
        if (outcome === 'marked-safe') closeIfSenderIsSafe();
      });
    }, [inbox, qrCarousel]),
  );

  useEffect(() => () => qrCarousel.selectMessage(null), [qrCarousel]);
}
