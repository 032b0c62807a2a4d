const { test } = require("../support/test");

const TOAST_TIMEOUT_MS = 6000;

// Hides the page around the widget, so that its rounded corners are transparent.
const WIDGET_ONLY_STYLE = `
  html, body { background: transparent !important; }
  body * { visibility: hidden; }
  [data-testid=widget-preview], [data-testid=widget-preview] * { visibility: visible; }
`;

async function captureSection(app, name, title) {
  await app.page
    .getByRole("heading", { name: title, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await app.capture(name);
}

const captureWidget = (app, name) => captureSection(app, name, app.t("widget:settings.title"));

async function logHabit(app, habitIndex, tier) {
  await app.page
    .getByRole("radio", { name: app.t(`habits:tiers.${tier}`) })
    .nth(habitIndex)
    .click();
  await app.skipTime(TOAST_TIMEOUT_MS);
}

test("widget with habits", async ({ app }) => {
  const { t } = app;
  await app.open("/", "demo,notifications-granted");
  await logHabit(app, 0, "bronze");
  await app.press(t("settings:title"));
  await captureSection(app, "reminder-settings", t("settings:sections.reminders"));
  await captureWidget(app, "widget");
  await app.press(t("grace:title"));
  await app.press(t("grace:start.illness"));
  await app.press(t("back"));
  await captureWidget(app, "widget-grace");
});

test("widget in other states", async ({ app }) => {
  const { t } = app;
  await app.open("/", "week,notifications-denied");
  await logHabit(app, 0, "gold");
  await logHabit(app, 1, "silver");
  await app.press(t("settings:title"));
  await captureSection(app, "reminder-settings-denied", t("settings:sections.reminders"));
  await captureWidget(app, "widget-all-logged");
  await app.open("/settings", "empty");
  await captureWidget(app, "widget-empty");
});

test.describe(() => {
  test.use({ deviceScaleFactor: 3 });

  // The light variant of this picture is assets/images/widget-preview.png.
  test("widget picker image", async ({ app }) => {
    await app.open("/", "demo");
    await logHabit(app, 0, "bronze");
    await app.press(app.t("settings:title"));
    await app.page.getByTestId("widget-preview").screenshot({
      path: `screenshots/${app.variant}/widget-preview.png`,
      omitBackground: true,
      style: WIDGET_ONLY_STYLE,
    });
  });
});
