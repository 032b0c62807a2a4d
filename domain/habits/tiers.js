/** Lowest first. */
export const TIERS = ["bronze", "silver", "gold"];

export const PERCENT_BY_TIER = { bronze: 10, silver: 50, gold: 100 };

/** `currentTier` is undefined for a day with no log. */
export function isTierUpgrade(currentTier, nextTier) {
  return TIERS.indexOf(nextTier) > TIERS.indexOf(currentTier);
}

export function getTierText(habit, tier) {
  return habit[`${tier}Text`];
}
