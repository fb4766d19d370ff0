import { type ComponentType, useState } from 'react';
import { openCommandChannel } from '../phoneCommands';
import { PHONE_IDS, type PhoneId } from '../phoneIds';
import { openEnvironmentStore, openPhoneStores } from '../sharedStores';
import { ControlPanel } from './ControlPanel';
import type { PhoneConnection } from './PhoneConnection';
import { PhoneStage } from './PhoneStage';
import './stage.css';
import './panel.css';

function connectToPhone(id: PhoneId): PhoneConnection {
  const stores = openPhoneStores(id);
  // The object URL of a chosen image expired with the previous page.
  stores.peripherals.setState({ cameraImageUrl: null });
  return { id, ...stores, sendCommand: openCommandChannel(id).emit };
}

export function createSimulatorPage(): ComponentType {
  const environment = openEnvironmentStore();
  const phones = PHONE_IDS.map(connectToPhone);

  return function SimulatorPage() {
    const [selectedId, setSelectedId] = useState<PhoneId>('A');
    const sharedProps = { phones, environment, selectedId, onSelect: setSelectedId };
    return (
      <div className="simulator">
        <PhoneStage {...sharedProps} />
        <ControlPanel {...sharedProps} />
      </div>
    );
  };
}
