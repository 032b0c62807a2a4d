// Opens every route in app/ directly, so that a screen with no spec of its own is still checked.
const { listRoutePatterns, resolveRoutePath } = require("../../__tests__/support/routes");
const { restoreDemoBackup } = require("../support/demoBackup");
const { test } = require("../support/test");

test("every route", async ({ app }) => {
  test.setTimeout(600_000);
  await restoreDemoBackup(app);

  for (const pattern of listRoutePatterns()) {
    await app.open(resolveRoutePath(pattern));
    await app.capture(`route${pattern.replace(/[[\]+]/g, "").replaceAll("/", "-")}`);
  }
});
