import { setStringAsync } from 'expo-clipboard';
import { createClipboard } from './createClipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('rejects when the text was not copied', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(createClipboard().copyText('46.5, 7.8')).rejects.toThrow('setStringAsync returned false');
});
