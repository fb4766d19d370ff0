import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { DoubleTapGuard } from '../../../ui/DoubleTapGuard';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { SheetNoticesContext } from '../../../ui/Sheet';
import { doubleTapGuardsMs } from '../../../ui/tokens';
import { AlertOutlet } from '../alerts/AlertOutlet';
import { goBack } from './goBack';
import { Notices } from './Notices';
import { ToastOutlet } from './ToastOutlet';
import type { ActivityId } from './useActivities';

const SHEET_NOTICES = <ToastOutlet isErrorOnly />;

interface Props {
  title: string;
  headerAccessory?: ReactNode;
  hasBackButton?: boolean;
  children: ReactNode;
  /** Pinned buttons, the primary one last. */
  actions?: ReactNode;
  hasOwnScroll?: boolean;
  /** The activity that this screen controls itself, and that therefore is left out of its bar. */
  ownActivity?: ActivityId;
}

/** Reads the focus here, so that a change of focus does not render the whole screen. */
function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

/** A screen with the app's header, and with toasts, alerts and running activities above its actions. */
export function AppScreen({
  title,
  headerAccessory,
  hasBackButton = true,
  children,
  actions,
  hasOwnScroll,
  ownActivity,
}: Props): ReactNode {
  // Home is not opened by a tap, and its SOS button must respond from the first frame.
  const [wasPushed] = useState(() => router.canGoBack());
  return (
    <SheetNoticesContext value={SHEET_NOTICES}>
      <Screen
        header={
          <Header title={title} accessory={headerAccessory} onBack={hasBackButton ? goBack : undefined} />
        }
        hasOwnScroll={hasOwnScroll}
        notices={
          <WhileFocused>
            <AlertOutlet />
            <Notices ownActivity={ownActivity} />
          </WhileFocused>
        }
        footer={actions}
      >
        {children}
      </Screen>
      {wasPushed && <DoubleTapGuard durationMs={doubleTapGuardsMs.screen} />}
    </SheetNoticesContext>
  );
}
