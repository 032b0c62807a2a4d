const { createInstance } = require("i18next");
const { LANGUAGES } = require("../../constants/languages");
const { createReportHtml } = require("../../dataTransfer/report/createReportHtml");
const { PAGE_HEIGHT } = require("../../dataTransfer/report/layout");
const { readLocaleResources } = require("../support/localeResources");
const { createReportState, DATASET_NAMES, WIDEST_NAME } = require("../support/reportStates");
const { expect, test } = require("../support/test");

const A4_POINTS = [595, 842];
const LARGEST_OPTIONS = {
  startDate: "2022-01-12",
  endDate: "2027-01-11",
  name: WIDEST_NAME,
};
const VARIANTS = LANGUAGES.flatMap((locale) => [
  { locale, hasFreeText: true },
  { locale, hasFreeText: false },
]);

function createHtml(state, { locale, hasFreeText }) {
  const i18n = createInstance({
    lng: locale,
    resources: { [locale]: readLocaleResources(locale) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.init();
  const localState = { ...state, settings: { ...state.settings, locale } };
  return createReportHtml(localState, { t: i18n.t, hasFreeText, ...LARGEST_OPTIONS });
}

/** Prints `html` to `path`, and returns the width and height of each page in whole points. */
async function printPageSizes(page, html, path) {
  await page.setContent(html);
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  return [...pdf.toString("latin1").matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(
    (match) => match.slice(1).map((points) => Math.round(points)),
  );
}

function measurePages() {
  const isClipped = (element) =>
    element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
  return [...document.querySelectorAll(".page")].map((pageElement) => ({
    height: pageElement.offsetHeight,
    clippedTexts: [pageElement, ...pageElement.querySelectorAll(":not(svg, svg *)")]
      .filter(isClipped)
      .map((element) => element.textContent),
  }));
}

for (const datasetName of DATASET_NAMES) {
  test(`the report for ${datasetName} is two whole A4 pages`, async ({ page }, testInfo) => {
    const state = await createReportState(datasetName);
    for (const variant of VARIANTS) {
      const label = `${variant.locale}-${variant.hasFreeText ? "with" : "without"}-free-text`;
      const path = testInfo.outputPath(`${label}.pdf`);
      const pageSizes = await printPageSizes(page, createHtml(state, variant), path);
      const expectedPage = { height: PAGE_HEIGHT, clippedTexts: [] };
      expect.soft(pageSizes, label).toEqual([A4_POINTS, A4_POINTS]);
      expect.soft(await page.evaluate(measurePages), label).toEqual([expectedPage, expectedPage]);
    }
  });
}

test("Create PDF prints two A4 pages with screeners and habit scores", async ({
  app,
  page,
}, testInfo) => {
  await app.open("/report", "demo");
  await app.press("Create PDF");
  const html = await page.locator("iframe").getAttribute("srcdoc");

  const printPage = await page.context().newPage();
  const pageSizes = await printPageSizes(printPage, html, testInfo.outputPath("report.pdf"));
  expect(pageSizes).toEqual([A4_POINTS, A4_POINTS]);
  await expect(printPage.locator(".page").first()).toContainText(/PHQ-9.*Habit scores/s);
});
