export const FOCUS_AREAS = [
  "anxiety",
  "ocd",
  "depression",
  "adhd",
  "insomnia",
  "pain",
  "eating",
  "cravings",
  "trackerStress",
];
