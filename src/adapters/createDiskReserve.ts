import { Directory, File, Paths } from 'expo-file-system';
import { BackupExclusionModule } from '../../modules/backup-exclusion';
import type { CancelTimer } from '../ports/Clock';
import type { Ports } from '../ports/Ports';
import { writeWholeFile } from './writeWholeFile';

/** Exceeds the largest clip, the alpine distress signal, which takes 5.5 MiB. */
const RESERVE_BYTE_COUNT = 8 * 1024 * 1024;

/** Defers the write until after the launch, and lets a released player close its deleted file. */
const ALLOCATION_DELAY_MS = 5000;

export interface DiskReserve {
  /** Schedules the allocation of the reserve, unless it is complete. A failure is logged. */
  scheduleAllocation: () => void;
  /** Frees the reserved space. Returns false if none was allocated. */
  releaseSpace: () => boolean;
}

/** A file of zeros that is deleted to free space for a clip on a full disk. */
export function createDiskReserve({ clock, logger }: Pick<Ports, 'clock' | 'logger'>): DiskReserve {
  // Not in the cache, which the system clears when the disk fills up.
  const directory = new Directory(Paths.document, 'reserve');
  const file = new File(directory, 'playback.bin');
  let cancelAllocation: CancelTimer | undefined;

  function releaseSpace(): boolean {
    if (!file.exists) return false;
    file.delete();
    return true;
  }

  function allocateSpace(): void {
    try {
      if (file.exists && file.size === RESERVE_BYTE_COUNT) return;
      directory.create({ idempotent: true });
      BackupExclusionModule?.excludeDirectory(directory.uri);
      writeWholeFile(file, new Uint8Array(RESERVE_BYTE_COUNT));
    } catch (error) {
      logger.logError('allocateDiskReserve', error);
    }
  }

  return {
    scheduleAllocation: () => {
      cancelAllocation?.();
      cancelAllocation = clock.startTimeout(allocateSpace, ALLOCATION_DELAY_MS);
    },
    releaseSpace,
  };
}
