import { scoreScreener, SCREENERS, SELF_HARM_ITEM_INDEX } from "../../domain/screeners/scoring";
import { roundIntoRange } from "./random";

const THOUGHTS = [
  {
    situation: "I sent a message at lunch and had no reply by evening.",
    thought: "They haven’t replied, so they must be angry with me.",
    distortion: "jumpingToConclusions",
    reframe: "People are often slow to reply. I have no sign that anything is wrong.",
    emotionName: "Anxious",
  },
  {
    situation: "I lost my place during the team update.",
    thought: "I ruined the whole meeting.",
    distortion: "magnifying",
    reframe: "I paused for a few seconds and then finished. The meeting went on.",
    emotionName: "Ashamed",
  },
  {
    situation: "I stayed in bed until ten on Saturday.",
    thought: "I should be able to get up like everyone else.",
    distortion: "shouldStatements",
    reframe: "I slept badly all week. Resting once is not a failing.",
    emotionName: "Guilty",
  },
];

const LADDER_STEPS = [
  ["Check the cooker only once", 30],
  ["Send an email without rereading it", 45],
  ["Leave home without rechecking the lock", 65],
  ["Go to bed without my checking round", 80],
  ["Leave for a weekend without checking", 95],
];

function selectEveryNthDay(days, interval, offset = 0) {
  return days.filter(({ index }) => (days.length - 1 - index) % interval === offset);
}

function generateScreenerResult(random, day, type) {
  const answers = Array.from({ length: SCREENERS[type].itemCount }, (_, index) =>
    index === SELF_HARM_ITEM_INDEX
      ? Number(day.progress < 0.1)
      : roundIntoRange(1.7 - day.progress * 1.3 + random.next(), 0, 3),
  );
  return { type, answers, ...scoreScreener(type, answers), at: day.getTimestamp("10:00") };
}

function generateExposure(random, day) {
  const stepIndex = Math.min(Math.floor(day.progress * 3), 2);
  const repetition = day.progress * 3 - stepIndex;
  const peak = LADDER_STEPS[stepIndex][1] + 25 - repetition * 30;
  const getSuds = (fraction) => roundIntoRange((peak * fraction) / 5 + random.next(), 0, 20) * 5;
  return {
    ladderItemId: `ladder-${stepIndex + 1}`,
    startAt: day.getTimestamp("17:00"),
    endAt: day.getTimestamp("17:20"),
    targetMinutes: 20,
    sudsBefore: getSuds(0.85),
    sudsReadings: [1, 0.85, 0.6].map((fraction, index) => ({
      minute: (index + 1) * 5,
      suds: getSuds(fraction),
    })),
    sudsAfter: getSuds(0.45),
    prediction: "Something will go wrong and it will be my fault.",
    outcome: "Nothing happened, and the worry faded by itself.",
  };
}

export function generateTherapyRecords({ random, days }) {
  return {
    thoughtRecords: selectEveryNthDay(days, 3).map((day) => ({
      ...random.pickItem(THOUGHTS),
      at: day.getTimestamp("19:30"),
      emotionBefore: roundIntoRange(19 - day.wellness * 8, 0, 20) * 5,
      emotionAfter: random.getInteger(4, 11) * 5,
    })),
    screenerResults: selectEveryNthDay(days, 14, 4).flatMap((day) =>
      Object.keys(SCREENERS).map((type) => generateScreenerResult(random, day, type)),
    ),
    urgeSessions: selectEveryNthDay(days, 4, 1).map((day) => ({
      at: day.getTimestamp("21:10"),
      durationSec: random.pickItem([300, 300, 300, 190]),
      urgeStart: random.getInteger(6, 9),
      urgeEnd: random.getInteger(2, 6),
    })),
    ladderItems: LADDER_STEPS.map(([text, anticipatedSuds], order) => ({
      id: `ladder-${order + 1}`,
      text,
      anticipatedSuds,
      order,
      done: order < 2,
    })),
    exposures: selectEveryNthDay(days, 9, 2).map((day) => generateExposure(random, day)),
    functionalAnalyses: selectEveryNthDay(days, 45, 5).map((day) => ({
      at: day.getTimestamp("12:00"),
      trigger: "Closing the front door on my way out",
      compulsion: "Going back to try the handle three times",
      shortTermRelief: "The doubt goes quiet for a few minutes",
      longTermCost: "I am late, and I trust my memory less",
    })),
  };
}

export function generateRelapsePlan(day) {
  return {
    green: ["Getting up at the same time", "A walk most days", "Seeing a friend each week"],
    yellowSigns: ["Cancelling plans", "Lying awake for hours"],
    yellowActions: ["Go back to Bronze for a week", "Tell someone I trust"],
    redSigns: ["Not leaving home for days", "Feeling hopeless"],
    redActions: ["Book a doctor’s appointment today"],
    // From the range that Ofcom reserves for fiction.
    contacts: [{ name: "My sister", phoneNumber: "07700 900123" }],
    updatedAt: day.getTimestamp("12:00"),
  };
}
