import { createFakeMeshBus } from '../../../dev/fakes/createFakeMeshBus';
import { DEFAULT_DEVICE_INPUTS, setFakePermission } from '../../../dev/fakes/fakeDevice';
import { createSeededRandom, type SeededRandom } from '../../../dev/meshSimulation/createSeededRandom';
import { createSystemClock } from '../../../src/adapters/createSystemClock';
import type { PhonePlatform } from '../../../src/ports/Ports';
import { createGroundTruth } from './createGroundTruth';
import { createWalkPhone, type WalkPhone } from './createWalkPhone';
import { FAULT_ACTIONS } from './faultActions';
import { expectIdleAfterStopping, expectNoLostEntry } from './invariants';
import { MESSAGE_ACTIONS } from './messageActions';
import { SETTINGS_ACTIONS } from './settingsActions';
import { SIGNAL_ACTIONS } from './signalActions';
import {
  expectClosedByDeliveredSafe,
  expectNoUnderstatedAge,
  expectOneEntryPerEmergency,
} from './truthInvariants';
import type { WalkAction, WalkStep } from './WalkAction';

const FRAME_LOSS_RATE = 0.05;
/** The short delays end while device calls are still in progress. */
const STEP_DELAYS_MS = [0, 0, 10, 30, 100, 500, 2000];

const ACTIONS = Object.entries<WalkAction>({
  ...SIGNAL_ACTIONS,
  ...MESSAGE_ACTIONS,
  ...SETTINGS_ACTIONS,
  ...FAULT_ACTIONS,
  // A restart or a deletion of all data would otherwise erase the evidence before the walk ends.
  checkIdle: [1.5, ({ phone }) => expectIdleAfterStopping(phone)],
  checkInbox: [2, ({ phone }) => expectNoLostEntry(phone)],
});
const TOTAL_WEIGHT = ACTIONS.reduce((sum, [, [weight]]) => sum + weight, 0);

function pickAction(random: SeededRandom) {
  let remainingWeight = random.getNumber(0, TOTAL_WEIGHT);
  return ACTIONS.find(([, [weight]]) => (remainingWeight -= weight) < 0)!;
}

function createStep(phones: WalkPhone[], random: SeededRandom, stepIndex: number): WalkStep {
  const pickItem = <Item>(items: readonly Item[]) => items[Math.floor(random.getNumber(0, items.length))];
  const phone = pickItem(phones);
  return {
    phone,
    services: phone.services,
    otherPhone: pickItem(phones.filter((otherPhone) => otherPhone !== phone)),
    phones,
    stepIndex,
    pickItem,
    pickBoolean: (probability = 0.5) => random.getNumber() < probability,
  };
}

/** Ends every fault, links all phones, and has each send one more message. */
async function repairNetwork(phones: WalkPhone[]) {
  for (const { device, hardware, services } of phones) {
    const { bootedAtUnixMs, bootId, platform, permissions, volume } = device.getState();
    device.setState({ ...DEFAULT_DEVICE_INPUTS, bootedAtUnixMs, bootId, platform, permissions, volume });
    setFakePermission(device, 'nearby', 'granted');
    hardware.bus.setFrameLoss(() => false);
    // A new link restarts the retry intervals, which the faults may have doubled to minutes.
    for (const other of phones) hardware.bus.setInRange(hardware.phoneId, other.hardware.phoneId, false);
    services.settings.acknowledgeNotice();
    services.sender.sendMessage('mesh', 'Lost');
    services.mesh.retryStart();
  }
  phones.forEach(({ hardware }, index) =>
    hardware.bus.setInRange(hardware.phoneId, phones.at(index - 1)!.hardware.phoneId, true),
  );
  // Enough for a backlog to pass the rate limit.
  await jest.advanceTimersByTimeAsync(200_000);
}

/** Applies `stepCount` random actions to three phones, then repairs their network. */
export async function runRandomWalk(seed: number, platform: PhonePlatform, stepCount: number) {
  const random = createSeededRandom(seed);
  const bus = createFakeMeshBus(createSystemClock());
  bus.setFrameLoss(() => random.getNumber() < FRAME_LOSS_RATE);
  const groundTruth = createGroundTruth();
  const phones = ['A', 'B', 'C'].map((phoneId) =>
    createWalkPhone({ phoneId, bus, platform }, random, groundTruth),
  );

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const step = createStep(phones, random, stepIndex);
    const [name, [, runAction]] = pickAction(random);
    try {
      await runAction(step);
      await jest.advanceTimersByTimeAsync(step.pickItem(STEP_DELAYS_MS));
      phones.forEach(expectOneEntryPerEmergency);
      phones.forEach(expectNoUnderstatedAge);
      phones.forEach(expectClosedByDeliveredSafe);
    } catch (error) {
      error.message = `step ${stepIndex}, ${name} on phone ${step.phone.hardware.phoneId}: ${error.message}`;
      throw error;
    }
    // The recorded clips would grow to hundreds of megabytes.
    step.phone.hardware.playbackRequests.length = 0;
  }
  await repairNetwork(phones);
  return phones;
}
