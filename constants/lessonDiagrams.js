/**
 * The diagram of each lesson that has one. Its labels are under `diagrams.<lesson id>` in
 * lessons.json. A curve has evenly spaced `values` from 0 to 100, which are illustrative, not data.
 */
export const LESSON_DIAGRAMS = {
  cbt: { type: "cycle" },
  distortions: { type: "distortions" },
  activation: { type: "cycle" },
  anxietyCycle: { type: "cycle" },
  panic: { type: "cycle" },
  suds: {
    type: "bars",
    bars: [
      { id: "landlord", value: 80 },
      { id: "appointment", value: 60 },
      { id: "shop", value: 40 },
      { id: "recording", value: 20 },
    ],
  },
  erp: {
    type: "curves",
    curves: [
      { id: "firstExposure", style: "main", values: [12, 80, 90, 84, 72, 60, 50, 44, 40] },
      { id: "laterExposure", style: "secondary", values: [8, 42, 46, 36, 26, 18, 13, 10, 8] },
    ],
  },
  urgeSurfing: {
    type: "curves",
    curves: [
      { id: "actual", style: "main", values: [8, 16, 36, 60, 70, 60, 36, 18, 12] },
      { id: "feared", style: "secondary", values: [8, 16, 36, 60, 77, 88, 94, 98, 100] },
    ],
  },
  regularEating: { type: "cycle" },
  pacing: {
    type: "curves",
    curves: [
      { id: "paced", style: "main", values: [40, 43, 39, 42, 40, 43, 39, 42, 40, 42] },
      { id: "boomAndBust", style: "secondary", values: [40, 95, 14, 18, 90, 10, 14, 84, 6, 10] },
    ],
  },
  relapse: {
    type: "curves",
    curves: [
      { id: "actual", style: "main", values: [10, 32, 42, 24, 48, 66, 70, 48, 72, 86] },
      { id: "expected", style: "secondary", values: [10, 95] },
    ],
  },
};
