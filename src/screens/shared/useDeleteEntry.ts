import { isAlertOnlyFor } from '../../core/message/isAlertOnlyFor';
import { useServices } from './useServices';

/** Returns a function that deletes an inbox entry, offers Undo, and returns whether it succeeded. */
export function useDeleteEntry(): (id: string) => boolean {
  const { alerts, inbox, t, toasts } = useServices();
  return (id) => {
    inbox.deleteEntry(id);
    if (isAlertOnlyFor(alerts.store.getState().alert, id)) alerts.dismissAlert();
    toasts.showToast({
      tone: 'success',
      title: t('inbox.deleted'),
      action: { label: t('common.undo'), onPress: inbox.undoDeletions },
    });
    return true;
  };
}
