import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row, Section, Select, Slider } from '../controls';
import { DeviceToggle } from '../DeviceToggle';
import type { PhoneProps } from '../PhoneConnection';

export function AudioSection({ phone }: PhoneProps): ReactNode {
  const { device, peripherals } = phone;
  const { audioRoute, volume } = useStore(device);
  const microphoneSource = useStore(peripherals, (state) => state.microphoneSource);
  return (
    <Section title="Audio">
      <Select
        label="Audio route"
        value={audioRoute}
        options={{ loudspeaker: 'Loudspeaker', external: 'Headphones' }}
        onChange={(value) => device.setState({ audioRoute: value })}
      />
      <Slider
        label="Volume"
        value={volume * 100}
        onChange={(percent) => device.setState({ volume: percent / 100 })}
      />
      <DeviceToggle phone={phone} label="App can set the volume" inputName="canSetVolume" />
      <Select
        label="Microphone input"
        value={microphoneSource}
        options={{ phones: 'Other phones', computer: 'This computer' }}
        onChange={(value) => peripherals.setState({ microphoneSource: value })}
      />
    </Section>
  );
}

export function CameraSection({ phone }: PhoneProps): ReactNode {
  const { peripherals } = phone;
  const cameraSource = useStore(peripherals, (state) => state.cameraSource);

  function selectImage(file: File | undefined): void {
    if (file) peripherals.setState({ cameraSource: 'image', cameraImageUrl: URL.createObjectURL(file) });
  }

  return (
    <Section title="Camera and flash">
      <DeviceToggle phone={phone} label="Flash present" inputName="hasTorch" />
      <Select
        label="Camera input"
        value={cameraSource}
        options={{ phones: 'Other phones', image: 'Image file', webcam: 'Webcam' }}
        onChange={(value) => peripherals.setState({ cameraSource: value })}
      />
      <Row label="Image file">
        {(id) => (
          <input
            id={id}
            type="file"
            accept="image/*"
            onChange={({ target }) => selectImage(target.files?.[0])}
          />
        )}
      </Row>
    </Section>
  );
}
