import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { isAlertOnlyFor } from '../../../core/message/isAlertOnlyFor';
import type { ScreenServices } from '../../../services/createScreenServices';
import type { HapticEffect } from '../../../services/feedback/createFeedbackService';
import type { QrScannerState, ScanResult } from '../../../services/qr/createQrScanner';
import { useServices } from '../../shared/useServices';

const RESULT_FEEDBACK = {
  saved: { effect: 'success', textKey: 'qr.scan.saved' },
  'already-in-inbox': { effect: 'success', textKey: 'qr.scan.alreadyInInbox' },
  'own-message': { effect: 'selection', textKey: 'qr.scan.ownMessage' },
  'plain-text': { effect: 'selection', textKey: 'qr.scan.plainText' },
} as const satisfies Record<ScanResult['outcome'], { effect: HapticEffect; textKey: string }>;

/** Plays a haptic and makes a screen-reader announcement for each part and result. */
function signalChange(
  services: ScreenServices,
  { progress, result }: QrScannerState,
  previous: QrScannerState,
): void {
  const { alerts, feedback, t } = services;

  function playFeedback(effect: HapticEffect, text: string): void {
    feedback.playHaptic(effect);
    feedback.announceText(text);
  }

  if (result && result !== previous.result) {
    // The alert of a new entry has its own, longer vibration, which a second one would cut short.
    if (result.outcome === 'saved' && isAlertOnlyFor(alerts.store.getState().alert, result.entryId)) return;
    const { effect, textKey } = RESULT_FEEDBACK[result.outcome];
    playFeedback(effect, t(textKey));
  } else if (progress && progress !== previous.progress) {
    const { partCount, scannedPartNumbers } = progress;
    playFeedback('selection', t('qr.scan.progress', { scannedCount: scannedPartNumbers.length, partCount }));
  }
}

/** Keeps the screen awake while the tab is in view, and resets the scanner on leaving. */
export function useScanSession(): void {
  const services = useServices();
  useFocusEffect(
    useCallback(() => {
      const { display, permissions, qrScanner, torch } = services;
      void permissions.refreshPermission('camera');
      const stopFunctions = [
        display.acquireLock('awake'),
        qrScanner.store.subscribe((state, previousState) => signalChange(services, state, previousState)),
        torch.resumeTorch,
        qrScanner.resetState,
      ];
      return () => stopFunctions.forEach((stop) => stop());
    }, [services]),
  );
}
