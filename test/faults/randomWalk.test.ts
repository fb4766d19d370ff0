import {
  expectConvergedInboxes,
  expectIdleAfterStopping,
  expectNoDuplicateEntry,
  expectNoLostEntry,
  expectNoUnfinishedSentMessage,
  expectOnlyInjectedErrors,
} from './randomWalk/invariants';
import { runRandomWalk } from './randomWalk/runRandomWalk';
import { expectClosedAfterSendingSafe } from './randomWalk/truthInvariants';

const STEP_COUNT = 2000;
/** Other walks: `WALK_SEEDS=2,3,4 npx jest test/faults/randomWalk`. An even seed runs on iOS. */
const SEEDS = (process.env.WALK_SEEDS ?? '1').split(',').map(Number);

it.each(SEEDS)('keeps every invariant through the random walk of seed %i', async (seed) => {
  const phones = await runRandomWalk(seed, seed % 2 === 0 ? 'ios' : 'android', STEP_COUNT);

  expectConvergedInboxes(phones);
  await expectClosedAfterSendingSafe(phones);
  for (const phone of phones) {
    await expectIdleAfterStopping(phone);
    phone.restartApp();
    // The older entries are read after the launch.
    await jest.advanceTimersByTimeAsync(100);
    expectNoLostEntry(phone);
    expectNoDuplicateEntry(phone);
    expectNoUnfinishedSentMessage(phone);
    expectOnlyInjectedErrors(phone);
  }
});
