import { createTestHardware } from '../../../test/support/createTestHardware';
import { createServices } from '../createServices';

function createService(texts = [], hardware = createTestHardware()) {
  const { database, savedQrCodes } = createServices(hardware.createPorts());
  const codes = texts.map((text) => {
    const { code } = savedQrCodes.saveCode(text);
    jest.advanceTimersByTime(1000);
    return code;
  });
  const getTexts = () => savedQrCodes.store.getState().codes.map(({ text }) => text);
  return { ...savedQrCodes, database, hardware, codes, getTexts };
}

describe('saveCode', () => {
  it('keeps codes across a restart, newest first, with their line breaks', () => {
    const { hardware } = createService(['first', "Line 1\n'); DROP TABLE SavedQr; --"]);

    expect(createService([], hardware).getTexts()).toEqual(["Line 1\n'); DROP TABLE SavedQr; --", 'first']);
  });

  it('moves text that is already saved to the top', () => {
    expect(createService(['first', 'second', 'first']).getTexts()).toEqual(['first', 'second']);
  });

  it('refuses invalid text with its cause', () => {
    expect(createService().saveCode(' \n')).toEqual({ outcome: 'invalid', error: { reason: 'empty' } });
  });

  it('reports a full disk', () => {
    const { hardware, saveCode } = createService();
    hardware.device.setState({ isDiskFull: true });

    expect(saveCode('first')).toEqual({ outcome: 'save-failed' });
  });
});

describe('deleteCode', () => {
  it('removes only that code', () => {
    const { codes, deleteCode, getTexts } = createService(['first', 'second']);

    deleteCode(codes[0].id);

    expect(getTexts()).toEqual(['second']);
  });

  it('is undone at the same index by restoreCode', () => {
    const { codes, deleteCode, restoreCode, getTexts } = createService(['first', 'second', 'third']);
    deleteCode(codes[1].id);

    restoreCode(codes[1]);

    expect(getTexts()).toEqual(['third', 'second', 'first']);
  });
});

it('resetState reflects an erased table', () => {
  const { database, resetState, getTexts } = createService(['first']);
  database.run('DELETE FROM SavedQr');

  resetState();

  expect(getTexts()).toEqual([]);
});
