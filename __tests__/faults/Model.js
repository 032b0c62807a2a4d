// The expected behaviour of the store, written without any of its code. A key names one record,
// such as "log/walk/2027-01-11", and its value is the part of the record that the actions change.
const COINS_BY_TIER = { bronze: 1, silver: 3, gold: 5 };
const THOUGHT_COINS = 10;
export const REWARD_COST = 20;

export class Model {
  /** What the running app must hold. */
  values = new Map();
  /** For each key changed since the last acknowledged save, every value that storage may hold. */
  candidatesByKey = new Map();

  set(key, value) {
    const candidates = this.candidatesByKey.get(key) ?? [this.values.get(key)];
    this.candidatesByKey.set(key, [...candidates, value]);
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
  }

  acknowledge() {
    this.candidatesByKey.clear();
  }

  reset(values) {
    this.values = new Map(values);
    this.acknowledge();
  }

  listKeys(kind) {
    return [...this.values.keys()].filter((key) => key.startsWith(`${kind}/`));
  }

  /** Returns the keys whose value after a relaunch is neither the acknowledged nor a later one. */
  listLostKeys(loadedValues) {
    const keys = new Set([
      ...this.values.keys(),
      ...this.candidatesByKey.keys(),
      ...loadedValues.keys(),
    ]);
    return [...keys].filter((key) => {
      const candidates = this.candidatesByKey.get(key) ?? [this.values.get(key)];
      return !candidates.includes(loadedValues.get(key));
    });
  }

  computeBalance() {
    const logCoins = this.listKeys("log").reduce(
      (sum, key) => sum + COINS_BY_TIER[this.values.get(key)],
      0,
    );
    return (
      logCoins +
      this.listKeys("thought").length * THOUGHT_COINS -
      this.listKeys("redemption").length * REWARD_COST
    );
  }

  /** Applies a tier button, which never downgrades. */
  upgradeLog(key, tier) {
    if (COINS_BY_TIER[tier] > (COINS_BY_TIER[this.values.get(key)] ?? 0)) this.set(key, tier);
  }
}
