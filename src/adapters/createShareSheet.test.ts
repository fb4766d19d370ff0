import { shareAsync } from 'expo-sharing';
import { createShareSheet } from './createShareSheet';

const GPX_FILE = { name: 'report.gpx', format: 'gpx', content: 'ñ' };
const mockBytesByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (parentUri, name) {
    const uri = `${parentUri}/${name}`;
    return { uri, exists: mockBytesByUri.size > 0, create: jest.fn(), delete: () => mockBytesByUri.clear() };
  },
  File: function (directory, name) {
    const uri = `${directory.uri}/${name}`;
    return {
      uri,
      get size() {
        return mockBytesByUri.get(uri).length;
      },
      write: (bytes) => mockBytesByUri.set(uri, [...bytes]),
    };
  },
}));

const shareSheet = createShareSheet();

beforeEach(() => mockBytesByUri.clear());

it('shares a GPX file with its media type', async () => {
  await shareSheet.shareFile(GPX_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/report.gpx', {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

it('keeps only the latest file, in UTF-8', async () => {
  await shareSheet.shareFile({ name: 'report.txt', format: 'text', content: 'Lost' });

  await shareSheet.shareFile(GPX_FILE);

  expect([...mockBytesByUri]).toEqual([['file:///cache/shared/report.gpx', [0xc3, 0xb1]]]);
});

it('deletes the file of an earlier launch', async () => {
  await shareSheet.shareFile(GPX_FILE);

  createShareSheet().deleteSharedFile();

  expect(mockBytesByUri.size).toBe(0);
});
