import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Column } from '../../../ui/layout';
import { StatusLabel } from '../../../ui/StatusLabel';
import { useTranslation } from '../../../ui/useTranslation';
import { MeshWarning } from '../../shared/mesh/MeshWarning';
import { useMeshStatus } from '../../shared/mesh/useMeshStatus';
import { MeshDiagram } from '../MeshDiagram';
import { Arrivals } from './Arrivals';
import type { TabProps } from './TabProps';

export function RadioTest({ phoneTest }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { isRunning, title, body } = useMeshStatus();
  const arrivalCount = useStore(phoneTest.store, (state) => state.arrivals.mesh.length);
  if (!isRunning) return <EmptyState icon={Waypoints} title={title} body={body} />;

  return (
    <>
      <MeshWarning />
      <Arrivals channel="mesh" phoneTest={phoneTest} />
      <Card isFlexible>
        <StatusLabel text={t(arrivalCount === 0 ? 'phoneTest.waiting' : 'receive.listening')} />
        <Column justify="center" isFlexible>
          <MeshDiagram peerCount={arrivalCount} />
        </Column>
      </Card>
    </>
  );
}

export function RadioTestActions({ phoneTest, onSelectChannel }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { action } = useMeshStatus();
  const hasArrival = useStore(phoneTest.store, (state) => state.arrivals.mesh.length > 0);
  if (action) return <Button variant="primary" {...action} />;
  return (
    <Button
      variant={hasArrival ? 'primary' : 'secondary'}
      label={t('phoneTest.next')}
      onPress={() => onSelectChannel('acoustic')}
    />
  );
}
