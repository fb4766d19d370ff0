import { createBenchmarkMessages } from '../../../benchmarks/inbox/createBenchmarkMessages';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { getSystemEvents } from '../../../test/support/phoneQueries';
import { createEntry } from '../../core/message/mergeMessage';
import { eraseAllData } from '../settings/eraseAllData';
import { shareReport } from './shareReport';

const createEntries = (entryCount) =>
  createBenchmarkMessages(entryCount, Date.now()).map((message) => createEntry(message, Date.now()));

it('shares 40 entries as one text', async () => {
  const phone = createTestPhone();

  await shareReport(phone.services, createEntries(40), 'text');

  expect(getSystemEvents(phone, 'share')[0].text.match(/^#\d{3}-\d{3} /gm)).toHaveLength(40);
});

it('shares a text above the inline limit as a file', async () => {
  const { device, services } = createTestPhone();

  await shareReport(services, createEntries(400), 'text');

  expect(device.getState().sharedFile).toMatchObject({ name: 'sos-report.txt', format: 'text' });
});

it('puts five entries into an SMS, unreported ones first', async () => {
  const phone = createTestPhone();
  const entries = createEntries(7).map((entry, index) => ({
    ...entry,
    progress: index < 2 ? 'reported' : 'open',
  }));

  const sharedEntries = await shareReport(phone.services, entries, 'sms');

  expect(sharedEntries.map(({ progress }) => progress)).toEqual(['open', 'open', 'open', 'open', 'open']);
  expect(getSystemEvents(phone, 'sms')).toMatchObject([
    { recipient: null, body: expect.stringContaining('Not included here: 2 more') },
  ]);
});

it('does not return an entry that the GPX file omits', async () => {
  const [locatedEntry, otherEntry] = createEntries(2);

  const sharedEntries = await shareReport(
    createTestPhone().services,
    [locatedEntry, { ...otherEntry, location: null }],
    'gpx',
  );

  expect(sharedEntries).toEqual([locatedEntry]);
});

it('returns null and shows an error if the file cannot be written', async () => {
  const { device, services } = createTestPhone();
  device.setState({ isDiskFull: true });

  const sharedEntries = await shareReport(services, createEntries(1), 'gpx');

  expect([sharedEntries, services.toasts.store.getState().toast.title]).toEqual([null, 'Nothing was shared']);
});

it('leaves no file after eraseAllData', async () => {
  const { device, services } = createTestPhone();
  await shareReport(services, createEntries(1), 'gpx');
  expect(device.getState().sharedFile).toMatchObject({ name: 'sos-report.gpx' });

  eraseAllData(services);

  expect(device.getState().sharedFile).toBeNull();
});
