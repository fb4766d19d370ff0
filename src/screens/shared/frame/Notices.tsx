import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { NoticeArea } from '../../../ui/NoticeArea';
import { useServices } from '../useServices';
import { ActivityBar } from './ActivityBar';
import { ToastOutlet } from './ToastOutlet';
import { type ActivityId, useActivities } from './useActivities';

/** The toast, and the activities other than `ownActivity`. */
export function Notices({ ownActivity }: { ownActivity?: ActivityId }): ReactNode {
  const hasToast = useStore(useServices().toasts.store, (state) => state.toast !== null);
  const activities = useActivities().filter(({ id }) => id !== ownActivity);
  if (!hasToast && activities.length === 0) return null;
  return (
    <NoticeArea>
      <ToastOutlet />
      <ActivityBar activities={activities} />
    </NoticeArea>
  );
}
