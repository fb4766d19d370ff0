import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { getSentStatuses } from '../../../test/support/phoneQueries';

const FIX = { lat: 46.55832, lon: 7.83521, accuracyMeters: 8, altitudeMeters: null };
const TWO_PART_TEXT = '救'.repeat(140);

function showMessage(text = 'Injured') {
  const phone = createTestPhone({ location: null });
  const { device, services } = phone;
  setFakePermission(device, 'location', 'granted');
  services.sender.sendMessage('qr', text);
  return {
    device,
    services,
    stopShowing: services.qrCarousel.startShowing(),
    getContents: () => services.qrCarousel.store.getState().codes.map(({ content }) => content),
    getStatuses: () => getSentStatuses(phone),
    moveTo: async (changes = {}) => {
      device.setState({ location: { ...FIX, ...changes } });
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}

describe('the location', () => {
  it('joins the code at the first fix', async () => {
    const { getContents, moveTo } = showMessage();

    await moveTo();

    expect(getContents()[0]).toMatch(/\|Injured @46\.55832,7\.83521$/);
  });

  it('stays after a movement of 33 m', async () => {
    const { getContents, moveTo } = showMessage();
    await moveTo();

    await moveTo({ lat: 46.55862 });

    expect(getContents()[0]).toMatch(/@46\.55832,7\.83521$/);
  });

  it('changes after a movement of 67 m', async () => {
    const { getContents, moveTo } = showMessage();
    await moveTo();

    await moveTo({ lat: 46.55892 });

    expect(getContents()[0]).toMatch(/@46\.55892,7\.83521$/);
  });

  it('never changes a message of several parts', async () => {
    const { getContents, moveTo } = showMessage(TWO_PART_TEXT);
    const initialContents = getContents();

    await moveTo();

    expect(getContents()).toEqual(initialContents);
  });

  it('never joins "Safe"', async () => {
    const { getContents, moveTo } = showMessage('Safe');

    await moveTo();

    expect(getContents()[0]).toMatch(/\|Safe$/);
  });
});

describe('the sent record', () => {
  it('is sent once every part was shown', async () => {
    const { getStatuses } = showMessage(TWO_PART_TEXT);

    await jest.advanceTimersByTimeAsync(4000);

    expect(getStatuses()).toEqual(['sent']);
  });

  it('is stopped when the selection is cleared before the last part', async () => {
    const { getStatuses, services } = showMessage(TWO_PART_TEXT);
    await jest.advanceTimersByTimeAsync(1900);

    services.qrCarousel.selectMessage(null);

    expect(getStatuses()).toEqual(['stopped']);
  });
});

it('holds maximum brightness and the GPS receiver while showing', async () => {
  const { device } = showMessage();

  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState()).toMatchObject({ brightness: 'maximum', isKeptAwake: true, isGpsRunning: true });
});

it('releases the display and the GPS receiver when stopped', async () => {
  const { device, stopShowing } = showMessage();
  await jest.advanceTimersByTimeAsync(0);

  stopShowing();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState()).toMatchObject({ brightness: 'system', isKeptAwake: false, isGpsRunning: false });
});
