/** Assign to the fields of `value` to simulate other device settings. */
export function createDeviceLocaleStandIn() {
  const value = { languages: ["en"], regionCode: "GB", firstWeekday: 1, uses24HourClock: true };
  return { value, read: () => ({ ...value }) };
}
