import { createRandom } from "../../dev/demoData/random";
import { selectCoinBalance } from "../../store/coinLedger";
import { createTestRuntime, startTestRuntime } from "../support/createTestRuntime";
import { createHabitFixture } from "../support/fixtures";
import { ACTIONS, HABIT_IDS, readValues } from "./actions";
import { Model, REWARD_COST } from "./Model";

const SEEDS = [1, 2, 3, 4, 5, 6];
const ACTION_COUNT_PER_SEED = 1000;
const RELAUNCH_PROBABILITY = 0.12;
// Storage works, fails outright, or stops after a few keys of a save or of an import.
const WRITE_BUDGETS = [Infinity, Infinity, Infinity, 0, 0, 1, 1, 2, 3, 8, 15];

/** Kills the app with its unsaved changes, and returns the keys that the next launch lacks. */
async function relaunch(session) {
  const { services } = session.runtime;
  session.runtime.stop();
  services.keyValueStorage.remainingWriteCount = Infinity;
  session.runtime = createTestRuntime(services);
  await session.runtime.start();
  const loadedValues = readValues(session.runtime.store);
  const lostKeys = session.model.listLostKeys(loadedValues);
  session.model.reset(loadedValues);
  return lostKeys;
}

async function runAction(session) {
  const { runtime, random, model } = session;
  runtime.services.keyValueStorage.remainingWriteCount = random.pickItem(WRITE_BUDGETS);
  await random.pickItem(ACTIONS)(session);
  if (await runtime.store.flush()) model.acknowledge();
}

/** Runs the random actions of `seed`, and returns the first step at which the app was wrong. */
async function findFirstViolation(seed) {
  const runtime = await startTestRuntime({
    collections: {
      habits: HABIT_IDS.map((id) => createHabitFixture({ id })),
      rewards: [{ id: "reward", name: "A film", cost: REWARD_COST }],
    },
  });
  const session = { runtime, model: new Model(), random: createRandom(seed), backup: null };
  for (let step = 0; step < ACTION_COUNT_PER_SEED; step += 1) {
    await runAction(session);
    const { model } = session;
    const lostKeys = session.random.next() < RELAUNCH_PROBABILITY ? await relaunch(session) : [];
    const values = readValues(session.runtime.store);
    const wrongKeys = [...new Set([...values.keys(), ...model.values.keys()])].filter(
      (key) => values.get(key) !== model.values.get(key),
    );
    const coinDifference =
      selectCoinBalance(session.runtime.store.getState()) - model.computeBalance();
    if (lostKeys.length > 0 || wrongKeys.length > 0 || coinDifference !== 0) {
      return { step, lostKeys, wrongKeys, coinDifference };
    }
  }
  return null;
}

test.each(SEEDS)(
  "with seed %i, no acknowledged record is lost and the coins add up",
  async (seed) => {
    expect(await findFirstViolation(seed)).toBeNull();
  },
);
