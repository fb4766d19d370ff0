import { type ReactNode, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';
import { Section, Select, Toggle } from '../controls';
import { DeviceToggle } from '../DeviceToggle';
import type { PhoneProps } from '../PhoneConnection';

export function RadioSection({ phone }: PhoneProps): ReactNode {
  const { device } = phone;
  const { appStatus, platform, isAirplaneModeOn } = useStore(device);
  return (
    <Section title="Platform and radios" isInitiallyOpen>
      <Select
        label="Platform"
        value={platform}
        options={{ ios: 'iPhone', android: 'Android' }}
        onChange={(value) => device.setState({ platform: value })}
      />
      <Toggle
        label="Locked"
        value={appStatus === 'background'}
        onChange={(isLocked) => device.setState({ appStatus: isLocked ? 'background' : 'active' })}
      />
      <Toggle
        label="Airplane mode"
        value={isAirplaneModeOn}
        onChange={(isOn) =>
          device.setState({ isAirplaneModeOn: isOn, isWifiOn: !isOn, isBluetoothOn: !isOn })
        }
      />
      <DeviceToggle phone={phone} label="Wi-Fi" inputName="isWifiOn" />
      <DeviceToggle phone={phone} label="Bluetooth" inputName="isBluetoothOn" />
      <DeviceToggle phone={phone} label="Mesh supported" inputName="isMeshSupported" />
      <DeviceToggle phone={phone} label="Google Play services" inputName="hasPlayServices" />
    </Section>
  );
}

function createExampleFrame(): string {
  return JSON.stringify({
    v: 1,
    id: createUuid(),
    origin: 'injector',
    tag: 'Trail2',
    text: 'Injured',
    ttl: 5,
    hops: 0,
    ts: Math.floor(Date.now() / 1000),
  });
}

export function FrameSection({ phone }: PhoneProps): ReactNode {
  const [frame, setFrame] = useState(createExampleFrame);
  return (
    <Section title="Inject a mesh frame">
      <textarea
        aria-label="Raw frame"
        rows={5}
        spellCheck={false}
        value={frame}
        onChange={({ target }) => setFrame(target.value)}
      />
      <div className="buttons">
        <button onClick={() => setFrame(createExampleFrame())}>New example</button>
        <button
          onClick={() => phone.sendCommand({ type: 'injectFrame', bytes: new TextEncoder().encode(frame) })}
        >
          Inject
        </button>
      </div>
    </Section>
  );
}
