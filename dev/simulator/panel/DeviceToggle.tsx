import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FakeDeviceInputs } from '../../fakes/fakeDevice';
import { Toggle } from './controls';
import type { PhoneProps } from './PhoneConnection';

interface Props extends PhoneProps {
  label: string;
  inputName: Extract<keyof FakeDeviceInputs, `${'is' | 'has' | 'can'}${string}`>;
}

export function DeviceToggle({ phone: { device }, label, inputName }: Props): ReactNode {
  const value = useStore(device, (state) => state[inputName]);
  return <Toggle label={label} value={value} onChange={(isOn) => device.setState({ [inputName]: isOn })} />;
}
