export const RATING_INTERVAL_MINUTES = 5;
export const TARGET_MINUTE_OPTIONS = [10, 20, 30, 45, 60];
/** An open exposure with no activity for this long asks when it ended. */
export const STALE_AFTER_MINUTES = 120;
/** The rating of a ladder item that is added from a functional analysis in one tap. */
export const DEFAULT_ANTICIPATED_SUDS = 50;
