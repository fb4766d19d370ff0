import { ED25519_TORSION_SUBGROUP, ed25519 as stockEd25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { getEd25519, reduceModuloP } from './ed25519';

const P = 2n ** 255n - 19n;
const keyBytes = fc.uint8Array({ minLength: 32, maxLength: 32 });

/** RFC 8032, section 7.1, tests 1 to 3. */
const RFC_VECTORS = [
  {
    secretKey: '9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60',
    publicKey: 'd75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a',
    message: '',
    signature:
      'e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e065224901555fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b',
  },
  {
    secretKey: '4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb',
    publicKey: '3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c',
    message: '72',
    signature:
      '92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00',
  },
  {
    secretKey: 'c5aa8df43f9f837bedb7442f31dcb7b166d38535076f094b85ce3a2e0b4458f7',
    publicKey: 'fc51cd8e6218a1a38da47ed00230f0580816ed13ba3303ac5deb911548908025',
    message: 'af82',
    signature:
      '6291d657deec24024827e69c3abe01a30ce548a284743a445e3680d7db5ac3ac18ff9b538d16f290ae67f760984dc6594a7c15e9716ed28dc027beceea1ec40a',
  },
];

describe.each(RFC_VECTORS)('the RFC 8032 vector with the message "$message"', (vector) => {
  const [secretKey, publicKey, message, signature] = Object.values(vector).map(hexToBytes);

  it('derives the public key', () => {
    expect(bytesToHex(getEd25519().getPublicKey(secretKey))).toBe(vector.publicKey);
  });

  it('reproduces the signature', () => {
    expect(bytesToHex(getEd25519().sign(message, secretKey))).toBe(vector.signature);
  });

  it('verifies the signature', () => {
    expect(getEd25519().verify(signature, message, publicKey)).toBe(true);
  });
});

describe('reduceModuloP', () => {
  it.each([
    [0n, 0n],
    [-1n, P - 1n],
    [-P, 0n],
    [P - 1n, P - 1n],
    [P, 0n],
    [P + 18n, 18n],
    [P + 19n, 19n],
    [P * P, 0n],
  ])('reduces %s to %s', (value, expected) => {
    expect(reduceModuloP(value) === expected).toBe(true);
  });

  it('equals the remainder for any sign and size', () => {
    fc.assert(
      fc.property(
        fc.bigInt(-(2n ** 1024n), 2n ** 1024n),
        (value) => reduceModuloP(value) === ((value % P) + P) % P,
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('compared with the stock implementation', () => {
  it('creates the same signatures', () => {
    fc.assert(
      fc.property(keyBytes, fc.uint8Array(), (secretKey, message) => {
        expect(getEd25519().sign(message, secretKey)).toEqual(stockEd25519.sign(message, secretKey));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('gives the same result for a valid signature and for one flipped bit', () => {
    fc.assert(
      fc.property(keyBytes, fc.nat(95), fc.constantFrom(0, 1, 16, 128), (secretKey, index, mask) => {
        const message = Uint8Array.of(index);
        const bytes = concatBytes(
          stockEd25519.sign(message, secretKey),
          stockEd25519.getPublicKey(secretKey),
        );
        bytes[index] ^= mask;
        const input = [bytes.slice(0, 64), message, bytes.slice(64)];
        expect(getEd25519().verify(...input)).toBe(stockEd25519.verify(...input, { zip215: false }));
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('accepts the same public keys', () => {
    const nonCanonicalKey = hexToBytes(`ee${'ff'.repeat(30)}7f`);

    fc.assert(
      fc.property(keyBytes, (key) => {
        expect(getEd25519().utils.isValidPublicKey(key)).toBe(
          stockEd25519.utils.isValidPublicKey(key, false),
        );
      }),
      { seed: 1, numRuns: 200, examples: [[nonCanonicalKey]] },
    );
  });
});

it.each(ED25519_TORSION_SUBGROUP)('rejects a signature by the small-order key %s', (publicKey) => {
  const signature = hexToBytes(`01${'00'.repeat(63)}`);

  expect(getEd25519().verify(signature, Uint8Array.of(1), hexToBytes(publicKey))).toBe(false);
});
