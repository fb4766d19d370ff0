import { createScanner } from '../../../test/support/createScanner';
import { createNumberedCodes } from '../../core/qr/maker';

const FIRST_PART = 'SOS1P|b|1/2|SOS1|b|Tent7|17180';
const SECOND_PART = 'SOS1P|b|2/2|00000|Lost';

describe('a maker text in parts', () => {
  const TEXT = '登山道 から\n'.repeat(60).trim();
  const CONTENTS = createNumberedCodes(TEXT).map(({ content }) => content);

  it('shows progress after the first part', () => {
    const { showCodes, getState } = createScanner();

    showCodes([CONTENTS[1]]);

    expect(getState()).toMatchObject({ result: null, progress: { partCount: 4, scannedPartNumbers: [2] } });
  });

  it('shows the whole text after the last part', () => {
    const { showCodes, getState } = createScanner();

    showCodes([...CONTENTS].reverse());

    expect(getState()).toEqual({ progress: null, result: { outcome: 'plain-text', text: TEXT } });
  });

  it('keeps its progress while only one part of the carousel decodes', () => {
    const { showCodes, getState } = createScanner();

    for (let cycleIndex = 0; cycleIndex < 3; cycleIndex += 1) {
      showCodes([CONTENTS[0]], 2000);
      showCodes([], 2000);
    }

    expect(getState()).toMatchObject({ result: null, progress: { scannedPartNumbers: [1] } });
  });

  it('is assembled from static codes that each stay in view', () => {
    const { showCodes, getState } = createScanner();

    for (const content of CONTENTS) showCodes([content], 6000);

    expect(getState()).toEqual({ progress: null, result: { outcome: 'plain-text', text: TEXT } });
  });

  it('is not confused with a static text of the size of a part that starts with a fraction', () => {
    const { showCodes, getState } = createScanner();
    const text = `1/2 ${'a'.repeat(200)}`;

    showCodes([text], 4500);

    expect(getState()).toEqual({ progress: null, result: { outcome: 'plain-text', text } });
  });

  it('is not confused with a short text that starts with a fraction', () => {
    const { showCodes, getState } = createScanner();

    showCodes(['1/2 price']);

    expect(getState().result).toEqual({ outcome: 'plain-text', text: '1/2 price' });
  });

  it('is not confused with a text above the size of a part that starts with a fraction', () => {
    const { showCodes, getState } = createScanner();
    const text = `1/2 ${'a'.repeat(297)}`;

    showCodes([text]);

    expect(getState().result).toEqual({ outcome: 'plain-text', text });
  });
});

describe('parts', () => {
  it('publish their progress once', () => {
    const { qrScanner, showCodes } = createScanner();
    const updates = [];
    qrScanner.store.subscribe(({ progress }) => updates.push(progress));

    showCodes([SECOND_PART], 2000);

    expect(updates).toEqual([{ seriesId: 'b', partCount: 2, scannedPartNumbers: [2] }]);
  });

  it('stay saved while the carousel loops', () => {
    const { showCodes, getState } = createScanner();

    for (const part of [SECOND_PART, FIRST_PART, SECOND_PART, FIRST_PART, SECOND_PART])
      showCodes([part], 2000);

    expect(getState()).toEqual({ progress: null, result: { outcome: 'saved', entryId: 'b' } });
  });

  it('lose their progress after 60 s', () => {
    const { showCodes, getState } = createScanner();
    showCodes([FIRST_PART]);

    jest.advanceTimersByTime(60_000);

    expect(getState().progress).toBeNull();
  });

  it('are discarded by resetState', () => {
    const { qrScanner, showCodes, getState } = createScanner();
    showCodes([FIRST_PART]);

    qrScanner.resetState();
    showCodes([SECOND_PART]);

    expect(getState().progress.scannedPartNumbers).toEqual([2]);
  });
});
