// All sizes are CSS pixels. An A4 page is 793 × 1122 in Chromium and about 744 × 1052 in WebKit,
// which prints 1.25 pixels to the point, so the page box fits the smaller one.
export const PAGE_WIDTH = 664;
export const PAGE_HEIGHT = 1030;
export const FONT_SIZE = 12;
export const LINE_HEIGHT = 15;
export const ROW_PADDING = 5;

const ELLIPSIS = "…";

// Upper bounds, in em, for Roboto, Helvetica and Arial. The page cannot be measured before printing.
function estimateCharacterWidth(character) {
  if (character > "\u024F") return 1.4;
  if (/[mwMW@%ÆŒæœ]/.test(character)) return 1.05;
  return character === character.toLowerCase() ? 0.6 : 0.8;
}

function estimateWidth(text) {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
}

/** Returns at least the number of lines that `text` wraps to in a column of `columnWidth`. */
function estimateLineCount(text, columnWidth) {
  const lineWidth = columnWidth / FONT_SIZE;
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = estimateWidth(`${word} `);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += wordWidth % lineWidth;
  }
  return lineCount;
}

/** Returns the leading `items` whose rows fit `maxHeight` when `getText(item)` wraps in a column. */
export function takeFittingItems(items, { getText, columnWidth, maxHeight }) {
  let height = 0;
  const overflowIndex = items.findIndex((item) => {
    height += estimateLineCount(getText(item), columnWidth) * LINE_HEIGHT + ROW_PADDING;
    return height > maxHeight;
  });
  return overflowIndex === -1 ? items : items.slice(0, overflowIndex);
}

/** Returns `text` on one line, with an ellipsis if it has more than `maxLength` characters. */
export function createExcerpt(text, maxLength) {
  const characters = [...text.replace(/\s+/g, " ")];
  if (characters.length <= maxLength) return characters.join("");
  return `${characters.slice(0, maxLength).join("").trimEnd()}${ELLIPSIS}`;
}
