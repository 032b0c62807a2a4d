/** Each `id` is a key of rewards:suggestions. None may involve food or alcohol. */
export const REWARD_SUGGESTIONS = [
  { id: "episode", cost: 20 },
  { id: "bath", cost: 40 },
  { id: "flowers", cost: 100 },
  { id: "book", cost: 200 },
  { id: "cinema", cost: 300 },
  { id: "dayTrip", cost: 800 },
];
