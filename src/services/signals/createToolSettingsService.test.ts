import { createTestPhone } from '../../../test/support/createTestPhone';
import { eraseAllData } from '../settings/eraseAllData';

it('restores the last values after a restart', () => {
  const phone = createTestPhone();
  phone.services.toolSettings.updateSettings({ lightColorHex: '#2BFF6B' });
  phone.services.toolSettings.updateSettings({ practiceValues: { tone: 880, metronome: 90 } });
  jest.advanceTimersByTime(500);

  phone.restartApp();

  expect(phone.services.toolSettings.store.getState()).toMatchObject({
    lightColorHex: '#2BFF6B',
    practiceValues: { tone: 880, metronome: 90 },
  });
});

it('discards a scheduled write when all data is erased', () => {
  const { services } = createTestPhone();
  services.toolSettings.updateSettings({ lightColorHex: '#2BFF6B' });

  eraseAllData(services);
  jest.advanceTimersByTime(500);

  expect(services.toolSettings.store.getState().lightColorHex).toBeUndefined();
  expect(services.database.getRows('SELECT * FROM ToolSettings')).toEqual([]);
});
