import { computeHabitCoins } from "../../../domain/rewards/coins";

test.each([
  [1, "bronze", 5],
  [3, "silver", 5],
  [5, "gold", 5],
  [3, "bronze", 30],
  [0, "gold", 0],
])(
  "computeHabitCoins returns %i for a %s log with coinValue %i",
  (expectedCoins, tier, coinValue) => {
    expect(computeHabitCoins(coinValue, tier)).toBe(expectedCoins);
  },
);
