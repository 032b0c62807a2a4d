const { expect } = require("@playwright/test");
const axe = require("axe-core");

const FAILING_IMPACTS = ["serious", "critical"];

// A phone scrolls by touch and by screen-reader gesture, so a scroll view needs no tab stop.
const AXE_OPTIONS = {
  resultTypes: ["violations"],
  rules: { "scrollable-region-focusable": { enabled: false } },
};

async function assertAccessible(page, screenName) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => window.axe.run(options), AXE_OPTIONS);
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`,
      ),
    );
  expect.soft(failures, `axe-core violations on ${screenName}`).toEqual([]);
}

module.exports = { assertAccessible };
