/** Neither value depends on the wall clock, and neither may leave the device. */
export interface BootClock {
  /** The time since the device booted, including sleep. */
  getBootMs: () => number;
  /** Equal across the launches of one boot and different after a reboot. Null if the system denies access to it. */
  getBootId: () => string | null;
}
