import fc from 'fast-check';

import { getRecordKey } from '@/engine/schema/user-record';

import { DEVICE_IDS, listFileTokens, listRecords, runSimulation, STEP_RUNNERS } from './sync-simulation';
import { relaunchDevice } from './test-device';
import { listSandboxNodes } from './test-sandbox';

const SCENARIO_COUNT = Number(process.env.SYNC_SCENARIO_COUNT ?? 40);
const TIMEOUT_PER_SCENARIO_MS = 3000;
const SEED = 20270109;

const FREQUENT_STEP_KINDS = ['completeLesson', 'writeFile', 'growFile', 'receiveAllUploads', 'clearFailures'];

const pathArbitrary = fc.constantFrom('a', 'a/b', 'c', 'desk', 'desk/todo.txt');
const stepArbitrary = fc.record({
  kind: fc.oneof(fc.constantFrom(...Object.keys(STEP_RUNNERS)), fc.constantFrom(...FREQUENT_STEP_KINDS)),
  deviceIndex: fc.nat(DEVICE_IDS.length - 1),
  lessonId: fc.constantFrom('pwd', 'ls', 'cd'),
  accuracy: fc.constantFrom(0.25, 0.5, 0.75, 1),
  isCorrect: fc.boolean(),
  outcome: fc.constantFrom('inProgress', 'solved', 'gaveUp'),
  dailyGoal: fc.constantFrom(1, 3, 5),
  path: pathArbitrary,
  targetPath: pathArbitrary,
  index: fc.nat(100),
});
const scenarioArbitrary = fc.record({
  clockOffsetsDays: fc.tuple(...DEVICE_IDS.map(() => fc.constantFrom(0, 365, -365))),
  steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
});

/** For each entity, whether a final body preserves what an earlier body recorded. */
const PRESERVATION_CHECKS = {
  lessonProgress: (final, earlier) => final.bestAccuracy >= earlier.bestAccuracy,
  reviewItem: (final, earlier) => final.id === earlier.id,
  dayActivity: (final, earlier) =>
    earlier.lessonIds.every((lessonId) => final.lessonIds.includes(lessonId)) &&
    final.reviewCount >= earlier.reviewCount &&
    (final.isGoalMet || !earlier.isGoalMet),
  riddleAttempt: (final, earlier) => (final.finishedAt ?? Infinity) <= (earlier.finishedAt ?? Infinity),
};

function getState(device) {
  const bodies = new Map(listRecords(device).map((record) => [getRecordKey(record), record.body]));
  return { bodies, sandboxNodes: listSandboxNodes(device) };
}

/** Returns the versions of progress records that no later reset deleted but that `finalBodies` does not preserve. */
function listLostVersions(recordVersions, finalBodies) {
  return recordVersions.filter((version) => {
    const key = getRecordKey(version);
    const isPreserved = PRESERVATION_CHECKS[version.entity];
    const wasReset = recordVersions.some(
      (other) => other.deleted && getRecordKey(other) === key && other.updatedAt >= version.updatedAt,
    );
    return isPreserved && !wasReset && !(finalBodies.get(key) && isPreserved(finalBodies.get(key), version.body));
  });
}

async function checkScenario(scenario) {
  const { devices, recordVersions, undeletedTokens } = await runSimulation(scenario);

  const finalState = getState(devices[0]);
  for (const device of devices) {
    expect(getState(device)).toEqual(finalState);
    expect(getState(await relaunchDevice(device))).toEqual(finalState);
  }
  expect(listLostVersions(recordVersions, finalState.bodies)).toEqual([]);
  expect(listFileTokens(devices[0])).toEqual(expect.arrayContaining(undeletedTokens));
  devices.forEach(({ database }) => database.close());
}

it(
  'converges on three devices without losing anything that a user did not delete',
  () => fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), { seed: SEED, numRuns: SCENARIO_COUNT }),
  SCENARIO_COUNT * TIMEOUT_PER_SCENARIO_MS,
);
