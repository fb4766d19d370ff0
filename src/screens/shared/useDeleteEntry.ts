import { useCallback } from 'react';
import { isAlertOnlyFor } from '../../core/message/isAlertOnlyFor';
import { useServices } from './useServices';

/** Returns a function that deletes an inbox entry and offers Undo for all deletions in a row. */
export function useDeleteEntry(): (id: string) => void {
  const { alerts, inbox, t, toasts } = useServices();
  return useCallback(
    (id) => {
      const count = inbox.deleteEntry(id);
      if (isAlertOnlyFor(alerts.store.getState().alert, id)) alerts.dismissAlert();
      toasts.showToast({
        tone: 'success',
        title: count === 1 ? t('inbox.deleted') : t('inbox.deletedCount', { count }),
        action: { label: t('common.undo'), onPress: inbox.undoDeletions },
      });
    },
    [alerts, inbox, t, toasts],
  );
}
