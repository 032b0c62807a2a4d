/** Every list of the plan with its tier, in the order of the form. */
export const PLAN_SECTIONS = [
  { name: "green", tier: "green" },
  { name: "yellowSigns", tier: "yellow" },
  { name: "yellowActions", tier: "yellow" },
  { name: "redSigns", tier: "red" },
  { name: "redActions", tier: "red" },
  { name: "contacts", tier: "red" },
];

export function isPlanEmpty(plan) {
  return PLAN_SECTIONS.every(({ name }) => plan[name].length === 0);
}

/** Returns the tel: URL of `phoneNumber`. The "(0)" of "+44 (0)20…" is not dialled. */
export function createPhoneUrl(phoneNumber) {
  const number = phoneNumber.includes("+") ? phoneNumber.replace("(0)", "") : phoneNumber;
  return `tel:${number.replace(/[^\d+]/g, "")}`;
}
