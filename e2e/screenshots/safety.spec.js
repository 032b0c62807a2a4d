const { expect, test } = require("../support/test");

const DEMO_PIN = "1234";

async function enterPin(app, pin) {
  for (const digit of pin) {
    await app.page.getByRole("button", { name: digit, exact: true }).last().click();
  }
  const completeLabel = app.t("pin:progress", { entered: 4, total: 4 });
  await expect(app.page.getByRole("img", { name: completeLabel })).toHaveCount(0);
}

async function chooseCountry(app, code) {
  await app.press(app.t("crisis:country.title"));
  await app.press(app.t(`crisis:countries.${code}`), "radio");
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

test("crisis card", async ({ app }) => {
  const { t } = app;
  await app.open("/crisis", "empty");
  await app.capture("crisis");
  await chooseCountry(app, "CL");
  await app.capture("crisis-asterisk");
  await chooseCountry(app, "BE");
  await app.capture("crisis-alternatives");
  await app.press(t("crisis:country.title"));
  await app.capture("crisis-countries");
  await app.enterText(t("crisis:country.search"), "Japan");
  await app.capture("crisis-countries-no-match");
  await app.press(t("crisis:country.other"), "radio");
  await app.capture("crisis-unknown-country");
});

test("lock screen", async ({ app }) => {
  const { t } = app;
  await app.open("/", "locked");
  await enterPin(app, "12");
  await app.capture("lock");
  await enterPin(app, "99");
  await app.capture("lock-wrong-pin");
  await app.press(t("getHelpNow"));
  await app.capture("lock-crisis");
  await app.press(t("crisis:country.title"));
  await app.press(t("crisis:countries.AU"), "radio");
  await expect(app.page.getByRole("radio")).toHaveCount(0);
  await expect(
    app.page.getByRole("button", { name: t("crisis:call", { number: "000" }) }),
  ).toBeVisible();
  await app.press(t("close"));
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) await enterPin(app, "9999");
  await app.capture("lock-lockout");
  await app.press(t("pin:forgot.action"));
  await app.capture("lock-forgot");
  await app.press(t("pin:forgot.acknowledge"), "checkbox");
  await app.press(t("settings:deleteAll.confirm.action"));
  await expect(app.page.getByRole("button", { name: t("onboarding:welcome.start") })).toBeVisible();
});

test("settings", async ({ app }) => {
  const { t } = app;
  await app.open("/settings", "week,ad");
  await app.capture("settings");
  const pages = {
    focus: "settings:focusAreas",
    privacy: "privacy:link",
    notice: "settings:notice",
    about: "settings:about.version",
    delete: "settings:deleteAll.title",
  };
  for (const [name, labelKey] of Object.entries(pages)) {
    await app.press(t(labelKey));
    await app.capture(`settings-${name}`);
    await app.press(t("back"));
  }
  await app.press(t("pin:title"), "switch");
  await enterPin(app, DEMO_PIN);
  await app.capture("settings-pin");
  await enterPin(app, DEMO_PIN);
  // A partial match of "Back" also selects the backup rows.
  await app.page.getByRole("button", { name: t("back"), exact: true }).click();
  await app.page.getByRole("img", { name: "Example ad" }).scrollIntoViewIfNeeded();
  await app.capture("today-ad");
  await app.page.reload();
  await expect(app.page.getByText(t("pin:enter"))).toBeVisible({ timeout: 60_000 });
});

// Jest replaces the sheet library, so only a browser shows where its portal is drawn.
test("a sheet behind the lock", async ({ app }) => {
  const { t, page } = app;
  await app.open("/settings", "locked");
  await enterPin(app, DEMO_PIN);
  await app.press(t("settings:theme"));
  const option = page.getByRole("radio", { name: t("settings:themes.dark") });
  await expect(option).toBeVisible();
  await setVisibility(page, "hidden");
  await app.capture("lock-app-switcher");
  await app.skipTime(60_000);
  await setVisibility(page, "visible");
  await app.capture("lock-over-sheet");
  await expect(option).toHaveCount(0);
  await enterPin(app, DEMO_PIN);
  await expect(option).toBeVisible();
  await app.open("/", "week,failing-reads");
  await app.press(t("getHelpNow"));
  await app.capture("storage-error-help");
});
