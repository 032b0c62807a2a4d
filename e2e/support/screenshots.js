const MAX_FULL_HEIGHT = 2200;

// A browser has no system text size, so this enlarges each text element as a phone would.
function scaleText(textScale) {
  const elements = [...document.querySelectorAll("[dir=auto], span, input, textarea")].filter(
    // On a phone the tab labels shrink to fit, which react-native-web does not implement.
    (element) => !element.dataset.isScaled && !element.closest("[role=tab]"),
  );
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  elements.forEach((element, index) => {
    element.dataset.isScaled = "true";
    element.style.fontSize = `${sizes[index].fontSize * textScale}px`;
    element.style.lineHeight = `${sizes[index].lineHeight * textScale}px`;
  });
}

// Sheets and toasts slide in, so this waits until no control has moved for a few checks.
async function waitUntilLayoutIsStable() {
  const readPositions = () =>
    [...document.querySelectorAll("button, [role]")]
      .map((element) => Math.round(element.getBoundingClientRect().top))
      .join();
  let stableCount = 0;
  for (let checkCount = 0; checkCount < 40 && stableCount < 3; checkCount += 1) {
    const positions = readPositions();
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 80));
    stableCount = positions === readPositions() ? stableCount + 1 : 0;
  }
}

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll("div")].filter(
    (element) =>
      element.offsetParent &&
      !element.closest("[aria-hidden=true]") &&
      getComputedStyle(element).overflowY === "auto",
  );
  const topmost = scrollViews.at(-1);
  return topmost ? topmost.scrollHeight - topmost.clientHeight : 0;
}

/** Saves the screen at its real size and, if it scrolls, once more in a taller window as `-full`. */
async function saveScreenshots(page, { variant, name, textScale }) {
  async function save(fileName) {
    await page.evaluate(waitUntilLayoutIsStable);
    if (textScale !== 1) await page.evaluate(scaleText, textScale);
    await page.screenshot({ path: `screenshots/${variant}/${fileName}.png` });
  }

  await save(name);
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight < 40) return;
  const viewport = page.viewportSize();
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + hiddenHeight, MAX_FULL_HEIGHT),
  });
  await save(`${name}-full`);
  await page.setViewportSize(viewport);
}

module.exports = { saveScreenshots };
