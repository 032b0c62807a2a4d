export const SENSES = [
  { id: "sight", itemCount: 5 },
  { id: "touch", itemCount: 4 },
  { id: "hearing", itemCount: 3 },
  { id: "smell", itemCount: 2 },
  { id: "taste", itemCount: 1 },
];
