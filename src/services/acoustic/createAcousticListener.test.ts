import { getLastPlayedClip, playIntoMicrophone } from '../../../test/support/acousticChannel';
import { advanceSeconds, flushPromises } from '../../../test/support/advanceSeconds';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { createTestStatus } from '../../../test/support/createTestStatus';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { encodeTransmission, renderFrames } from '../../core/acoustic/encodeTransmission';
import { getStatusFrameTones } from '../../core/acoustic/status/statusFrame';

const FIX = { lat: 46.56037, lon: 7.83851, accuracyMeters: 8, altitudeMeters: null };

async function startListening() {
  const phone = createTestPhone();
  await phone.services.acousticListener.startListening();
  await flushPromises();
  return phone;
}

function getListenerState({ services }) {
  return services.acousticListener.store.getState();
}

/** Feeds a long-range frame, and stops before its status frame is overdue. */
function feedTextFrame({ hardware }, text) {
  const { samples, sampleRateHz } = encodeTransmission(text, 'long-range');
  hardware.feedMicrophone(new Float32Array(samples), sampleRateHz);
  hardware.feedMicrophone(new Float32Array(sampleRateHz), sampleRateHz);
}

it('makes one entry with the location from a typed text and its status frame', async () => {
  const sender = createTestPhone({ location: FIX });
  sender.services.sender.sendMessage('acoustic', 'Leg broken, cold');
  await advanceSeconds(5);
  const phone = await startListening();

  playIntoMicrophone(phone, getLastPlayedClip(sender));

  expect(getInboxEntries(phone)).toMatchObject([
    { text: 'Leg broken, cold', location: { lat: 46.56037, lon: 7.83851, accuracyMeters: 10 } },
  ]);
});

it('shows a text while its status frame is awaited', async () => {
  const phone = await startListening();

  feedTextFrame(phone, 'Lost');

  expect(getListenerState(phone).incomingText).toBe('Lost');
});

it('saves that text when listening stops', async () => {
  const phone = await startListening();
  feedTextFrame(phone, 'Lost');

  phone.services.acousticListener.stopListening();

  expect(getInboxEntries(phone)).toMatchObject([{ text: 'Lost' }]);
});

it('discards that text on a reset', async () => {
  const phone = await startListening();
  feedTextFrame(phone, 'Lost');

  phone.services.acousticListener.resetState();

  expect(getInboxEntries(phone)).toEqual([]);
});

it('reports a faint signal until no repeat can be due', async () => {
  const phone = await startListening();
  const { samples, sampleRateHz } = renderFrames([getStatusFrameTones(createTestStatus())]);
  playIntoMicrophone(phone, { samples: samples.fill(0, 4 * sampleRateHz), sampleRateHz });
  const { outcome } = getListenerState(phone);

  await advanceSeconds(150);

  expect([outcome, getListenerState(phone).outcome]).toEqual([{ type: 'faint' }, null]);
});
