import { recordPacketsSentBy } from '../support/meshFrames';
import { getInboxEntries } from '../support/phoneQueries';
import { advanceTime, createPhones, pressControl, renderApp } from '../support/renderApp';

it('makes one inbox entry from 60 s of repeats', async () => {
  const [phoneA, phoneB] = createPhones(2);
  await renderApp('/send', phoneA);
  const sentPackets = recordPacketsSentBy(phoneA);

  await pressControl('Send by mesh');
  await advanceTime(61_000);

  expect(sentPackets).toHaveLength(7);
  expect(getInboxEntries(phoneB)).toHaveLength(1);
});
