import { eddsa, type EdDSA, edwards } from '@noble/curves/abstract/edwards.js';
import { Field, type IField } from '@noble/curves/abstract/modular.js';
import { sha512 } from '@noble/hashes/sha2.js';

// The Ed25519 of @noble/curves, with field arithmetic that avoids BigInt's `%`, which is slow on Hermes.
// The constants and the square root are those of RFC 8032, sections 5.1 and 5.1.3.

const BIT_COUNT = 255n;
const LOW_BITS_MASK = (1n << BIT_COUNT) - 1n;
const P = (1n << BIT_COUNT) - 19n;
const SQRT_MINUS_ONE = 0x2b8324804fc1df0b2b4d00993dfbd7a72f431806ad2fe478c4ee1b274a0ea0b0n;
const CURVE = {
  p: P,
  n: (1n << 252n) + 0x14def9dea2f79cd65812631a5cf5d3edn,
  h: 8n,
  a: P - 1n,
  d: 0x52036cee2b6ffe738cc740797779e89800700a4d4141d8ab75eb4dca135978a3n,
  Gx: 0x216936d3cd6e53fec0a4e231fdd6dc5c692cc7609525a7b2c9562d608f25d51an,
  Gy: 0x6666666666666666666666666666666666666666666666666666666666666658n,
};
/**
 * The first signature or verification builds a table in one turn of the event loop: 344 points at this
 * window size, and 1,408 at the default of 6.
 */
const BASE_WINDOW_SIZE = 3;

/** Returns `value` modulo `P`, for any sign and size, using 2^255 = 19 (mod P). */
export function reduceModuloP(value: bigint): bigint {
  let result = value;
  while (result > LOW_BITS_MASK || result < 0n)
    result = (result & LOW_BITS_MASK) + 19n * (result >> BIT_COUNT);
  return result < P ? result : result - P;
}

function multiplyModuloP(first: bigint, second: bigint): bigint {
  return reduceModuloP(first * second);
}

function squareRepeatedly(value: bigint, squareCount: number): bigint {
  let result = value;
  for (let index = 0; index < squareCount; index += 1) result = reduceModuloP(result * result);
  return result;
}

/** Returns `value` to the power of 2^`bitCount` − 1. */
function raiseToAllOnes(value: bigint, bitCount: number): bigint {
  if (bitCount === 1) return value;
  if (bitCount % 2 === 1)
    return multiplyModuloP(squareRepeatedly(raiseToAllOnes(value, bitCount - 1), 1), value);
  const halfPower = raiseToAllOnes(value, bitCount / 2);
  return multiplyModuloP(squareRepeatedly(halfPower, bitCount / 2), halfPower);
}

/** Returns a square root of `u` / `v`, if one exists. */
function computeRatioRoot(u: bigint, v: bigint): { isValid: boolean; value: bigint } {
  const uv3 = reduceModuloP(u * v * v * v);
  const uv7 = multiplyModuloP(uv3, squareRepeatedly(v, 2));
  // The exponent (P − 5) / 8 is (2^250 − 1) × 4 + 1.
  const candidate = multiplyModuloP(uv3, multiplyModuloP(squareRepeatedly(raiseToAllOnes(uv7, 250), 2), uv7));
  const vx2 = reduceModuloP(v * candidate * candidate);
  if (vx2 === u) return { isValid: true, value: candidate };
  return { isValid: vx2 === reduceModuloP(-u), value: multiplyModuloP(candidate, SQRT_MINUS_ONE) };
}

/** Fermat's little theorem. The exponent P − 2 is (2^250 − 1) × 32 + 11. */
function invertModuloP(value: bigint): bigint {
  if (value === 0n) throw new RangeError('value must not be 0');
  const eleventhPower = multiplyModuloP(squareRepeatedly(value, 3), raiseToAllOnes(value, 2));
  return multiplyModuloP(squareRepeatedly(raiseToAllOnes(value, 250), 5), eleventhPower);
}

function createField(): IField<bigint> {
  const overrides: Partial<IField<bigint>> = {
    create: reduceModuloP,
    neg: (value) => reduceModuloP(-value),
    add: (first, second) => reduceModuloP(first + second),
    sub: (first, second) => reduceModuloP(first - second),
    mul: (first, second) => reduceModuloP(first * second),
    inv: invertModuloP,
    sqr: (value) => reduceModuloP(value * value),
  };
  return Object.setPrototypeOf(overrides, Field(P, { isLE: true })) as IField<bigint>;
}

/** RFC 8032, section 5.1.5, step 2. */
function pruneScalar(hash: Uint8Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(hash);
  bytes[0] = (bytes[0] ?? 0) & 0b1111_1000;
  bytes[31] = ((bytes[31] ?? 0) & 0b0111_1111) | 0b0100_0000;
  return bytes;
}

let ed25519: EdDSA | undefined;

/** Builds the curve on the first call, which keeps the work out of launch. It rejects non-canonical encodings. */
export function getEd25519(): EdDSA {
  if (ed25519) return ed25519;
  const Point = edwards(CURVE, { Fp: createField(), uvRatio: computeRatioRoot });
  Point.BASE.precompute(BASE_WINDOW_SIZE);
  ed25519 = eddsa(Point, sha512, { adjustScalarBytes: pruneScalar, zip215: false });
  return ed25519;
}

/** Builds the table that the first verification would otherwise build. */
export function prepareVerification(): void {
  getEd25519().Point.BASE.multiplyUnsafe(2n);
}

/** Builds the table that the first signature would otherwise build. */
export function prepareSigning(): void {
  getEd25519().Point.BASE.multiply(2n);
}
