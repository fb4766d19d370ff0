import { startSignals } from '../../../test/support/startSignals';

const LIGHT_PRESET = { name: 'Camp', colorHex: '#00FF00', rateHz: 2.5, mode: 'steady' };

describe('light presets', () => {
  it('survive a restart, oldest first', () => {
    const { presets, hardware } = startSignals();
    presets.saveLightPreset({ ...LIGHT_PRESET, name: ' Tent ' });
    presets.saveLightPreset(LIGHT_PRESET);

    const { lightPresets } = startSignals(hardware).presets.store.getState();

    expect(lightPresets).toMatchObject([{ name: 'Tent' }, LIGHT_PRESET]);
  });

  it.each([
    ['  ', { reason: 'empty' }],
    ['x'.repeat(25), { reason: 'too-long', length: 25, maxLength: 24 }],
    ['CAMP ', { reason: 'duplicate-name' }],
  ])('reject the name %j', (name, error) => {
    const { presets } = startSignals();
    presets.saveLightPreset(LIGHT_PRESET);

    expect(presets.saveLightPreset({ ...LIGHT_PRESET, name })).toEqual({ isSaved: false, error });
  });

  it('store saturated red at 3 Hz at most', () => {
    const { presets } = startSignals();

    presets.saveLightPreset({ ...LIGHT_PRESET, colorHex: '#FF0000', rateHz: 15 });

    expect(presets.store.getState().lightPresets[0].rateHz).toBe(3);
  });

  it('report a failed write', () => {
    const { presets, device } = startSignals();
    device.setState({ isDiskFull: true });

    expect(presets.saveLightPreset(LIGHT_PRESET)).toEqual({
      isSaved: false,
      error: { reason: 'write-failed' },
    });
  });

  it('can be deleted', () => {
    const { presets } = startSignals();
    const { id } = presets.saveLightPreset(LIGHT_PRESET);

    presets.deleteLightPreset(id);

    expect(presets.store.getState().lightPresets).toEqual([]);
  });

  it('return to their index when a deletion is undone', () => {
    const { presets } = startSignals();
    const ids = ['A', 'B', 'C'].map((name) => presets.saveLightPreset({ ...LIGHT_PRESET, name }).id);
    const undoDeletion = presets.deleteLightPreset(ids[1]);

    undoDeletion();

    expect(presets.store.getState().lightPresets.map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  });
});

describe('marquee presets', () => {
  it.each(['🆘'.repeat(40), "'); DROP TABLE MarqueePreset; --"])('store the text %j', (text) => {
    const { presets } = startSignals();

    presets.saveMarqueePreset({ text, speed: 2 });

    expect(presets.store.getState().marqueePresets).toMatchObject([{ text, speed: 2 }]);
  });

  it('reject 41 characters', () => {
    const result = startSignals().presets.saveMarqueePreset({ text: 'x'.repeat(41), speed: 2 });

    expect(result.error).toEqual({ reason: 'too-long', length: 41, maxLength: 40 });
  });

  it('update the speed of an existing text', () => {
    const { presets } = startSignals();
    presets.saveMarqueePreset({ text: 'CAF\u00c9', speed: 2 });

    presets.saveMarqueePreset({ text: 'CAFE\u0301', speed: 5 });

    expect(presets.store.getState().marqueePresets).toMatchObject([{ text: 'CAF\u00c9', speed: 5 }]);
  });

  it('can be deleted', () => {
    const { presets } = startSignals();
    const { id } = presets.saveMarqueePreset({ text: 'WATER', speed: 2 });

    presets.deleteMarqueePreset(id);

    expect(presets.store.getState().marqueePresets).toEqual([]);
  });
});

it('reloads after the tables were erased', () => {
  const { database, presets } = startSignals();
  presets.saveLightPreset(LIGHT_PRESET);
  database.execute('DELETE FROM LightPreset');

  presets.resetState();

  expect(presets.store.getState().lightPresets).toEqual([]);
});
