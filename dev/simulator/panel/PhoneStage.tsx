import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { getPhonePath } from '../phoneIds';
import type { PhoneProps, SimulatorProps } from './PhoneConnection';
import { PhoneOutputs } from './PhoneOutputs';

const SCREEN_WIDTH_PX = 390;
const SCREEN_HEIGHT_PX = 844;

/** Renders the phone at its real size, scaled to the width that the layout gives it. */
function PhoneScreen({ phone }: PhoneProps): ReactNode {
  const { appStatus, brightness, notificationTitle } = useStore(phone.device);
  const screenRef = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry) setScale(entry.contentRect.width / SCREEN_WIDTH_PX);
    });
    if (screenRef.current) observer.observe(screenRef.current);
    return () => observer.disconnect();
  }, []);

  return (
    <div className="screen" ref={screenRef} data-brightness={brightness}>
      <iframe
        title={`Phone ${phone.id}`}
        src={getPhonePath(phone.id)}
        width={SCREEN_WIDTH_PX}
        height={SCREEN_HEIGHT_PX}
        style={{ transform: `scale(${scale})` }}
      />
      {appStatus === 'background' && (
        <button className="background-cover" onClick={() => phone.device.setState({ appStatus: 'active' })}>
          Locked
          {notificationTitle !== null && <strong>{notificationTitle}</strong>}
          <span>Unlock</span>
        </button>
      )}
    </div>
  );
}

function PhoneSummary({ phone, environment }: PhoneProps & Pick<SimulatorProps, 'environment'>): ReactNode {
  const platform = useStore(phone.device, (state) => state.platform);
  const links = useStore(environment, (state) => state.links);
  const peerIds = Object.entries(links)
    .filter(([linkId, isInRange]) => isInRange && linkId.includes(phone.id))
    .map(([linkId]) => linkId.replace(phone.id, ''));
  return (
    <span>
      {platform === 'ios' ? 'iPhone' : 'Android'} ·{' '}
      {peerIds.length > 0 ? `near ${peerIds.join(', ')}` : 'alone'}
    </span>
  );
}

export function PhoneStage({ phones, environment, selectedId, onSelect }: SimulatorProps): ReactNode {
  return (
    <main className="stage">
      {phones.map((phone) => (
        <div key={phone.id} className="phone" data-selected={phone.id === selectedId}>
          <header>
            <button aria-label={`${phone.id}: show its controls`} onClick={() => onSelect(phone.id)}>
              {phone.id}
            </button>
            <PhoneSummary phone={phone} environment={environment} />
          </header>
          <PhoneScreen phone={phone} />
          <PhoneOutputs phone={phone} />
        </div>
      ))}
    </main>
  );
}
