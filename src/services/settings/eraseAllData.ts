import { compactDatabase, deleteUserRows } from '../../storage/eraseDatabase';
import type { Services } from '../Services';

/**
 * `unchanged`: nothing was deleted or stopped. `incomplete`: the rows are deleted, but a file may contain
 * their bytes.
 */
export type EraseOutcome = 'erased' | 'unchanged' | 'incomplete';

function stopActivities(services: Services): void {
  // First, because releasing a lease would otherwise write the incident back into the database.
  services.incident.resetState();
  services.forwarding.resetState();
  services.relay.resetState();
  services.replies.resetState();
  services.beacon.resetState();
  services.light.resetState();
  services.marquee.resetState();
  services.sound.resetState();
  services.acousticSender.resetState();
  services.acousticListener.resetState();
  services.qrCarousel.resetState();
  services.audio.resetState();
  services.torch.resetState();
  services.battery.resetState();
  services.display.resetState();
}

function resetMemory(services: Services): void {
  services.billing.resetState();
  services.inbox.resetState();
  services.presets.resetState();
  services.toolSettings.resetState();
  services.savedQrCodes.resetState();
  services.qrScanner.resetState();
  services.sender.resetState();
  services.location.resetState();
  services.country.resetState();
  services.alerts.resetState();
  // The action of an undo toast references a deleted item.
  services.toasts.dismissToast();
}

/** Synchronous, so that no packet can arrive between two steps. */
export function eraseAllData(services: Services): EraseOutcome {
  const { database, errorReporter, settings, storage } = services;
  const wasPersistent = storage.isPersistent();
  try {
    deleteUserRows(database);
  } catch (error) {
    errorReporter.logError('deleteUserRows', error);
    return 'unchanged';
  }

  stopActivities(services);
  resetMemory(services);
  try {
    services.ports.shareSheet.deleteSharedFile();
    compactDatabase(database);
  } catch (error) {
    errorReporter.logError('eraseFiles', error);
    return 'incomplete';
  }
  // The file failed during the deletion, so the later steps ran on the in-memory database.
  if (storage.isPersistent() !== wasPersistent) return 'incomplete';

  // Last, because it stops the mesh and opens the notice, which would hide a failure from the user.
  settings.resetState();
  return 'erased';
}
