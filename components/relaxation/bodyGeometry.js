// Coordinates are in a square view box centred on x = 0. The figure is a pictogram with a straight
// torso and limbs of constant width, because a realistic outline invites body comparison in users
// with eating difficulties.
export const VIEW_BOX_SIZE = 400;

// Clockwise from the base of the head. Left and right are the viewer's.
const OUTLINE_SEGMENTS = {
  head: "M-15 107.2A42 42 0 1 1 15 107.2",
  rightShoulder: "V112Q15 120 23 120H38Q66 120 73 146",
  rightArm: "L98 239A15.5 15.5 0 0 1 68 247L48 172A2 2 0 0 0 44 172.5",
  rightLeg: "V355A20.5 20.5 0 0 1 3 355V256",
  leftLeg: "A3 3 0 0 0 -3 256V355A20.5 20.5 0 0 1 -44 355V172.5",
  leftArm: "A2 2 0 0 0 -48 172L-68 247A15.5 15.5 0 0 1 -98 239L-73 146",
  leftShoulder: "Q-66 120 -38 120H-23Q-15 120 -15 112Z",
};

export const BODY_PATH = Object.values(OUTLINE_SEGMENTS).join("");
export const FACE_PATH = "M-23 67q7 6 14 0M9 67q7 6 14 0M-7 87q7 5 14 0";

// Both views contain the whole head. No view crops to the torso or the legs.
export const MAX_ZOOM = 2.2;
export const FULL_BODY_FOCUS = { centerY: 200, zoom: 0.96 };
const HEAD_FOCUS = { centerY: 92, zoom: MAX_ZOOM };

/** For each muscle group: the ellipse that marks it, and a `focus` unless it is FULL_BODY_FOCUS. */
export const BODY_AREAS = {
  hands: { x: 83, y: 244, radiusX: 32, radiusY: 32 },
  forearms: { x: 74, y: 207, radiusX: 29, radiusY: 40 },
  upperArms: { x: 65, y: 162, radiusX: 25, radiusY: 42 },
  shoulders: { x: 46, y: 128, radiusX: 38, radiusY: 26 },
  forehead: { x: 0, y: 42, radiusX: 52, radiusY: 22, focus: HEAD_FOCUS },
  eyes: { x: 16, y: 68, radiusX: 20, radiusY: 16, focus: HEAD_FOCUS },
  jaw: { x: 0, y: 93, radiusX: 48, radiusY: 20, focus: HEAD_FOCUS },
  neck: { x: 0, y: 115, radiusX: 32, radiusY: 17, focus: HEAD_FOCUS },
  chestAndBack: { x: 0, y: 156, radiusX: 50, radiusY: 36 },
  stomach: { x: 0, y: 202, radiusX: 46, radiusY: 30 },
  hips: { x: 0, y: 240, radiusX: 62, radiusY: 26 },
  thighs: { x: 24, y: 282, radiusX: 34, radiusY: 42 },
  calvesAndFeet: { x: 24, y: 356, radiusX: 36, radiusY: 50 },
};
