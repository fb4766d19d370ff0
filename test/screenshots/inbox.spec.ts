import { createBenchmarkMessages } from '../../benchmarks/inbox/createBenchmarkMessages';
import { convertToMessage } from '../../src/core/mesh/packetMessage';
import type { Phone } from '../e2e/support/Phone';
import { swipeLeft } from '../e2e/support/swipeLeft';
import { createSignedPacket } from '../support/meshPackets';
import { describeScreen } from './support/describeScreen';
import { pressButton } from './support/pressButton';

const MINUTE_MS = 60_000;
const LOCATION_ALLOWED = { permissions: { location: 'granted' } } as const;
const LONG_TEXT =
  'Two of us are below the north ridge. One has a broken ankle and cannot walk. We have water for a day and an orange tarp out on the rocks.';

const createLocation = (lat: number, lon: number) => ({
  lat,
  lon,
  accuracyMeters: 12,
  locatedAtSteadyMs: Date.now() - MINUTE_MS,
});

async function fillInbox(phone: Phone) {
  const sentAtSteadyMs = Date.now() - 4 * MINUTE_MS;
  await phone.receiveMessage({
    id: 'safe',
    text: 'Lost',
    senderTag: 'Ridge',
    sequence: 1,
    sentAtSteadyMs: sentAtSteadyMs - 180 * MINUTE_MS,
  });
  await phone.receiveMessage({ id: 'safe', text: 'Safe', senderTag: 'Ridge', sequence: 2, sentAtSteadyMs });
  await phone.receiveMessage({
    id: 'long',
    text: LONG_TEXT,
    senderTag: 'Tent7',
    channel: 'qr',
    ts: Math.floor(sentAtSteadyMs / 1000),
    location: { lat: 46.5584, lon: 7.8195, accuracyMeters: null, locatedAtSteadyMs: null },
  });
  await phone.receiveMessage({
    id: 'sound',
    text: 'HELP AT CAMP 2',
    senderTag: null,
    channel: 'acoustic',
    ts: null,
  });
  await phone.receiveMessage({
    id: 'injured',
    hops: 2,
    sequence: 1,
    details: { personCount: 2, conditions: ['cannotWalk', 'bleeding'], floor: null },
    batteryPercent: 14,
    startedAtSteadyMs: sentAtSteadyMs,
    sentAtSteadyMs,
    location: createLocation(46.56037, 7.83851),
  });
  await phone.receiveMessage({
    id: 'old',
    text: 'SOS – need help',
    senderTag: 'Hut',
    hops: 1,
    sequence: 4,
    startedAtSteadyMs: sentAtSteadyMs - 30 * 60 * MINUTE_MS,
    sentAtSteadyMs: sentAtSteadyMs - 180 * MINUTE_MS,
    location: {
      lat: 46.5545,
      lon: 7.83,
      accuracyMeters: 250,
      locatedAtSteadyMs: sentAtSteadyMs - 180 * MINUTE_MS,
    },
  });
  await phone.receiveMessage({ id: 'old', text: 'Safe', channel: 'acoustic', ts: null });
  await phone.runScript(({ services }) => {
    services.inbox.markRead('long');
    services.alerts.dismissAlert();
  });
}

describeScreen(
  'inbox-deleted',
  { route: '/inbox', device: LOCATION_ALLOWED },
  async (phone, { captureState }) => {
    await phone.getByText('No messages received').waitFor();
    await captureState('inbox-empty');

    await phone.runScript(({ services }) => services.settings.updateSettings({ meshEnabled: false }));
    await captureState('inbox-empty-mesh-off');

    await fillInbox(phone);
    await captureState('inbox');

    await swipeLeft(phone.getByText('Injured', { exact: true }));
    await captureState('inbox-swiped');

    await pressButton(phone, 'Delete');
  },
);

describeScreen('message-safe', { route: '/inbox' }, async (phone, { captureState }) => {
  await fillInbox(phone);
  await pressButton(phone, /^Injured/);
  await captureState('message-location-needed');

  await pressButton(phone, 'Allow location');
  await phone.getByText('340 m', { exact: true }).waitFor();
  await captureState('message');

  await phone.goBack();
  await pressButton(phone, /^SOS – need help/);
  await captureState('message-old-position');

  await phone.goBack();
  await pressButton(phone, /^Injured/);
  await phone.setDevice({
    headingDegrees: 320,
    location: { lat: 46.56035, lon: 7.83845, accuracyMeters: 8, altitudeMeters: 2061 },
  });
  await pressButton(phone, 'I’m coming');
  await phone.getByText('Too close for a direction').waitFor();
  await captureState('message-replied-very-close');

  await phone.getByRole('radio', { name: 'Reported' }).click();
  await captureState('message-progress');

  await phone.goBack();
  await phone.setDevice({ headingDegrees: null });
  await pressButton(phone, /^Two of us/);
  await captureState('message-long-no-compass');

  await pressButton(phone, 'Pass on');
  await captureState('message-pass-on');

  await pressButton(phone, 'Cancel');
  await phone.goBack();
  await pressButton(phone, /^HELP AT CAMP 2/);
  await captureState('message-no-position');

  await phone.goBack();
  await pressButton(phone, /^Lost/);
});

describeScreen('plot-empty', { route: '/inbox' }, async (phone, { captureState }) => {
  await fillInbox(phone);
  await pressButton(phone, 'Around you');
  await captureState('plot-location-needed');

  await pressButton(phone, 'Allow location');
  await phone.getByText(/^You ·/).waitFor();
  await captureState('plot');

  await phone.runScript(
    ({ services }, messages) => {
      messages.forEach((message) => services.inbox.receiveMessage(message));
      services.alerts.dismissAlert();
    },
    createBenchmarkMessages(40, Date.now()),
  );
  await captureState('plot-crowded');

  await phone.runScript(({ services: { inbox } }) =>
    inbox.setProgress(
      inbox.store.getState().entries.map(({ id }) => id),
      'done',
    ),
  );
});

describeScreen(
  'message-direct-range',
  { route: '/inbox', device: LOCATION_ALLOWED },
  async (phone, { captureState }) => {
    const packet = createSignedPacket({ hops: 3 });
    await phone.receiveMessage(convertToMessage(packet, Date.now() - 12 * MINUTE_MS));
    await pressButton(phone, /^Injured/);
    await captureState('message-relayed-no-position');

    await phone.runScript(({ services }, copy) => services.inbox.recordPacketCopy(copy), {
      ...packet,
      hops: 0,
    });
    await phone.getByText('In direct range now').last().waitFor();
  },
);

describeScreen('message-missing', { route: '/message' }, (phone) =>
  phone.getByText('This message is gone').waitFor(),
);
