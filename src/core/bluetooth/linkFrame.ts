import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';

export const PEER_ID_BYTE_COUNT = 8;

/** `hello` is also sent between the relay's frames on the platform transport, so no relay frame starts with these. */
const FRAME_TYPES = { hello: 0xf1, data: 0xf2, close: 0xf3 } as const;
const LINK_VERSION = 1;
const PLATFORM_CODES = { android: 0, ios: 1 } as const;
const HELLO_HEADER_BYTE_COUNT = 3;
const HELLO_BYTE_COUNT = HELLO_HEADER_BYTE_COUNT + PEER_ID_BYTE_COUNT;
const CLOSE_REASON_CODES = { other: 0, rotation: 1 } as const;

export interface PeerIdentity {
  /** 16 random lower-case hexadecimal digits. */
  peerId: string;
  platform: keyof typeof PLATFORM_CODES;
}

/** After `rotation` both sides skip each other for a while. After `other` they back off and reconnect. */
export type CloseReason = keyof typeof CLOSE_REASON_CODES;

export type LinkFrame =
  | { type: 'hello'; identity: PeerIdentity }
  | { type: 'data'; bytes: Uint8Array }
  | { type: 'close'; reason: CloseReason };

export function encodeLinkFrame(frame: LinkFrame): Uint8Array {
  switch (frame.type) {
    case 'hello': {
      const { peerId, platform } = frame.identity;
      const header = Uint8Array.of(FRAME_TYPES.hello, LINK_VERSION, PLATFORM_CODES[platform]);
      return concatBytes(header, hexToBytes(peerId));
    }
    case 'data':
      return concatBytes(Uint8Array.of(FRAME_TYPES.data), frame.bytes);
    case 'close':
      return Uint8Array.of(FRAME_TYPES.close, CLOSE_REASON_CODES[frame.reason]);
  }
}

/** Returns null for an unknown type or a short `hello`. A later version may append bytes to `hello` and `close`. */
export function decodeLinkFrame(bytes: Uint8Array): LinkFrame | null {
  if (bytes[0] === FRAME_TYPES.data) return { type: 'data', bytes: bytes.subarray(1) };
  if (bytes[0] === FRAME_TYPES.close) {
    return { type: 'close', reason: bytes[1] === CLOSE_REASON_CODES.rotation ? 'rotation' : 'other' };
  }
  if (bytes[0] !== FRAME_TYPES.hello || bytes.length < HELLO_BYTE_COUNT) return null;
  const peerId = bytesToHex(bytes.subarray(HELLO_HEADER_BYTE_COUNT, HELLO_BYTE_COUNT));
  const platform = bytes[2] === PLATFORM_CODES.ios ? 'ios' : 'android';
  return { type: 'hello', identity: { peerId, platform } };
}
