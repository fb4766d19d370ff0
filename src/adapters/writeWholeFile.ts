import type { File } from 'expo-file-system';

/** Writes all of `bytes`, or throws and leaves no file. */
export function writeWholeFile(file: File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
    // On Android a disk that fills up in mid-write truncates the file without an error.
    if (file.size !== bytes.length) {
      throw new Error(`file.size must be ${bytes.length} after the write; received ${file.size}`);
    }
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}
