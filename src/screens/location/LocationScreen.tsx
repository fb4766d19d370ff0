import { useFocusEffect } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { Pair } from '../../ui/layout';
import { StatusBadge } from '../../ui/StatusBadge';
import { useTranslation } from '../../ui/useTranslation';
import { CallButton } from '../shared/call/CallButton';
import { DistressSmsButton } from '../shared/call/DistressSmsButton';
import { AppScreen } from '../shared/frame/AppScreen';
import { type LocationProblem, useLocationProblem } from '../shared/location/useLocationProblem';
import { useDisplayLock } from '../shared/signal/useDisplayLock';
import { useServices } from '../shared/useServices';
import { FixDetails } from './FixDetails';

function MissingFix({ problem: { type, title, body } }: { problem: LocationProblem }): ReactNode {
  if (type === 'searching') return <EmptyState icon={Satellite} title={title} body={body} />;
  return <EmptyState icon={type === 'undetermined' ? LocateFixed : LocateOff} title={title} body={body} />;
}

export function LocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const { status, fix } = useStore(location.store);
  const problem = useLocationProblem();

  useFocusEffect(location.startTracking);
  // A first fix can take minutes, and the screen must not sleep while the user reads it out.
  useDisplayLock('awake');

  return (
    <AppScreen
      title={t('location.title')}
      headerAccessory={status === 'located' && <StatusBadge text={t('location.live')} />}
      actions={
        <>
          <Pair isAlwaysSideBySide>
            <DistressSmsButton />
            <CallButton />
          </Pair>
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
