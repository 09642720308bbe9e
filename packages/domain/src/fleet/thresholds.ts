/** An adjustment or drop-off of at least this value, in the organization's currency, is large. */
export const LARGE_MOVEMENT_VALUE = 100;

/** Longer than a weekend, so a van that was parked on Friday is not flagged on Monday morning. */
export const UNSYNCED_AFTER_DAYS = 3;

/** How long after Submit a count's author is assumed to be still reviewing the variances. */
export const COUNT_REVIEW_DURATION = { minutes: 30 };
