import { type AudioMode, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioOutput, Playback, PlaybackRequest } from '../ports/AudioOutput';
import type { Ports } from '../ports/Ports';
import { createClipFileCache } from './createClipFileCache';
import { isAndroidCallActive } from './isAndroidCallActive';
import { startAudioPlayer } from './startAudioPlayer';

const PLAYBACK_MODE: Partial<AudioMode> = {
  allowsRecording: false,
  // Only with this value does iOS leave the microphone's quieter measurement mode. The lock screen needs it too.
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
};

export function createAudioOutput({ clock, logger }: Pick<Ports, 'clock' | 'logger'>): AudioOutput {
  const clipFileCache = createClipFileCache({ clock, logger });

  async function startPlayback(request: PlaybackRequest): Promise<Playback> {
    // Checked first: on Android `setAudioModeAsync` turns the speakerphone on, also during a call.
    if (!request.isCallIgnored && isAndroidCallActive())
      throw new Error('playback cannot start while a call is active');
    // Set every time, because the microphone switches iOS to a record-only session.
    await setAudioModeAsync(PLAYBACK_MODE);
    const clipFile = clipFileCache.writeClip(request.clip);
    try {
      // By default iOS deactivates the session 100 ms after a pause, which can silence the next player.
      const player = createAudioPlayer({ uri: clipFile.uri }, { keepAudioSessionActive: true });
      return startAudioPlayer({ player, request, logger, clipFile, clipFileCache });
    } catch (error) {
      clipFile.deleteFile();
      throw error;
    }
  }

  return { startPlayback, isBlockedByCall: isAndroidCallActive };
}
