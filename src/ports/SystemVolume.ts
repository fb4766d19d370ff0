export interface VolumeReading {
  /** `external`: headphones, Bluetooth or any other output that replaces the loudspeaker. */
  route: 'loudspeaker' | 'external';
  /** Media volume from 0 to 1. */
  volume: number;
}

export interface SystemVolume {
  readVolume: () => Promise<VolumeReading>;
  /** The platform may ignore the request; `readVolume` reports the result. */
  setVolume: (volume: number) => Promise<void>;
}
