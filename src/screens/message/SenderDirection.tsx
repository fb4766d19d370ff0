import { useFocusEffect } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getRelativePosition } from '../../core/geo/relativePosition';
import type { MessageLocation } from '../../core/message/message';
import { Callout } from '../../ui/Callout';
import { useDisplayLock } from '../shared/useDisplayLock';
import { useLocationProblem } from '../shared/useLocationProblem';
import { useServices } from '../shared/useServices';
import { Compass } from './Compass';

/** Runs the GPS receiver, and keeps the screen awake for the walk, while it is in view. */
export function SenderDirection({ senderLocation }: { senderLocation: MessageLocation }): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const fix = useStore(location.store, (state) => state.fix);
  const problem = useLocationProblem();

  useFocusEffect(location.startTracking);
  useDisplayLock('awake');

  return (
    <>
      {problem && (
        <Callout
          isWarning
          icon={fix ? undefined : LocateFixed}
          title={problem.title}
          text={!fix && problem.action ? t('message.needsOwnPosition') : problem.body}
          action={problem.action}
        />
      )}
      {fix && <Compass position={getRelativePosition(fix, senderLocation)} />}
    </>
  );
}
