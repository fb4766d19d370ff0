import { Directory, File, Paths } from 'expo-file-system';
import { encodeWav } from '../core/encodeWav';
import type { AudioClip } from '../ports/AudioOutput';
import type { Logger } from '../ports/Logger';

export interface ClipFile {
  uri: string;
  deleteFile: () => void;
}

export interface ClipFileCache {
  writeClip: (clip: AudioClip) => ClipFile;
}

/** expo-audio plays only files. A clip can hold a message, so its file must not outlast the playback. */
export function createClipFileCache(logger: Logger): ClipFileCache {
  const directory = new Directory(Paths.cache, 'playback');
  let fileCount = 0;

  function deleteEntry(entry: Directory | File): void {
    try {
      if (entry.exists) entry.delete();
    } catch (error) {
      logger.logError('deleteClipFile', error);
    }
  }

  // Removes what a crash left behind.
  deleteEntry(directory);

  return {
    writeClip: (clip) => {
      // The system can clear the cache at any time.
      directory.create({ idempotent: true });
      const file = new File(directory, `clip-${++fileCount}.wav`);
      try {
        file.write(encodeWav(clip));
      } catch (error) {
        deleteEntry(file);
        throw error;
      }
      return { uri: file.uri, deleteFile: () => deleteEntry(file) };
    },
  };
}
