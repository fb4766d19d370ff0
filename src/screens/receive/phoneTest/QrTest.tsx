import QrCode from 'lucide-react-native/icons/qr-code';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { encodeTestQrContent, getPhoneName, type TestSignal } from '../../../core/phoneTest/testSignal';
import { createQrCode } from '../../../core/qr/qrCode';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { sizes } from '../../../ui/tokens';
import { useIsCompactHeight } from '../../../ui/useIsCompactHeight';
import { useTranslation } from '../../../ui/useTranslation';
import { QrCodeImage } from '../../shared/message/QrCodeImage';
import { useDisplayLock } from '../../shared/signal/useDisplayLock';
import { useServices } from '../../shared/useServices';
import { ScanActions, ScanTab } from '../scan/ScanTab';
import { Arrivals } from './Arrivals';
import { BusyState } from './BusyState';
import type { TabProps } from './TabProps';

/** Leaves height for one arrival row at 320 × 568. */
const COMPACT_CODE_SIZE = 176;
const MAX_CODE_SIZE = 320;

function useIsTorchInUse(): boolean {
  return useStore(useServices().beacon.store, (state) => state.lightStatus === 'torch');
}

function OwnCode({ signal }: { signal: TestSignal }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const maxSize = useIsCompactHeight() ? COMPACT_CODE_SIZE : MAX_CODE_SIZE;
  const code = useMemo(() => createQrCode(encodeTestQrContent(signal)), [signal]);
  useDisplayLock('bright');

  return (
    <Column align="center" justify="center" isFlexible>
      <QrCodeImage
        isVisible
        code={code}
        size={Math.min(width - 2 * sizes.screenMargin, maxSize)}
        label={t('qr.codeLabel', { text: getPhoneName(signal) })}
      />
    </Column>
  );
}

export function QrTest({ phoneTest }: TabProps): ReactNode {
  const isScanning = useStore(phoneTest.store, (state) => state.isScanning);
  const isTorchInUse = useIsTorchInUse();
  const { isTextLarge } = useTheme();
  if (isScanning) return isTorchInUse ? <BusyState /> : <ScanTab onScan={phoneTest.handleScan} />;
  const arrivals = <Arrivals channel="qr" phoneTest={phoneTest} />;
  return (
    <>
      {/* Large text above the code would push part of it under the actions. */}
      {!isTextLarge && arrivals}
      <OwnCode signal={phoneTest.signal} />
      {isTextLarge && arrivals}
    </>
  );
}

export function QrTestActions({ phoneTest }: TabProps): ReactNode {
  const { t } = useTranslation();
  const isScanning = useStore(phoneTest.store, (state) => state.isScanning);
  const isTorchInUse = useIsTorchInUse();
  if (!isScanning) {
    const onPress = (): void => void phoneTest.startScanning();
    return <Button variant="primary" icon={ScanQrCode} label={t('phoneTest.scan')} onPress={onPress} />;
  }
  return (
    <>
      <Button icon={QrCode} label={t('phoneTest.showCode')} onPress={phoneTest.stopScanning} />
      {!isTorchInUse && <ScanActions />}
    </>
  );
}
