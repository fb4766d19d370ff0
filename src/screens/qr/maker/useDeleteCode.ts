import type { SavedQrCode } from '../../../core/qr/maker';
import { useServices } from '../../shared/useServices';

/** Returns a function that deletes a saved code, shows an undo toast, and returns whether it succeeded. */
export function useDeleteCode(): (code: SavedQrCode) => boolean {
  const { savedQrCodes, t, toasts } = useServices();
  return (code) => {
    if (!savedQrCodes.deleteCode(code.id)) return false;
    toasts.showToast({
      tone: 'success',
      title: t('qr.maker.deleted'),
      action: { label: t('common.undo'), onPress: () => savedQrCodes.restoreCode(code) },
    });
    return true;
  };
}
