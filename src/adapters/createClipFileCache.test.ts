import { Platform } from 'react-native';
import { SOUND_IDS } from '../core/signal/sounds';
import { renderSignal } from '../core/signal/soundSignal';
import { createClipFileCache } from './createClipFileCache';
import { createSystemClock } from './createSystemClock';

const RESERVE_URI = 'file:///documents/reserve/playback.bin';
const MEBIBYTE = 1024 * 1024;
const CLIP = { samples: new Int16Array(100), sampleRateHz: 8000 };

const mockDisk = { sizesByUri: new Map(), freeByteCount: 0, writeCount: 0, excludedUris: [] };

jest.mock('expo', () => ({
  requireOptionalNativeModule: () =>
    jest.requireActual('react-native').Platform.OS === 'ios'
      ? { excludeDirectory: (uri) => mockDisk.excludedUris.push(uri) }
      : null,
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
  Directory: function (parentUri, name) {
    return { uri: `${parentUri}/${name}`, exists: false, create: () => undefined };
  },
  File: function (directory, name) {
    const uri = `${directory.uri}/${name}`;
    const deleteFile = () => {
      mockDisk.freeByteCount += mockDisk.sizesByUri.get(uri) ?? 0;
      mockDisk.sizesByUri.delete(uri);
    };
    return {
      uri,
      get exists() {
        return mockDisk.sizesByUri.has(uri);
      },
      get size() {
        return mockDisk.sizesByUri.get(uri) ?? 0;
      },
      write: ({ length }) => {
        deleteFile();
        const writtenByteCount = Math.min(length, mockDisk.freeByteCount);
        mockDisk.sizesByUri.set(uri, writtenByteCount);
        mockDisk.freeByteCount -= writtenByteCount;
        mockDisk.writeCount += 1;
        // Android makes one system call, which fails only if it can write nothing.
        const minByteCount = jest.requireActual('react-native').Platform.OS === 'ios' ? length : 1;
        if (writtenByteCount < minByteCount) throw new Error('disk full');
      },
      delete: deleteFile,
    };
  },
}));

let logger;

function launchCache() {
  const cache = createClipFileCache({ clock: createSystemClock(), logger });
  jest.advanceTimersByTime(5000);
  return cache;
}

function launchCacheAndFillDisk() {
  const cache = launchCache();
  mockDisk.freeByteCount = 0;
  return cache;
}

beforeEach(() => {
  jest.clearAllTimers();
  logger = { logError: jest.fn() };
  Object.assign(mockDisk, {
    sizesByUri: new Map(),
    freeByteCount: 100 * MEBIBYTE,
    writeCount: 0,
    excludedUris: [],
  });
});

describe('the reserve', () => {
  it('is not written during the launch', () => {
    createClipFileCache({ clock: createSystemClock(), logger });

    expect(mockDisk.writeCount).toBe(0);
  });

  it('is written once across launches', () => {
    launchCache();

    launchCache();

    expect(mockDisk.writeCount).toBe(1);
  });

  it('is completed after a crash in mid-write', () => {
    mockDisk.sizesByUri.set(RESERVE_URI, MEBIBYTE);

    launchCache();

    expect(mockDisk.sizesByUri.get(RESERVE_URI)).toBe(8 * MEBIBYTE);
  });

  it('is excluded from backups on iOS', () => {
    launchCache();

    expect(mockDisk.excludedUris).toEqual({ ios: ['file:///documents/reserve'], android: [] }[Platform.OS]);
  });

  it('leaves no file if the free space is insufficient', () => {
    mockDisk.freeByteCount = MEBIBYTE;

    launchCache();

    expect(mockDisk.freeByteCount).toBe(MEBIBYTE);
    expect(logger.logError).toHaveBeenCalledWith('allocateDiskReserve', expect.any(Error));
  });

  it('is kept while the free space is sufficient for the clip', () => {
    launchCache().writeClip(CLIP);

    expect(mockDisk.sizesByUri.has(RESERVE_URI)).toBe(true);
  });
});

describe('on a full disk', () => {
  it.each(SOUND_IDS)('the sound %s is written whole', (id) => {
    const clip = renderSignal({ kind: 'sound', id });

    const { uri } = launchCacheAndFillDisk().writeClip(clip);

    expect(mockDisk.sizesByUri.get(uri)).toBe(44 + clip.samples.byteLength);
  });

  it('a clip that fits only in part is written whole', () => {
    const cache = launchCache();
    mockDisk.freeByteCount = 100;

    const { uri } = cache.writeClip(CLIP);

    expect(mockDisk.sizesByUri.get(uri)).toBe(244);
  });

  it('the reserve is reallocated after the clip is deleted', () => {
    const { deleteFile } = launchCacheAndFillDisk().writeClip(CLIP);

    deleteFile();
    jest.advanceTimersByTime(5000);

    expect([...mockDisk.sizesByUri]).toEqual([[RESERVE_URI, 8 * MEBIBYTE]]);
  });

  it('writeClip throws if the reserve was never allocated', () => {
    mockDisk.freeByteCount = 0;
    const cache = launchCache();

    expect(() => cache.writeClip(CLIP)).toThrow('disk full');
  });
});
