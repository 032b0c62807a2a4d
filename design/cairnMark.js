/** The three stones of the mark, bottom first, in a square view box of CAIRN_VIEW_BOX_SIZE. */
export const CAIRN_STONES = [
  { tier: "bronze", x: 6, y: 64, width: 88, height: 29, radius: 14.5, rotation: 0 },
  { tier: "silver", x: 21, y: 35, width: 62, height: 25, radius: 12.5, rotation: -3 },
  { tier: "gold", x: 32, y: 8, width: 35, height: 22, radius: 11, rotation: 6 },
];

export const CAIRN_VIEW_BOX_SIZE = 100;

export function getStoneTransform({ x, y, width, height, rotation }) {
  return `rotate(${rotation} ${x + width / 2} ${y + height / 2})`;
}
