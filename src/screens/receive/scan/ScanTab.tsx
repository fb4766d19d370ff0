import CameraOff from 'lucide-react-native/icons/camera-off';
import Copy from 'lucide-react-native/icons/copy';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Pair } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTranslation } from '../../../ui/useTranslation';
import { useAllowPermission } from '../../shared/readiness/useAllowPermission';
import { useServices } from '../../shared/useServices';
import { ScanProgress } from './ScanProgress';
import { ScanResultCard } from './ScanResultCard';
import { useScanBlocker } from './useScanBlocker';
import { useScanSession } from './useScanSession';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

const BLOCKER_ICONS = {
  undetermined: ScanQrCode,
  refused: CameraOff,
  'torch-in-use': Flashlight,
  failed: CameraOff,
};

function ScanStatus(): ReactNode {
  const { t } = useTranslation();
  const { progress, result } = useStore(useServices().qrScanner.store);
  if (result) return <ScanResultCard result={result} />;
  if (progress) return <ScanProgress {...progress} />;
  return <Text tone="secondary">{t('qr.scan.instruction')}</Text>;
}

export function ScanTab({ onScan }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const blocker = useScanBlocker();
  useScanSession();

  if (blocker === 'unknown') return null;
  if (blocker !== null) {
    return (
      <EmptyState
        icon={BLOCKER_ICONS[blocker]}
        title={t(`qr.scan.blocked.${blocker}.title`)}
        body={t(`qr.scan.blocked.${blocker}.body`)}
      />
    );
  }
  return (
    <>
      <Viewfinder onScan={onScan} />
      <ScanStatus />
    </>
  );
}

function PlainTextActions(): ReactNode {
  const { t } = useTranslation();
  const { qrScanner } = useServices();
  const result = useStore(qrScanner.store, (state) => state.result);
  const { copyText } = useServices().systemApps;
  if (result?.outcome !== 'plain-text') return null;
  return (
    <Pair>
      <Button icon={Copy} label={t('qr.scan.copy')} onPress={() => copyText(result.text)} />
      <Button label={t('common.dismiss')} onPress={qrScanner.dismissResult} />
    </Pair>
  );
}

export function ScanActions(): ReactNode {
  const { t } = useTranslation();
  const { qrScanner, torch } = useServices();
  const allowPermission = useAllowPermission();
  const blocker = useScanBlocker();
  if (blocker === 'unknown') return null;
  if (blocker === null) return <PlainTextActions />;

  const action = {
    undetermined: { label: t('qr.scan.allow'), onPress: () => allowPermission('camera') },
    refused: { label: t('common.openSettings'), onPress: () => allowPermission('camera') },
    'torch-in-use': { label: t('qr.scan.pauseLight'), onPress: torch.pauseTorch },
    failed: { label: t('common.tryAgain'), onPress: qrScanner.resetState },
  }[blocker];
  return <Button variant="primary" {...action} />;
}
