/** The route that shows the running timer of each kind. */
export const TIMER_PATHS = {
  exposure: "/exposures/session",
  urge: "/urges/session",
  breathing: "/breathing",
  relaxation: "/relaxation",
};
