import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ports } from '../../ports/Ports';
import type { FeedbackService } from '../feedback/createFeedbackService';
import type { PermissionService } from '../system/createPermissionService';
import {
  HARDWARE_TESTS,
  type HardwareTestDependencies,
  type HardwareTestId,
  type HardwareTestResult,
} from './hardwareTests';

interface HardwareTesterState {
  runningId: HardwareTestId | null;
  results: Partial<Record<HardwareTestId, HardwareTestResult>>;
  /** The microphone's input level, from 0 to 1. */
  level: number;
}

/** Runs one test at a time. A test ends at its timeout, or when the app goes to the background. */
export interface HardwareTester {
  store: StoreApi<HardwareTesterState>;
  startTest: (id: HardwareTestId) => Promise<void>;
  /** Records no result. */
  stopTest: () => void;
}

interface Dependencies extends HardwareTestDependencies {
  feedback: FeedbackService;
  permissions: Pick<PermissionService, 'requestPermission'>;
  ports: Pick<Ports, 'appLifecycle' | 'clock'>;
}

export function createHardwareTester(dependencies: Dependencies): HardwareTester {
  const { feedback, permissions, t } = dependencies;
  const { appLifecycle, clock } = dependencies.ports;
  const store = createStore<HardwareTesterState>(() => ({ runningId: null, results: {}, level: 0 }));
  let releaseFunctions: (() => void)[] = [];
  /** Incremented by each stop, which abandons a start that waits for the permission prompt. */
  let stopCount = 0;

  function stopTest(): void {
    stopCount += 1;
    releaseFunctions.forEach((release) => release());
    releaseFunctions = [];
    store.setState({ runningId: null, level: 0 });
  }

  function finishTest(id: HardwareTestId, result: HardwareTestResult): void {
    stopTest();
    store.setState(({ results }) => ({ results: { ...results, [id]: result } }));
    feedback.announceText(t(`readiness.tests.results.${result}`));
  }

  function runTest(id: HardwareTestId): void {
    const { release, timeoutMs, getResultAtTimeout } = HARDWARE_TESTS[id].start(dependencies, {
      onResult: (result) => finishTest(id, result),
      onLevel: (level) => store.setState({ level }),
    });
    releaseFunctions = [
      release,
      clock.startTimeout(() => finishTest(id, getResultAtTimeout()), timeoutMs),
      appLifecycle.subscribe((appStatus) => {
        if (appStatus === 'background') stopTest();
      }),
    ];
    store.setState(({ results }) => ({ runningId: id, results: { ...results, [id]: undefined } }));
    feedback.playHaptic('selection');
  }

  async function startTest(id: HardwareTestId): Promise<void> {
    stopTest();
    const stopCountAtStart = stopCount;
    const isPermitted = id !== 'microphone' || (await permissions.requestPermission(id)) === 'granted';
    if (stopCount !== stopCountAtStart) return;

    if (!isPermitted) finishTest(id, 'microphone-refused');
    else if (HARDWARE_TESTS[id].isDeviceBusy(dependencies)) finishTest(id, 'busy');
    else runTest(id);
  }

  return { store, startTest, stopTest };
}
