import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFile, ShareSheet } from '../ports/ShareSheet';
import { writeWholeFile } from './writeWholeFile';

const FILE_TYPES = {
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  text: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFile(): void {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

async function shareFile({ name, format, content }: SharedFile): Promise<void> {
  deleteSharedFile();
  const directory = getDirectory();
  directory.create();
  const file = new File(directory, name);
  writeWholeFile(file, new TextEncoder().encode(content));
  await shareAsync(file.uri, FILE_TYPES[format]);
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function createShareSheet(): ShareSheet {
  return { shareText, shareFile, deleteSharedFile };
}
