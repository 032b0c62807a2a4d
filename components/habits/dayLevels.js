/** How each level of listDayLevels is drawn. */
export const DAY_LEVEL_STYLES = {
  bronze: { tone: "heatmapBronze", labelKey: "habits:tiers.bronze" },
  silver: { tone: "heatmapSilver", labelKey: "habits:tiers.silver" },
  gold: { tone: "heatmapGold", labelKey: "habits:tiers.gold" },
  frozen: { tone: "calm", labelKey: "grace:shortTitle", isOutlined: true },
};
