import type { CancelTimer, Clock } from '../../src/ports/Clock';
import type { NotificationKind, NotificationRequest, Notifier } from '../../src/ports/Notifier';
import type { FakeDevice } from './fakeDevice';

const KINDS: NotificationKind[] = ['distress', 'update'];

/** `systemClock` must keep running while the app is suspended, because the system schedules the repeats. */
export function createFakeNotifier(device: FakeDevice, systemClock: Clock): Notifier {
  const cancelFunctionsByKind = new Map<NotificationKind, CancelTimer[]>();

  function setTitle(kind: NotificationKind, title: string | undefined): void {
    const titles = { ...device.getState().notificationTitlesByKind, [kind]: title };
    device.setState({
      notificationTitlesByKind: titles,
      notificationTitle: titles.distress ?? titles.update ?? null,
    });
  }

  function deliverNotification({ kind, title }: NotificationRequest): void {
    const { appStatus, notificationSoundCount, permissions, platform } = device.getState();
    const isOnScreen = appStatus !== 'background';
    const isPermitted = permissions.notifications === 'granted';
    if (isPermitted && !isOnScreen) setTitle(kind, title);
    if (isPermitted || (isOnScreen && platform === 'android'))
      device.setState({ notificationSoundCount: notificationSoundCount + 1 });
  }

  function removeNotification(kind: NotificationKind): void {
    cancelFunctionsByKind.get(kind)?.forEach((cancelTimer) => cancelTimer());
    setTitle(kind, undefined);
  }

  return {
    postNotification: (request) => {
      removeNotification(request.kind);
      deliverNotification(request);
      cancelFunctionsByKind.set(
        request.kind,
        request.repeatDelaysMs.map((delayMs) =>
          systemClock.startTimeout(() => deliverNotification(request), delayMs),
        ),
      );
      return Promise.resolve();
    },
    dismissNotification: (kind) => {
      (kind ? [kind] : KINDS).forEach(removeNotification);
      return Promise.resolve();
    },
  };
}
