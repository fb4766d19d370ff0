import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav } from '../../../src/core/encodeWav';
import type { AudioClip } from '../../../src/ports/AudioOutput';
import { test as baseTest } from './fixtures';

/**
 * Returns a `test` whose Chromium has a fake microphone that loops `clip`. A phone captures it with
 * `peripherals: { microphoneSource: 'computer' }`.
 */
export function createTestWithMicrophoneInput(clip: AudioClip) {
  return baseTest.extend({
    launchOptions: [
      async ({ launchOptions }, provide, { project, workerIndex }) => {
        const wavPath = path.join(project.outputDir, `microphone-${workerIndex}.wav`);
        mkdirSync(project.outputDir, { recursive: true });
        writeFileSync(wavPath, encodeWav(clip));
        await provide({
          ...launchOptions,
          args: [
            ...(launchOptions.args ?? []),
            '--use-fake-ui-for-media-stream',
            '--use-fake-device-for-media-stream',
            `--use-file-for-fake-audio-capture=${wavPath}`,
          ],
        });
      },
      { scope: 'worker' },
    ],
  });
}
