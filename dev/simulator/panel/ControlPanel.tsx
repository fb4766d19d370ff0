import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { LINKS } from '../phoneIds';
import { Section, Slider, Toggle } from './controls';
import type { PhoneProps, SimulatorProps } from './PhoneConnection';
import { BillingSection } from './sections/BillingSection';
import { AudioSection, CameraSection } from './sections/mediaSections';
import { FrameSection, RadioSection } from './sections/meshSections';
import { BatterySection, LocationSection } from './sections/sensorSections';
import { PermissionSection, PreferenceSection, SystemSection } from './sections/systemSections';

const MAX_NOISE_PERCENT = 50;

function EnvironmentControls({ environment }: Pick<SimulatorProps, 'environment'>): ReactNode {
  const { links, isRadioIdeal, noiseLevel, isByteCorrupted } = useStore(environment);
  return (
    <Section title="Between the phones" isInitiallyOpen>
      <div className="links">
        {LINKS.map(({ id, phoneIds }) => (
          <label key={id}>
            <input
              type="checkbox"
              checked={links[id]}
              onChange={({ target }) => environment.setState({ links: { ...links, [id]: target.checked } })}
            />
            Link {phoneIds.join('–')}
          </label>
        ))}
      </div>
      <Toggle
        label="Ideal Bluetooth"
        value={isRadioIdeal}
        onChange={(value) => environment.setState({ isRadioIdeal: value })}
      />
      <Slider
        label="Acoustic noise"
        value={noiseLevel * 100}
        max={MAX_NOISE_PERCENT}
        onChange={(percent) => environment.setState({ noiseLevel: percent / 100 })}
      />
      <Toggle
        label="Corrupt one byte"
        value={isByteCorrupted}
        onChange={(value) => environment.setState({ isByteCorrupted: value })}
      />
    </Section>
  );
}

function PhoneControls({ phone }: PhoneProps): ReactNode {
  return (
    <section aria-label={`Controls of phone ${phone.id}`}>
      <div className="buttons">
        <button onClick={() => phone.sendCommand({ type: 'goBack' })}>Back</button>
        <button onClick={() => phone.sendCommand({ type: 'restart' })}>Restart</button>
        <button onClick={() => phone.sendCommand({ type: 'reinstall' })}>Reinstall</button>
      </div>
      <RadioSection phone={phone} />
      <SystemSection phone={phone} />
      <PermissionSection phone={phone} />
      <BatterySection phone={phone} />
      <LocationSection phone={phone} />
      <PreferenceSection phone={phone} />
      <AudioSection phone={phone} />
      <CameraSection phone={phone} />
      <BillingSection phone={phone} />
      <FrameSection phone={phone} />
    </section>
  );
}

export function ControlPanel({ phones, environment, selectedId, onSelect }: SimulatorProps): ReactNode {
  const selectedPhone = phones.find(({ id }) => id === selectedId);
  return (
    <aside className="panel" aria-label="Control panel">
      <h1>
        SOS Beacon <span>Simulator</span>
      </h1>
      <EnvironmentControls environment={environment} />
      <div className="phone-selector" role="group" aria-label="Phone to control">
        {phones.map(({ id }) => (
          <button key={id} aria-pressed={id === selectedId} onClick={() => onSelect(id)}>
            Phone {id}
          </button>
        ))}
      </div>
      {selectedPhone && <PhoneControls phone={selectedPhone} />}
    </aside>
  );
}
