import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createSystemClock } from '../../adapters/createSystemClock';
import { createFrameAssembler, splitFrame } from '../../core/bluetooth/chunks';
import { decodeLinkFrame, encodeLinkFrame, type LinkFrame } from '../../core/bluetooth/linkFrame';
import { openLink } from './openLink';

const LOCAL_ID = '0000000000000001';

function createHello(peerId: string): LinkFrame {
  return { type: 'hello', identity: { peerId, platform: 'ios' } };
}

function openPeripheralLink() {
  const clock = createSystemClock();
  const assembler = createFrameAssembler();
  const sentTypes = [];
  const radio = {
    closeLink: jest.fn(),
    sendChunk: async (_, chunk) => void sentTypes.push(decodeLinkFrame(assembler.addChunk(chunk)).type),
  };
  const callbacks = { onHello: jest.fn(), onData: jest.fn(), onEnd: jest.fn() };
  const link = openLink(
    { type: 'linkOpened', linkId: 'link', deviceId: 'device', isCentral: false, maxChunkBytes: 20 },
    {
      ...callbacks,
      identity: { peerId: LOCAL_ID, platform: 'ios' },
      radio,
      timers: { getSteadyMs: clock.getUnixMs, startTimeout: clock.startTimeout },
    },
  );
  const receiveFrame = (frame: LinkFrame) =>
    splitFrame(encodeLinkFrame(frame), 20, 0).forEach(link.receiveChunk);
  return { ...callbacks, radio, sentTypes, receiveFrame };
}

it('answers the hello of a restarted peer, but not a repeated one', async () => {
  const { receiveFrame, sentTypes, onHello } = openPeripheralLink();

  ['00000000000000aa', '00000000000000bb', '00000000000000bb'].map(createHello).forEach(receiveFrame);
  await advanceSeconds(0);

  expect([sentTypes, onHello.mock.calls.length]).toEqual([['hello', 'hello'], 2]);
});

it('ignores data before hello', () => {
  const { receiveFrame, onData } = openPeripheralLink();

  receiveFrame({ type: 'data', bytes: Uint8Array.of(1) });

  expect(onData).not.toHaveBeenCalled();
});

it('sends close to a central that sends no hello within 10 s', async () => {
  const { radio, sentTypes } = openPeripheralLink();

  await advanceSeconds(10);

  expect([sentTypes, radio.closeLink.mock.calls]).toEqual([['hello', 'close'], [['link']]]);
});

it('ends a link whose hello has the local peer id', () => {
  const { receiveFrame, onEnd } = openPeripheralLink();

  receiveFrame(createHello(LOCAL_ID));

  expect(onEnd.mock.calls).toEqual([['other']]);
});
