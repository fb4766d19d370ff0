import { createPartAssembler } from './createPartAssembler';

const createPart = (partNumber, chunk, fields = {}) => ({
  seriesId: 'a',
  partNumber,
  partCount: 2,
  chunk,
  ...fields,
});

function createAssemblerWithFirstPart() {
  const assembler = createPartAssembler();
  assembler.addPart(createPart(1, 'one'), 0);
  return assembler;
}

describe('addPart', () => {
  it('reports the numbers of the stored parts', () => {
    const assembler = createPartAssembler();
    assembler.addPart(createPart(3, 'three', { partCount: 3 }), 0);

    expect(assembler.addPart(createPart(1, 'one', { partCount: 3 }), 0).progress).toEqual({
      seriesId: 'a',
      partCount: 3,
      scannedPartNumbers: [1, 3],
    });
  });

  it('stays complete when a part repeats', () => {
    const assembler = createAssemblerWithFirstPart();
    assembler.addPart(createPart(2, 'two'), 0);

    expect(assembler.addPart(createPart(1, 'one'), 0)).toEqual({ isComplete: true, payload: 'onetwo' });
  });

  it('discards the stored parts when a part changes', () => {
    const assembler = createAssemblerWithFirstPart();
    assembler.addPart(createPart(2, 'two'), 0);

    expect(assembler.addPart(createPart(1, 'other'), 0).progress.scannedPartNumbers).toEqual([1]);
  });

  it('discards the stored parts when the part count changes', () => {
    const result = createAssemblerWithFirstPart().addPart(createPart(2, 'two', { partCount: 3 }), 0);

    expect(result.progress.scannedPartNumbers).toEqual([2]);
  });

  it.each([
    [59_999, true],
    [60_000, false],
  ])('reports a last part after %d ms with isComplete %s', (monotonicMs, isComplete) => {
    expect(createAssemblerWithFirstPart().addPart(createPart(2, 'two'), monotonicMs).isComplete).toBe(
      isComplete,
    );
  });

  it.each([
    [7, true],
    [8, false],
  ])('reports a last part after %d other ids with isComplete %s', (otherIdCount, isComplete) => {
    const assembler = createAssemblerWithFirstPart();
    for (let index = 0; index < otherIdCount; index++) {
      assembler.addPart(createPart(2, 'other', { seriesId: `other-${index}` }), 0);
    }

    expect(assembler.addPart(createPart(2, 'two'), 0).isComplete).toBe(isComplete);
  });
});
