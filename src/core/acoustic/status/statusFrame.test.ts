import vectors from '../../../../docs/vectors/status.json';
import { encodeTones } from '../treeCode/treeCode';
import { decodeStatusValues, encodeStatusValues, STATUS_CODE } from './statusFrame';

describe.each(vectors)('test vector $status.idPrefix', ({ status, values, tones }) => {
  it('matches the values', () => {
    expect(encodeStatusValues(status)).toEqual(values);
  });

  it('matches the tones', () => {
    expect(encodeTones(STATUS_CODE, values)).toEqual(tones);
  });

  it('decodes to its status', () => {
    expect(decodeStatusValues(values)).toEqual(status);
  });

  it('fails the CRC when any one value changes', () => {
    const results = values.map((value, index) => decodeStatusValues(values.with(index, value ^ 1)));

    expect(new Set(results)).toEqual(new Set([null]));
  });
});
