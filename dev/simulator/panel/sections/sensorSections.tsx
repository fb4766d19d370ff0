import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_DEVICE_INPUTS } from '../../../fakes/fakeDevice';
import { INITIAL_LOCATIONS } from '../../sharedStores';
import { NumberField, Section, Slider, Toggle } from '../controls';
import { DeviceToggle } from '../DeviceToggle';
import type { PhoneProps } from '../PhoneConnection';

const LOCATION_FIELDS = [
  { name: 'lat', label: 'Latitude', min: -90, max: 90 },
  { name: 'lon', label: 'Longitude', min: -180, max: 180 },
  { name: 'accuracyMeters', label: 'Accuracy in metres', min: 0, max: 100_000 },
] as const;

export function BatterySection({ phone }: PhoneProps): ReactNode {
  const { device } = phone;
  const batteryPercent = useStore(device, (state) => state.batteryPercent);
  return (
    <Section title="Battery">
      <Toggle
        label="Level known"
        value={batteryPercent !== null}
        onChange={(isOn) =>
          device.setState({ batteryPercent: isOn ? DEFAULT_DEVICE_INPUTS.batteryPercent : null })
        }
      />
      {batteryPercent !== null && (
        <Slider
          label="Battery level"
          value={batteryPercent}
          onChange={(value) => device.setState({ batteryPercent: value })}
        />
      )}
      <DeviceToggle phone={phone} label="Charging" inputName="isCharging" />
    </Section>
  );
}

export function LocationSection({ phone }: PhoneProps): ReactNode {
  const { device } = phone;
  const { location, headingDegrees } = useStore(device);
  return (
    <Section title="Location and compass">
      <DeviceToggle phone={phone} label="Location switched on" inputName="isLocationOn" />
      <Toggle
        label="GPS fix"
        value={location !== null}
        onChange={(isOn) => device.setState({ location: isOn ? INITIAL_LOCATIONS[phone.id] : null })}
      />
      {location &&
        LOCATION_FIELDS.map(({ name, ...fieldProps }) => (
          <NumberField
            key={name}
            {...fieldProps}
            value={location[name] ?? 0}
            onChange={(value) => device.setState({ location: { ...location, [name]: value } })}
          />
        ))}
      <Toggle
        label="Compass present"
        value={headingDegrees !== null}
        onChange={(isOn) => device.setState({ headingDegrees: isOn ? 0 : null })}
      />
      {headingDegrees !== null && (
        <Slider
          label="Heading"
          value={headingDegrees}
          max={359}
          unit="°"
          onChange={(value) => device.setState({ headingDegrees: value })}
        />
      )}
    </Section>
  );
}
