import { getLastPlayedClip } from '../../../test/support/acousticChannel';
import { advanceSeconds, flushPromises } from '../../../test/support/advanceSeconds';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { createTestStatus } from '../../../test/support/createTestStatus';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { rebootWithResetClock } from '../../../test/support/rebootWithResetClock';
import { renderFrames } from '../../core/acoustic/encodeTransmission';
import { createReceptionWriter } from './createReceptionWriter';

const FIX = { lat: 46.56037, lon: 7.83851, accuracyMeters: 8, altitudeMeters: null };
const MOVED_FIX = { ...FIX, lat: 46.56532 };

function getMessage({ services }) {
  return services.acousticSender.store.getState().message;
}

function isPlaying({ device }) {
  return device.getState().playbackTitle !== null;
}

/** Returns whether the loudspeaker's clip is the rendering of the sender's current message. */
function isMessageAudible(phone) {
  const expected = renderFrames(getMessage(phone).frames).samples;
  const played = getLastPlayedClip(phone).samples.slice(6400, 6400 + expected.length);
  return Buffer.from(played.buffer).equals(Buffer.from(expected.buffer));
}

async function startSending(
  text = 'Injured',
  { location = FIX, isRepeating = false, locationIncluded = true } = {},
) {
  const phone = createTestPhone({ location });
  phone.services.settings.updateSettings({ locationIncluded });
  phone.services.acousticSender.setRepeating(isRepeating);
  phone.services.sender.sendMessage('acoustic', text);
  await advanceSeconds(5);
  return phone;
}

describe("the user's incident", () => {
  it('carries the location in the text frames and in the status frame', async () => {
    const phone = await startSending();

    expect(getMessage(phone)).toMatchObject({
      frameText: 'Injured @46.56037,7.83851',
      status: { templateId: 'injured', location: { lat: 46.56037, lon: 7.83851, accuracyMeters: 10 } },
    });
    expect(isMessageAudible(phone)).toBe(true);
  });

  it('keeps the location of a text that fills the text frames', async () => {
    const phone = await startSending('Broken leg below the north ridge');

    expect(getMessage(phone)).toMatchObject({
      frameText: 'Broken leg below the north ridge',
      status: { templateId: null, location: { lat: 46.56037 } },
    });
  });

  it('carries a ±5 km fix only in the frame that states its accuracy', async () => {
    const phone = await startSending('Injured', { location: { ...FIX, accuracyMeters: 5000 } });

    expect(getMessage(phone)).toMatchObject({
      frameText: 'Injured',
      status: { location: { accuracyMeters: 10_000 } },
    });
  });

  it('carries a stale fix only in the frame that states its age', async () => {
    const phone = await startSending('Injured', { isRepeating: true });
    phone.device.setState({ location: null });

    await advanceSeconds(200);

    expect(getMessage(phone)).toMatchObject({
      frameText: 'Injured',
      status: { location: { ageMs: 300_000 } },
    });
    expect(isMessageAudible(phone)).toBe(true);
  });

  it('carries a fix from before a clock gap only in the status frame, with an unknown age', async () => {
    const phone = await startSending();
    phone.device.setState({ location: null });
    await rebootWithResetClock(phone);

    phone.services.sender.sendMessage('acoustic', 'Injured');

    expect(getMessage(phone)).toMatchObject({ frameText: 'Injured', status: { location: { ageMs: null } } });
  });

  it('carries no location while the switch is off', async () => {
    const phone = await startSending('Injured', { locationIncluded: false });

    expect(getMessage(phone)).toMatchObject({ frameText: 'Injured', status: { location: null } });
  });

  it('removes the location at once when the switch is turned off during a repeat', async () => {
    const phone = await startSending('Injured', { isRepeating: true });

    phone.services.settings.updateSettings({ locationIncluded: false });
    await flushPromises();

    expect(getMessage(phone)).toMatchObject({ frameText: 'Injured', status: { location: null } });
    expect(isMessageAudible(phone)).toBe(true);
  });

  it('plays the new location when it is played again after a move of 550 m', async () => {
    const phone = await startSending();
    await advanceSeconds(30);
    phone.device.setState({ location: MOVED_FIX });
    await advanceSeconds(300);

    phone.services.acousticSender.playAgain();
    await advanceSeconds(5);

    expect(getMessage(phone).frameText).toBe('Injured @46.56532,7.83851');
    expect(isMessageAudible(phone)).toBe(true);
  });

  it('keeps the clip while the frames stay the same', async () => {
    const phone = await startSending('Injured', { isRepeating: true });
    await advanceSeconds(300);
    const clip = getLastPlayedClip(phone);

    await advanceSeconds(120);

    expect(getLastPlayedClip(phone) === clip).toBe(true);
  });

  it('plays only the status frame after a revision to a text that the text frames cannot carry', async () => {
    const phone = await startSending('Injured', { isRepeating: true });

    phone.services.sender.sendMessage('mesh', '足を骨折');

    expect(getMessage(phone)).toMatchObject({ frameText: null, status: { templateId: null } });
  });

  it('ends when "Safe" is sent on another channel', async () => {
    const phone = await startSending('Injured', { isRepeating: true });

    phone.services.sender.sendMessage('mesh', 'Safe');
    await flushPromises();

    expect(isPlaying(phone)).toBe(false);
  });

  it('plays "Safe" with the id of the incident and without a location', async () => {
    const phone = await startSending();
    const { idPrefix } = getMessage(phone).status;

    phone.services.sender.sendMessage('acoustic', 'Safe');

    expect(getMessage(phone)).toMatchObject({
      frameText: 'Safe',
      status: { idPrefix, templateId: 'safe', location: null },
    });
  });
});

describe('a forwarded entry', () => {
  function receiveStatus({ services }, overrides) {
    createReceptionWriter(services)({ type: 'status', status: createTestStatus(overrides), text: null });
  }

  async function startForwarding(delaySeconds = 0) {
    const phone = createTestPhone();
    receiveStatus(phone);
    await advanceSeconds(delaySeconds);
    phone.services.sender.forwardMessage('acoustic', getInboxEntries(phone)[0]);
    await flushPromises();
    return phone;
  }

  it("keeps the sender's id, and counts the time since the reception", async () => {
    const phone = await startForwarding(15 * 60);

    expect(getMessage(phone).status).toMatchObject({
      idPrefix: '1f3a9c07',
      location: { ageMs: 20 * 60_000 },
      incidentAgeMs: 40 * 60_000,
    });
  });

  it('follows a "Safe" revision', async () => {
    const phone = await startForwarding();

    receiveStatus(phone, { templateId: 'safe', location: null });

    expect(getMessage(phone)).toMatchObject({ frameText: 'Safe', status: { idPrefix: '1f3a9c07' } });
  });

  it('ends when the entry is deleted', async () => {
    const phone = await startForwarding();

    phone.services.inbox.deleteEntry('1f3a9c07');
    await flushPromises();

    expect(isPlaying(phone)).toBe(false);
  });
});
