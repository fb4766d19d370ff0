import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { createBattery } from './createBattery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
}));

it.each([
  [0.10000000149, 'UNPLUGGED', { levelPercent: 10, isCharging: false }],
  [0, 'CHARGING', { levelPercent: 0, isCharging: true }],
  [1, 'FULL', { levelPercent: 100, isCharging: true }],
  [0.8, 'NOT_CHARGING', { levelPercent: 80, isCharging: false }],
  [-1, 'UNKNOWN', { levelPercent: null, isCharging: false }],
])('maps level %d and state %s to %j', async (level, stateName, expectedReading) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  getBatteryStateAsync.mockResolvedValue(BatteryState[stateName]);

  expect(await createBattery().readBattery()).toEqual(expectedReading);
});
