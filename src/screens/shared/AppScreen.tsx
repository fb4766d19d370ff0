import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { type Activity, ActivityBars } from './ActivityBars';
import { AlertOutlet } from './AlertOutlet';
import { goBack } from './goBack';
import { ToastOutlet } from './ToastOutlet';

interface Props {
  title: string;
  headerAccessory?: ReactNode;
  hasBackButton?: boolean;
  children: ReactNode;
  /** Pinned buttons, the primary one last. */
  actions?: ReactNode;
  hasOwnScroll?: boolean;
  /** The activity that this screen controls itself, and that therefore gets no bar here. */
  ownActivity?: Activity;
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
  const isFocused = useIsFocused();
  return (
    <Screen
      header={
        <Header title={title} accessory={headerAccessory} onBack={hasBackButton ? goBack : undefined} />
      }
      hasOwnScroll={hasOwnScroll}
      footer={
        <>
          {isFocused && (
            <>
              <ToastOutlet />
              <AlertOutlet />
              <ActivityBars ownActivity={ownActivity} />
            </>
          )}
          {actions}
        </>
      }
    >
      {children}
    </Screen>
  );
}
