import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MarqueeSpeed } from '../../core/signal/marquee';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import type { DisplayService, ReleaseLock } from '../system/createDisplayService';

export interface MarqueeSession {
  text: string;
  speed: MarqueeSpeed;
}

export interface MarqueeService {
  store: StoreApi<{ session: MarqueeSession | null }>;
  /** Replaces the current session. The display stays awake at maximum brightness until `stopMarquee`. */
  startMarquee: (session: MarqueeSession) => void;
  stopMarquee: () => void;
  resetState: () => void;
}

interface Dependencies {
  display: DisplayService;
  ports: Pick<Ports, 'screenReader'>;
  t: Translate;
}

export function createMarqueeService({ display, ports, t }: Dependencies): MarqueeService {
  const store = createStore<{ session: MarqueeSession | null }>(() => ({ session: null }));
  let releaseLock: ReleaseLock | null = null;

  function startMarquee(session: MarqueeSession): void {
    releaseLock ??= display.acquireLock('bright');
    store.setState({ session });
    ports.screenReader.announceText(t('marquee.announcements.started', { text: session.text }));
  }

  function stopMarquee(): void {
    if (!releaseLock) return;
    releaseLock();
    releaseLock = null;
    store.setState({ session: null });
    ports.screenReader.announceText(t('marquee.announcements.stopped'));
  }

  return { store, startMarquee, stopMarquee, resetState: stopMarquee };
}
