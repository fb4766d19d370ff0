import { getPhonePath, PHONE_PARAMETER, type PhoneId } from '../phoneIds';

interface HistoryEntry {
  state: unknown;
  url: string;
}

/** The router writes URLs without the `phone` parameter, which a reload needs. */
function keepPhoneParameter(phoneId: PhoneId): void {
  for (const method of ['pushState', 'replaceState'] as const) {
    const writeState = history[method].bind(history);
    history[method] = (state: unknown, title, url) =>
      writeState(state, title, getPhonePath(phoneId, url ?? location.href));
  }
}

/** On `popstate`, the router restores a saved stack only if the URL equals the one that it wrote. */
function hidePhoneParameterOnPopState(): void {
  const replaceState = history.replaceState.bind(history);
  addEventListener('popstate', () => {
    const url = new URL(location.href);
    url.searchParams.delete(PHONE_PARAMETER);
    replaceState(history.state, '', url);
    setTimeout(() => history.replaceState(history.state, '', location.href));
  });
}

/** Iframes share one session history, so a real `go(-1)` could navigate another phone. */
function keepHistoryInMemory(): void {
  const replaceState = history.replaceState.bind(history);
  let entries: HistoryEntry[] = [{ state: history.state, url: location.href }];
  let index = 0;

  history.replaceState = (state: unknown, title, url) => {
    replaceState(state, title, url);
    entries[index] = { state, url: location.href };
  };
  history.pushState = (state: unknown, title, url) => {
    index += 1;
    entries = entries.slice(0, index);
    history.replaceState(state, title, url);
  };
  history.go = (delta = 0) => {
    const entry = entries[index + delta];
    if (!entry) return;
    index += delta;
    replaceState(entry.state, '', entry.url);
    setTimeout(() => dispatchEvent(new PopStateEvent('popstate', { state: entry.state })));
  };
  history.back = () => history.go(-1);
  history.forward = () => history.go(1);
}

export function patchHistory(phoneId: PhoneId): void {
  hidePhoneParameterOnPopState();
  keepPhoneParameter(phoneId);
  if (window !== window.top) keepHistoryInMemory();
}
