import { flushPromises } from './advanceSeconds';
import { createTestHardware } from './createTestHardware';
import { startSignals } from './startSignals';

const ONE_SECOND_CLIP = { samples: new Int16Array(8000), sampleRateHz: 8000 };

export function createPlaybackClient(overrides = {}) {
  const callbacks = { onFinished: jest.fn(), onTakeover: jest.fn() };
  return {
    clip: ONE_SECOND_CLIP,
    isLooping: true,
    title: 'Clip',
    isVolumeRaised: true,
    ...callbacks,
    ...overrides,
  };
}

export async function startPlayback(inputs = {}, overrides = {}) {
  const app = startSignals(createTestHardware(inputs));
  const client = createPlaybackClient(overrides);
  const lease = app.audio.acquirePlayback(client);
  await flushPromises();
  return { ...app, client, lease };
}
