import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { isPatternOn } from '../../../src/core/signal/pattern';
import type { FakeSystemEvent } from '../../fakes/createFakeSystemPorts';
import type { FakeDeviceOutputs } from '../../fakes/fakeDevice';
import { getSharedMonotonicMs } from '../getSharedMonotonicMs';
import type { PhoneProps } from './PhoneConnection';

function describeSystemEvent(event: FakeSystemEvent): string {
  switch (event.type) {
    case 'announcement':
      return event.text;
    case 'dialer':
      return `Dialer: ${event.phoneNumber}`;
    case 'haptic':
      return `Haptic: ${event.effect}`;
    case 'map':
      return `Map: ${event.label} at ${event.lat}, ${event.lon}`;
    case 'share':
      return `Share: ${event.text}`;
    case 'shareFile':
      return `Share file: ${event.name}`;
    case 'sms':
      return `SMS to ${event.recipient ?? 'nobody yet'}: ${event.body}`;
    case 'settings':
      return `Settings: ${event.page}`;
  }
}

function Indicator({ label, isOn }: { label: string; isOn: boolean }): ReactNode {
  return (
    <span className="indicator" role="img" aria-label={`${label} ${isOn ? 'on' : 'off'}`} data-on={isOn}>
      {label}
    </span>
  );
}

function TorchIndicator({ torchPattern }: Pick<FakeDeviceOutputs, 'torchPattern'>): ReactNode {
  const [isLit, setIsLit] = useState(false);

  useEffect(() => {
    if (!torchPattern) return undefined;
    let frameId = requestAnimationFrame(function updateTorch() {
      setIsLit(
        isPatternOn(torchPattern.durationsMs, getSharedMonotonicMs() - torchPattern.startedAtMonotonicMs),
      );
      frameId = requestAnimationFrame(updateTorch);
    });
    return () => cancelAnimationFrame(frameId);
  }, [torchPattern]);

  return <Indicator label="Torch" isOn={torchPattern !== null && isLit} />;
}

function Reading({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <>
      <dt>{label}</dt>
      <dd title={value ?? undefined}>{value ?? '–'}</dd>
    </>
  );
}

/** Shows the phone's `FakeDeviceOutputs`. */
export function PhoneOutputs({ phone }: PhoneProps): ReactNode {
  const state = useStore(phone.device);
  const lastSystemEvent = useStore(phone.peripherals, (peripherals) => peripherals.lastSystemEvent);
  const volume = `${Math.round(state.volume * 100)}%`;
  return (
    <section className="outputs" aria-label={`Hardware of phone ${phone.id}`}>
      <div className="indicators">
        <TorchIndicator torchPattern={state.torchPattern} />
        <Indicator label="Awake" isOn={state.isKeptAwake} />
        <Indicator label="GPS" isOn={state.isGpsRunning} />
        <Indicator label="Mic" isOn={state.isMicrophoneOpen} />
        <Indicator label="Cam" isOn={state.isCameraOpen} />
      </div>
      <dl>
        <Reading label="Brightness" value={state.brightness} />
        <Reading label="Volume" value={state.playbackTitle ? `${volume} · ${state.playbackTitle}` : volume} />
        <Reading label="Notification" value={state.notificationTitle} />
        <Reading label="Last request" value={lastSystemEvent && describeSystemEvent(lastSystemEvent)} />
      </dl>
    </section>
  );
}
