import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { startBeacon } from '../../../test/support/startBeacon';
import { createAcousticReceiver } from '../../core/acoustic/createAcousticReceiver';

/** Decodes the clip that the phone is playing. */
function decodeStatus(phone) {
  const { samples, sampleRateHz } = phone.hardware.playbackRequests.at(-1).clip;
  const lastSoundIndex = samples.findLastIndex((sample) => sample !== 0);
  const frameSamples = samples.subarray(
    Math.max(0, lastSoundIndex - 12 * sampleRateHz),
    lastSoundIndex + 4 * sampleRateHz,
  );
  const events = [];
  const receiver = createAcousticReceiver((event) => events.push(event));
  const blockLength = sampleRateHz / 10;
  for (let index = 0; index < frameSamples.length; index += blockLength) {
    const block = Float32Array.from(
      frameSamples.subarray(index, index + blockLength),
      (sample) => sample / 65_536,
    );
    receiver.pushSamples(block, sampleRateHz);
  }
  return events.find((event) => event.status)?.status ?? null;
}

it('starts the first blast without the status frame', async () => {
  const { phone } = await startBeacon();

  const { samples, sampleRateHz } = phone.hardware.playbackRequests[0].clip;

  expect(samples.findLastIndex((sample) => sample !== 0) / sampleRateHz).toBeCloseTo(8);
});

it('adds the frame within the first period and keeps the position', async () => {
  const { phone, beacon } = await startBeacon();

  await advanceSeconds(3);
  const status = decodeStatus(phone);
  await advanceSeconds(16);

  expect(status).toMatchObject({ templateId: 'sos', location: { lat: 46.55832, lon: 7.83521 } });
  expect(beacon.getWhistleGapMs()).toBeCloseTo(7900);
});

it('follows a revision', async () => {
  const { phone } = await startBeacon();

  phone.services.sender.sendMessage('mesh', 'Injured');
  await advanceSeconds(3);

  expect(decodeStatus(phone).templateId).toBe('injured');
});

it('removes the location during the frame when its switch is turned off', async () => {
  const { phone } = await startBeacon();
  await advanceSeconds(10);

  phone.services.settings.updateSettings({ locationIncluded: false });

  expect(decodeStatus(phone).location).toBeNull();
});

it('increases the ages in the frame over time', async () => {
  const { phone } = await startBeacon();
  phone.device.setState({ location: null });

  await advanceSeconds(6 * 60);

  expect(decodeStatus(phone)).toMatchObject({ incidentAgeMs: 600_000, location: { ageMs: 600_000 } });
});

it('increases the ages before it continues after a call', async () => {
  const { phone } = await startBeacon();
  await advanceSeconds(4.5);
  phone.device.setState({ isCallActive: true });
  await advanceSeconds(6 * 60);

  phone.device.setState({ isCallActive: false });
  await advanceSeconds(1);

  expect(decodeStatus(phone).incidentAgeMs).toBe(600_000);
});

it('includes the frame in the power-saving rhythm', async () => {
  const { phone, beacon } = await startBeacon();

  beacon.updateConfiguration({ isPowerSavingEnabled: true });
  await advanceSeconds(2);

  expect(decodeStatus(phone).templateId).toBe('sos');
});

it('keeps a lowered volume when the frame changes', async () => {
  const { phone, getDevice } = await startBeacon();
  phone.device.setState({ volume: 0.4 });

  phone.services.sender.sendMessage('mesh', 'Injured');
  await advanceSeconds(3);

  expect(getDevice().volume).toBe(0.4);
});
