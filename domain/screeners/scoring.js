/** `bands` are in ascending order; a band ends where the next one's minimumTotal begins. */
export const SCREENERS = {
  PHQ9: {
    itemCount: 9,
    maximumTotal: 27,
    bands: [
      { band: "minimal", minimumTotal: 0 },
      { band: "mild", minimumTotal: 5 },
      { band: "moderate", minimumTotal: 10 },
      { band: "moderately severe", minimumTotal: 15 },
      { band: "severe", minimumTotal: 20 },
    ],
  },
  GAD7: {
    itemCount: 7,
    maximumTotal: 21,
    bands: [
      { band: "minimal", minimumTotal: 0 },
      { band: "mild", minimumTotal: 5 },
      { band: "moderate", minimumTotal: 10 },
      { band: "severe", minimumTotal: 15 },
    ],
  },
};

export const SELF_HARM_ITEM_INDEX = 8;
export const RETAKE_INTERVAL_DAYS = 14;

export function scoreScreener(type, answers) {
  const total = answers.reduce((sum, answer) => sum + answer, 0);
  const { band } = SCREENERS[type].bands.findLast(({ minimumTotal }) => total >= minimumTotal);
  return { total, band };
}
