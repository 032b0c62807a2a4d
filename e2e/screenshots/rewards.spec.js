const { restoreDemoBackup } = require("../support/demoBackup");
const { test } = require("../support/test");

test("rewards with months of data", async ({ app }) => {
  const { t } = app;
  await app.open("/rewards", "demo");
  await app.capture("rewards");
  await app.press(t("rewards:redeem.label", { name: "A new novel" }));
  await app.capture("rewards-redeem");
  await app.press(t("rewards:redeem.action"));
  await app.press(t("rewards:history.open"));
  await app.capture("rewards-history");
});

test("rewards on first use", async ({ app }) => {
  const { t } = app;
  await app.open("/rewards", "empty");
  await app.capture("rewards-empty");
  await app.press(t("rewards:add"));
  await app.press(t("save"));
  await app.capture("reward-new-errors");
  await app.press(t("rewards:suggestions.book"));
  await app.press(t("save"));
  await app.capture("rewards-first");
});

test("rewards with five years of data", async ({ app }) => {
  await app.open("/rewards", "five-years");
  await app.press(app.t("rewards:editLabel", { name: "A new novel" }));
  await app.capture("reward-edit");
  await app.press(app.t("close"));
  await app.press(app.t("rewards:history.open"));
  await app.press(app.t("rewards:history.filters.spent"), "radio");
  await app.capture("rewards-history-spent");
});

test("rewards with a negative balance", async ({ app }) => {
  const redemption = {
    id: "redemption-1",
    at: "2027-01-10T20:00:00.000Z",
    amount: -500,
    source: "rewards:reward-2",
    rewardName: "A new novel",
  };
  await restoreDemoBackup(app, { coinTransactions: [redemption] });
  await app.open("/rewards");
  await app.capture("rewards-negative");
});
