// Draws the app's icons and splash image from the cairn mark: npm run assets:icons
import { chromium } from "@playwright/test";
import { CAIRN_STONES, CAIRN_VIEW_BOX_SIZE, getStoneTransform } from "../design/cairnMark";
import tokens from "../design/tokens.json";
import { findChromium } from "./findChromium";

const { dark } = tokens.colors;

// `markScale` is the mark's share of the image. Android crops an adaptive icon to its middle 61%.
const IMAGES = [
  { name: "icon", size: 1024, markScale: 0.6, background: dark.canvas },
  { name: "adaptive-icon", size: 1024, markScale: 0.42 },
  { name: "monochrome-icon", size: 1024, markScale: 0.42, fill: "#FFFFFF" },
  { name: "splash", size: 1024, markScale: 0.6 },
  { name: "notification-icon", size: 96, markScale: 0.9, fill: "#FFFFFF" },
];

function createHtml({ size, markScale, background = "transparent", fill }) {
  const stones = CAIRN_STONES.map(
    (stone) =>
      `<rect x="${stone.x}" y="${stone.y}" width="${stone.width}" height="${stone.height}" rx="${stone.radius}"
        transform="${getStoneTransform(stone)}" fill="${fill ?? dark[stone.tier]}"/>`,
  );
  return `<body style="margin:0;height:${size}px;display:grid;place-items:center;background:${background}">
    <svg width="${size * markScale}" viewBox="0 0 ${CAIRN_VIEW_BOX_SIZE} ${CAIRN_VIEW_BOX_SIZE}">${stones.join("")}</svg>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(createHtml(image));
    await page.screenshot({
      path: `assets/images/${image.name}.png`,
      omitBackground: !image.background,
    });
  }
  await browser.close();
}

renderIcons();
