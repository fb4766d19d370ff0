import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Toast } from '../../../ui/Toast';
import { useServices } from '../useServices';

export function ToastOutlet({ isErrorOnly = false }: { isErrorOnly?: boolean }): ReactNode {
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  if (!toast || (isErrorOnly && toast.tone !== 'error')) return null;

  const { tone, title, detail, action } = toast;
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      toasts.dismissToast();
      action.onPress();
    },
  };
  return (
    <Toast
      icon={tone === 'error' ? TriangleAlert : Check}
      title={title}
      detail={detail}
      action={dismissingAction}
    />
  );
}
