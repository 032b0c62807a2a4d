// Coordinates are in a square view box centred on x = 0. The figure is symmetric, so only the
// right half (x >= 0) is listed.
import { curveCatmullRomClosed, line } from "d3-shape";

export const VIEW_BOX_SIZE = 400;

// prettier-ignore
const HALF_OUTLINE = [
  [12, 25], [19, 35], [20, 49], [16, 63], [10, 71], [10, 79], [19, 85], [35, 89], [45, 98],
  [50, 120], [55, 146], [63, 168], [69, 193], [76, 203], [79, 216], [75, 226], [67, 223],
  [62, 210], [59, 197], [49, 175], [41, 151], [35, 128], [32, 126], [30, 142], [28, 162],
  [32, 185], [36, 208], [35, 240], [30, 278], [31, 305], [27, 334], [24, 355], [31, 369],
  [29, 377], [14, 377], [11, 367], [12, 353], [9, 310], [10, 280], [6, 245], [2, 219],
];

export const BODY_PATH = line().curve(curveCatmullRomClosed)([
  [0, 22],
  ...HALF_OUTLINE,
  ...HALF_OUTLINE.map(([x, y]) => [-x, y]).reverse(),
]);

export const FACE_PATH = "M-12 47q4 3.5 8 0M4 47q4 3.5 8 0M-3.5 60q3.5 2 7 0";

export const MAX_ZOOM = 2.9;
export const FULL_BODY_FOCUS = { centerY: 200, zoom: 0.94 };
const HEAD_FOCUS = { centerY: 70, zoom: MAX_ZOOM };
const TORSO_FOCUS = { centerY: 128, zoom: 1.6 };
const WAIST_FOCUS = { centerY: 188, zoom: 1.75 };

/** For each muscle group: the ellipse that marks it, and the part of the figure that is in view. */
export const BODY_AREAS = {
  hands: { x: 70, y: 213, radiusX: 22, radiusY: 28, focus: WAIST_FOCUS },
  forearms: { x: 58, y: 174, radiusX: 22, radiusY: 38, focus: WAIST_FOCUS },
  upperArms: { x: 47, y: 126, radiusX: 17, radiusY: 36, focus: TORSO_FOCUS },
  shoulders: { x: 32, y: 94, radiusX: 30, radiusY: 20, focus: TORSO_FOCUS },
  forehead: { x: 0, y: 33, radiusX: 30, radiusY: 13, focus: HEAD_FOCUS },
  eyes: { x: 8, y: 47, radiusX: 11, radiusY: 9, focus: HEAD_FOCUS },
  jaw: { x: 0, y: 63, radiusX: 27, radiusY: 11, focus: HEAD_FOCUS },
  neck: { x: 0, y: 78, radiusX: 24, radiusY: 13, focus: HEAD_FOCUS },
  chestAndBack: { x: 0, y: 116, radiusX: 42, radiusY: 34, focus: TORSO_FOCUS },
  stomach: { x: 0, y: 163, radiusX: 40, radiusY: 31, focus: WAIST_FOCUS },
  hips: { x: 0, y: 201, radiusX: 54, radiusY: 26, focus: WAIST_FOCUS },
  thighs: { x: 21, y: 246, radiusX: 25, radiusY: 46, focus: { centerY: 255, zoom: 1.5 } },
  calvesAndFeet: { x: 20, y: 340, radiusX: 26, radiusY: 66, focus: { centerY: 290, zoom: 1.5 } },
};
