import { useLocalSearchParams } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTranslation } from '../../../ui/useTranslation';
import { LockedScreen } from '../../shared/billing/LockedScreen';
import { useProGate } from '../../shared/billing/useProGate';
import { useServices } from '../../shared/useServices';
import { CodeEditor } from './CodeEditor';
import { SavedCodeScreen } from './SavedCodeScreen';

function LockedMaker(): ReactNode {
  const { t } = useTranslation();
  return (
    <LockedScreen
      screenTitle={t('qr.maker.title')}
      icon={QrCode}
      title={t('qr.maker.lockedTitle')}
      body={t('qr.maker.lockedBody')}
    />
  );
}

/** Shows the saved code that the `id` parameter names, and otherwise the editor. */
export function QrMakerScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const { isPro } = useProGate();
  const codes = useStore(useServices().savedQrCodes.store, (state) => state.codes);
  if (!isPro) return <LockedMaker />;

  const code = codes.find((savedCode) => savedCode.id === id);
  return code ? <SavedCodeScreen key={code.id} code={code} /> : <CodeEditor codes={codes} />;
}
