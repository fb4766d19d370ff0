export interface SharedFile {
  name: string;
  format: 'gpx' | 'text';
  content: string;
}

/** The system's share sheet. A request rejects if the sheet cannot open; resolving does not mean sent. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  /** Writes a temporary file, which replaces the previous one. The receiving app may read it much later. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Throws if the temporary file remains. */
  deleteSharedFile: () => void;
}
