import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createPhoneChain } from '../../../test/support/createTestPhone';
import { getRevision, sendByMesh, setInRange } from '../../../test/support/incidentPhones';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { getFixQuality } from '../../core/geo/fixQuality';

function isShownAsStale(helper) {
  const [{ location }] = getInboxEntries(helper);
  const fix = { ...location, measuredAtSteadyMs: location.locatedAtSteadyMs };
  return getFixQuality(fix, helper.services.steadyClock.getSteadyMs()).isStale;
}

async function startIncidentWithReply(replyKind) {
  const [sender, , helper] = createPhoneChain(3);
  const id = await sendByMesh(sender, 'Injured');
  helper.services.replies.sendReply(id, replyKind);
  await advanceSeconds(3);
  return { sender, helper };
}

async function countRevisions(sender, durationSeconds) {
  const { sequence } = getRevision(sender).packet;
  await advanceSeconds(durationSeconds);
  return getRevision(sender).packet.sequence - sequence;
}

describe('the location of a stationary sender', () => {
  it('is fresh for the first helper, who arrives after 10 min', async () => {
    const [sender, helper] = createPhoneChain(2);
    setInRange(sender, helper, false);
    await sendByMesh(sender, 'Injured');
    await advanceSeconds(600);

    setInRange(sender, helper, true);
    await advanceSeconds(3);

    expect(isShownAsStale(helper)).toBe(false);
  });

  it('stays fresh two links away while a helper is coming', async () => {
    const { helper } = await startIncidentWithReply('coming');

    const samples = [];
    for (let index = 0; index < 30; index += 1) {
      await advanceSeconds(10);
      samples.push(isShownAsStale(helper));
    }

    expect(samples).not.toContain(true);
  });

  it('causes no revision once it is delivered while no helper is coming', async () => {
    const { sender } = await startIncidentWithReply('reported');

    expect(await countRevisions(sender, 300)).toBe(0);
  });

  it('causes no revision after the fix is lost', async () => {
    const { sender } = await startIncidentWithReply('coming');

    sender.device.setState({ location: null });

    expect(await countRevisions(sender, 300)).toBe(0);
  });

  it('is confirmed a third as often beside two other senders', async () => {
    const { sender } = await startIncidentWithReply('coming');
    const { inbox, steadyClock } = sender.services;

    for (const id of ['first', 'second']) {
      inbox.receiveMessage(createIncomingMessage({ id, sentAtSteadyMs: steadyClock.getSteadyMs() }));
    }

    expect(await countRevisions(sender, 300)).toBe(1);
  });
});
