import { MINUTE_MS, SECOND_MS } from '../time';

export const MAX_PEER_COUNT = 6;
const MAX_OUTGOING_LINK_COUNT = 4;

/** Time for `hello`, the summaries and the first packets. */
const MIN_IDLE_LINK_AGE_MS = 5 * SECOND_MS;
/** A peer that never acknowledges cannot occupy a link for longer than this while another waits. */
const MIN_BUSY_LINK_AGE_MS = MINUTE_MS;

export interface LinkSummary {
  isCentral: boolean;
  ageMs: number;
  /** The peer has acknowledged every packet. */
  isIdle: boolean;
  /** Both ends are iPhones, which cannot find each other again while both are locked. */
  isIosPair: boolean;
}

/** Returns which of two links to one peer is closed. Both ends compute the same result. */
export function selectDuplicateLink<Link extends { isCentral: boolean }>(
  olderLink: Link,
  newerLink: Link,
  isLocalIdLower: boolean,
): Link {
  if (olderLink.isCentral === newerLink.isCentral) return olderLink;
  return olderLink.isCentral === isLocalIdLower ? newerLink : olderLink;
}

function compareEvictionOrder(first: LinkSummary, second: LinkSummary): number {
  return (
    Number(second.isIdle) - Number(first.isIdle) ||
    Number(first.isIosPair) - Number(second.isIosPair) ||
    second.ageMs - first.ageMs
  );
}

export type Admission<Link> = { type: 'accept' } | { type: 'evict'; link: Link } | { type: 'refuse' };

/** Decides on a link to a further peer, given the `links` to all other peers. */
export function decideAdmission<Link extends LinkSummary>(
  links: readonly Link[],
  isCentral: boolean,
): Admission<Link> {
  const outgoingLinks = links.filter((link) => link.isCentral);
  const exceedsOutgoingLimit = isCentral && outgoingLinks.length >= MAX_OUTGOING_LINK_COUNT;
  if (!exceedsOutgoingLimit && links.length < MAX_PEER_COUNT) return { type: 'accept' };

  const [link] = (exceedsOutgoingLimit ? outgoingLinks : links)
    .filter(({ ageMs, isIdle }) => ageMs >= (isIdle ? MIN_IDLE_LINK_AGE_MS : MIN_BUSY_LINK_AGE_MS))
    .sort(compareEvictionOrder);
  return link ? { type: 'evict', link } : { type: 'refuse' };
}
