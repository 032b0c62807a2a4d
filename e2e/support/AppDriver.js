const { expect } = require("@playwright/test");
const { createInstance } = require("i18next");
const { assertAccessible } = require("./accessibility");
const { readLocaleResources } = require("./localeResources");
const { saveScreenshots } = require("./screenshots");

const NOW = "2027-01-11T09:00:00.000Z";
const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** Drives the preview as a user would. `t` gives the app's strings in the run's language. */
class AppDriver {
  constructor({ page, locale, textScale, projectName }) {
    this.page = page;
    this.textScale = textScale;
    this.variant = projectName.replace("screenshots-", "");
    const language = locale.split("-")[0];
    const i18n = createInstance();
    i18n.init({
      lng: language,
      resources: { [language]: readLocaleResources(language) },
      defaultNS: "common",
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
  }

  /** Loads `path` with the comma-separated dev `scenario`. The page's clock starts at NOW. */
  async open(path, scenario = "none") {
    if (!this.isPrepared) {
      const session = await this.page.context().newCDPSession(this.page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
      await this.page.clock.setSystemTime(NOW);
      this.isPrepared = true;
    }
    await this.page.goto(`${path}${path.includes("?") ? "&" : "?"}scenario=${scenario}`);
    await expect(this.page.getByRole("button").or(this.page.getByRole("tab")).first()).toBeVisible({
      timeout: 60_000,
    });
  }

  /** Taps the topmost control whose accessible name contains `name`. */
  async press(name, role = "button") {
    await this.page.getByRole(role, { name }).last().click();
  }

  async enterText(label, text) {
    const field = this.page.getByRole("textbox", { name: label }).last();
    // A click waits until a sheet has stopped moving; fill does not.
    await field.click({ trial: true });
    await field.fill(text);
  }

  /** Moves the page's clock forward without firing the timers in between. */
  async skipTime(durationMs) {
    await this.page.clock.fastForward(durationMs);
  }

  /** Saves screenshots/<variant>/<name>.png and checks the screen with axe-core. */
  async capture(name) {
    await saveScreenshots(this.page, { variant: this.variant, name, textScale: this.textScale });
    if (["dark", "light"].includes(this.variant)) await assertAccessible(this.page, name);
  }
}

module.exports = { AppDriver };
