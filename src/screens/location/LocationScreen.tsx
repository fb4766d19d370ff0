import { useFocusEffect } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { StatusDot } from '../../ui/StatusDot';
import { AppScreen } from '../shared/AppScreen';
import { CallButton } from '../shared/CallButton';
import { type LocationProblem, useLocationProblem } from '../shared/useLocationProblem';
import { useServices } from '../shared/useServices';
import { FixDetails } from './FixDetails';

function MissingFix({ problem: { type, title, body } }: { problem: LocationProblem }): ReactNode {
  if (type === 'searching') return <EmptyState icon={Satellite} title={title} body={body} />;
  return <EmptyState icon={type === 'undetermined' ? LocateFixed : LocateOff} title={title} body={body} />;
}

export function LocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { display, location } = useServices();
  const { status, fix } = useStore(location.store);
  const problem = useLocationProblem();
  const isLive = status === 'located' && problem?.type !== 'stale';

  useFocusEffect(location.startTracking);
  // A first fix can take minutes, and the screen must not sleep while the user reads it out.
  useFocusEffect(useCallback(() => display.acquireLock('awake'), [display]));

  return (
    <AppScreen
      title={t('location.title')}
      headerAccessory={isLive && <Badge text={t('location.live')} tone="primary" leading={<StatusDot />} />}
      actions={
        <>
          <CallButton />
          {!fix && problem?.action && <Button variant="primary" {...problem.action} />}
        </>
      }
    >
      {problem && !fix && <MissingFix problem={problem} />}
      {problem && fix && (
        <Callout isWarning title={problem.title} text={problem.body} action={problem.action} />
      )}
      {fix && <FixDetails fix={fix} />}
    </AppScreen>
  );
}
