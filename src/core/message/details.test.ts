import { decodeDetails, EMPTY_DETAILS, encodeDetails } from './details';

describe('details code', () => {
  it('encodes empty details as 0', () => {
    expect(encodeDetails(EMPTY_DETAILS)).toBe(0);
  });

  it('packs the conditions, personCount and floor from the lowest bit', () => {
    const details = { personCount: 3, conditions: ['children', 'bleeding'], floor: 0 };

    expect(encodeDetails(details)).toBe(0b000110_0011_01001);
  });

  it('decodes every 15-bit code to the details that encode to it', () => {
    const codes = Array.from({ length: 2 ** 15 }, (_, code) => code);

    expect(codes.filter((code) => encodeDetails(decodeDetails(code)) !== code)).toEqual([]);
  });

  it.each([undefined, null, '3', -1, 1.5, 1e300])('decodes the invalid code %p as empty details', (code) => {
    expect(decodeDetails(code)).toEqual(EMPTY_DETAILS);
  });

  it('rejects a floor outside FLOOR_RANGE', () => {
    expect(() => encodeDetails({ ...EMPTY_DETAILS, floor: 58 })).toThrow('between -5 and 57; received 58');
  });
});
