import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import type { FakeDevice } from '../../fakes/fakeDevice';
import './systemBars.css';

const CLOCK_INTERVAL_MS = 10_000;
const BATTERY_FILL_WIDTH = 18;

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

/** Draws the status bar and the home indicator over the safe-area insets. */
export function SystemBars({ device }: { device: FakeDevice }): ReactNode {
  const { batteryPercent, brightness, isAirplaneModeOn, isCallActive } = useStore(device);
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(formatCurrentTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // A browser cannot observe that the app hides the bars; the full-screen signals also maximise brightness.
  if (brightness === 'maximum') return null;

  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span data-text={isCallActive ? `${time} · Call` : time} />
        <svg width="56" height="16" viewBox="0 0 56 16" fill="currentColor">
          {isAirplaneModeOn ? (
            <path d="M20 8q0-1.3-3-1.3h-3L9.5 1H7.7l2 5.7H6L4.5 4.7H3L4 8l-1 3.3h1.5L6 9.3h3.7l-2 5.7h1.8L14 9.3h3q3 0 3-1.3" />
          ) : (
            <path d="M3 10h3v4H3zm4.7-2h3v6h-3zm4.7-3h3v9h-3zM17 2h3v12h-3z" opacity="0.35" />
          )}
          <rect x="29.5" y="2.5" width="22" height="11" rx="3.5" fill="none" stroke="currentColor" />
          <rect
            x="31.5"
            y="4.5"
            width={(BATTERY_FILL_WIDTH * (batteryPercent ?? 0)) / 100}
            height="7"
            rx="1.5"
          />
          <rect x="53" y="6" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
