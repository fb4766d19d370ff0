import { createFrameAssembler } from '../../core/bluetooth/chunks';
import { type CloseReason, decodeLinkFrame, type PeerIdentity } from '../../core/bluetooth/linkFrame';
import { SECOND_MS } from '../../core/time';
import type { BluetoothRadio, RadioEvent } from '../../ports/BluetoothRadio';
import { createFrameWriter } from './createFrameWriter';
import type { LinkTimers } from './createLinkTimers';

/** Includes the time in which iOS relaunches the peer's app. */
const HELLO_TIMEOUT_MS = 10 * SECOND_MS;

export type LinkOpenedEvent = Extract<RadioEvent, { type: 'linkOpened' }>;

/** `lost` means that neither end chose to close the link. */
export type LinkEndReason = CloseReason | 'lost';

/** One GATT connection: the `hello` exchange, then frames in both directions. */
export interface Link {
  deviceId: string;
  isCentral: boolean;
  openedAtSteadyMs: number;
  /** Settles when the peer has this phone's `hello`, or the link has failed. */
  helloWrite: Promise<unknown>;
  /** Resolves to false if the link ends first. */
  sendData: (bytes: Uint8Array) => Promise<boolean>;
  receiveChunk: (chunk: Uint8Array) => void;
  closeLink: (reason: CloseReason) => void;
  handleDisconnection: () => void;
}

interface Dependencies {
  identity: PeerIdentity;
  radio: Pick<BluetoothRadio, 'closeLink' | 'sendChunk'>;
  timers: LinkTimers;
  /** Called again if the peer's app restarts while the connection lasts. */
  onHello: (peer: PeerIdentity) => void;
  onData: (peerId: string, bytes: Uint8Array) => void;
  /** Called once. No callback follows it. */
  onEnd: (reason: LinkEndReason) => void;
}

export function openLink(event: LinkOpenedEvent, dependencies: Dependencies): Link {
  const { linkId, deviceId, isCentral, maxChunkBytes } = event;
  const { identity, radio, timers, onHello, onData, onEnd } = dependencies;
  const assembler = createFrameAssembler();
  const writer = createFrameWriter({
    linkId,
    maxChunkBytes,
    radio,
    timers,
    onFailure: () => disconnectLink('lost'),
  });
  const cancelHelloTimeout = timers.startTimeout(() => closeLink('other'), HELLO_TIMEOUT_MS);
  let peerId: string | null = null;
  let hasEnded = false;

  function endLink(reason: LinkEndReason): void {
    if (hasEnded) return;
    hasEnded = true;
    cancelHelloTimeout();
    writer.discardData();
    onEnd(reason);
  }

  function disconnectLink(reason: LinkEndReason): void {
    radio.closeLink(linkId);
    endLink(reason);
  }

  function closeLink(reason: CloseReason): void {
    if (hasEnded) return;
    if (isCentral && reason === 'other') {
      disconnectLink(reason);
      return;
    }
    // A peripheral cannot disconnect, and only `close` carries the reason.
    void writer.writeFrame({ type: 'close', reason }).then(() => radio.closeLink(linkId));
    endLink(reason);
  }

  function receiveHello(peer: PeerIdentity): void {
    if (peer.peerId === identity.peerId) {
      closeLink('other');
      return;
    }
    if (peer.peerId === peerId) return;
    if (peerId !== null) void writer.writeFrame({ type: 'hello', identity });
    peerId = peer.peerId;
    cancelHelloTimeout();
    onHello(peer);
  }

  function receiveChunk(chunk: Uint8Array): void {
    const bytes = assembler.addChunk(chunk);
    const frame = bytes && decodeLinkFrame(bytes);
    if (frame?.type === 'hello') receiveHello(frame.identity);
    if (frame?.type === 'close') disconnectLink(frame.reason);
    if (frame?.type === 'data' && peerId !== null) onData(peerId, frame.bytes);
  }

  return {
    deviceId,
    isCentral,
    openedAtSteadyMs: timers.getSteadyMs(),
    helloWrite: writer.writeFrame({ type: 'hello', identity }),
    sendData: (bytes) => writer.writeFrame({ type: 'data', bytes }),
    receiveChunk,
    closeLink,
    handleDisconnection: () => endLink('lost'),
  };
}
