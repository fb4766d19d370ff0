import { Directory, File, Paths } from 'expo-file-system';
import { encodeWav } from '../core/encodeWav';
import type { AudioClip } from '../ports/AudioOutput';
import type { Ports } from '../ports/Ports';
import { createDiskReserve } from './createDiskReserve';
import { writeWholeFile } from './writeWholeFile';

export interface ClipFile {
  uri: string;
  deleteFile: () => void;
}

export interface ClipFileCache {
  writeClip: (clip: AudioClip) => ClipFile;
}

/** expo-audio plays only files. A clip can encode a message, so its file is deleted when the playback ends. */
export function createClipFileCache({ clock, logger }: Pick<Ports, 'clock' | 'logger'>): ClipFileCache {
  const diskReserve = createDiskReserve({ clock, logger });
  const directory = new Directory(Paths.cache, 'playback');
  let fileCount = 0;

  function deleteEntry(entry: Directory | File): void {
    try {
      if (entry.exists) entry.delete();
    } catch (error) {
      logger.logError('deleteClipFile', error);
    }
  }

  function writeFile(bytes: Uint8Array): File {
    // The system can clear the cache at any time.
    directory.create({ idempotent: true });
    const file = new File(directory, `clip-${++fileCount}.wav`);
    writeWholeFile(file, bytes);
    return file;
  }

  /** expo-file-system has no error code for a full disk, so any failure is retried once. */
  function writeFileUsingReserve(bytes: Uint8Array): File {
    try {
      return writeFile(bytes);
    } catch (error) {
      if (!diskReserve.releaseSpace()) throw error;
      logger.logError('writeClipFile', error);
      return writeFile(bytes);
    }
  }

  // Deletes the clip files of a process that crashed.
  deleteEntry(directory);
  diskReserve.scheduleAllocation();

  return {
    writeClip: (clip) => {
      const file = writeFileUsingReserve(encodeWav(clip));
      return {
        uri: file.uri,
        deleteFile: () => {
          deleteEntry(file);
          diskReserve.scheduleAllocation();
        },
      };
    },
  };
}
