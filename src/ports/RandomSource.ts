export interface RandomSource {
  /** Returns cryptographically secure bytes. */
  getRandomBytes: (byteCount: number) => Uint8Array;
}
