import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import type { MessageLocation } from '../../core/message/message';
import { OwnLocationCallout } from '../shared/location/OwnLocationCallout';
import { useDistance } from '../shared/location/useDistance';
import { useDisplayLock } from '../shared/signal/useDisplayLock';
import { useServices } from '../shared/useServices';
import { Compass } from './Compass';

/** Runs the GPS receiver and keeps the display awake while the screen is focused. */
export function SenderDirection({ senderLocation }: { senderLocation: MessageLocation }): ReactNode {
  const distance = useDistance(senderLocation);

  useFocusEffect(useServices().location.startTracking);
  useDisplayLock('awake');

  return (
    <>
      <OwnLocationCallout />
      {distance && <Compass {...distance} />}
    </>
  );
}
